import { workIn, type Task, type TaskView } from '@muster/contract';
import { memo, useState } from 'react';
import { STATUS_ICONS } from '@/components/tasks/wording';
import { Avatar, Icon, Text, Touchable, View } from '@/components/ui';
import { toggleDone } from '@/hooks/tasks/statusActions';
import { useSideDrag } from '@/hooks/tasks/useSideDrag';
import { canToggleIn } from '@/services/tasks/work';
import { RowFacts, taskAccessibilityLabel } from './RowFacts';

const SWIPE_DISTANCE = 96;

interface Props {
  task: Task;
  view: TaskView;
  viewerId: string;
  now: number;
  /** Its detail is open beside the list. */
  current: boolean;
  /** Undefined unless tasks are being selected. */
  selected?: boolean;
  onOpen(task: Task): void;
  onSelect?(task: Task): void;
}

export const TaskRow = memo(function TaskRow({
  task,
  view,
  viewerId,
  now,
  current,
  selected,
  onOpen,
  onSelect,
}: Props) {
  const [offset, setOffset] = useState(0);
  const isSelecting = selected !== undefined;
  const { status } = workIn(view, task);
  const canToggle = canToggleIn(view, task, viewerId);
  const toggle = () => toggleDone(task, () => onOpen(task));
  const swipe = useSideDrag({
    enabled: canToggle && !isSelecting,
    onMove: ({ dx }) => setOffset(Math.max(0, dx)),
    onEnd(point) {
      setOffset(0);
      if (point && point.dx >= SWIPE_DISTANCE) void toggle();
    },
  });
  const facts = { task, view, viewerId, now };
  // An avatar is always the other person who is to do it.
  const face = task.assigneeUserId !== viewerId && workIn(view, task) === task && task.assignee;
  const ground = current || selected ? 'bg-field' : offset > 0 ? 'bg-card' : 'web:hover:bg-card';
  return (
    <View {...swipe.props} className="overflow-hidden web:touch-pan-y web:select-none">
      {offset > 0 && (
        <View
          style={{ width: offset }}
          className={`absolute inset-y-0 items-center justify-center ${offset >= SWIPE_DISTANCE ? 'bg-filled' : 'bg-track'}`}
        >
          <Icon name={status === 'done' ? 'undo' : 'check'} color={offset >= SWIPE_DISTANCE ? 'white' : 'ink'} />
        </View>
      )}
      <View className={`flex-row items-center pl-1.5 ${ground}`} style={{ transform: [{ translateX: offset }] }}>
        <Touchable
          role="checkbox"
          aria-label={`${isSelecting ? 'Select' : 'Finish'} ${task.title}`}
          aria-checked={selected ?? status === 'done'}
          disabled={!isSelecting && !canToggle}
          onPress={swipe.unlessDragged(() => (isSelecting ? onSelect?.(task) : toggle()))}
          className="h-12 w-11 items-center justify-center"
        >
          {isSelecting ? (
            <Icon name={selected ? 'check-box' : 'check-box-outline-blank'} color={selected ? 'link' : 'muted'} />
          ) : (
            <Icon name={STATUS_ICONS[status]} color={status === 'done' ? 'link' : 'muted'} />
          )}
        </Touchable>
        <Touchable
          aria-label={taskAccessibilityLabel(facts)}
          aria-current={current || undefined}
          onPress={swipe.unlessDragged(() => (isSelecting ? onSelect?.(task) : onOpen(task)))}
          onLongPress={onSelect && (() => onSelect(task))}
          className="min-h-12 flex-1 flex-row items-center gap-3 py-2.5 pl-0.5 pr-4"
        >
          <View className="flex-1">
            <Text size="row" numberOfLines={2}>
              {task.title}
            </Text>
            <RowFacts {...facts} />
          </View>
          {face && <Avatar of={face} size={28} />}
        </Touchable>
      </View>
    </View>
  );
});
