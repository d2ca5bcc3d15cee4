import { statusIn, viewerStatus, type Task, type TaskFilter } from '@muster/contract';
import { memo, useState } from 'react';
import { STATUS_ICONS } from '@/components/tasks/wording';
import { Avatar, Icon, Text, Touchable, View } from '@/components/ui';
import { useSideDrag } from '@/hooks/tasks/useSideDrag';
import { canTick, toggleDone } from './quickChanges';
import { RowFacts, taskAccessibilityLabel } from './RowFacts';

const SWIPE_DISTANCE = 96;

interface Props {
  task: Task;
  filter: TaskFilter;
  now: number;
  /** Its detail is open beside the list. */
  current: boolean;
  /** Undefined unless tasks are being selected. */
  selected?: boolean;
  onOpen(task: Task): void;
  onSelect?(task: Task): void;
}

/** Whose face a row shows: who is to do it or, among one's own tasks, who gave it. */
function faceOf(task: Task, filter: TaskFilter) {
  if (filter !== 'assigned') return task.assignee;
  return task.can.edit || task.can.claim ? null : task.creator;
}

export const TaskRow = memo(function TaskRow({ task, filter, now, current, selected, onOpen, onSelect }: Props) {
  const [offset, setOffset] = useState(0);
  const isSelecting = selected !== undefined;
  const mine = viewerStatus(task);
  const swipe = useSideDrag({
    enabled: canTick(task) && !isSelecting,
    onMove: ({ dx }) => setOffset(Math.max(0, dx)),
    onEnd(point) {
      setOffset(0);
      if (point && point.dx >= SWIPE_DISTANCE) toggleDone(task);
    },
  });
  const facts = { task, now, status: statusIn(filter, task) };
  const face = faceOf(task, filter);
  const ground = current || selected ? 'bg-field' : offset > 0 ? 'bg-card' : 'web:hover:bg-card';
  return (
    <View {...swipe.props} className="overflow-hidden web:touch-pan-y web:select-none">
      {offset > 0 && (
        <View
          style={{ width: offset }}
          className={`absolute inset-y-0 items-center justify-center ${offset >= SWIPE_DISTANCE ? 'bg-filled' : 'bg-track'}`}
        >
          <Icon name={mine === 'done' ? 'undo' : 'check'} color={offset >= SWIPE_DISTANCE ? 'white' : 'ink'} />
        </View>
      )}
      <View className={`flex-row items-center pl-1.5 ${ground}`} style={{ transform: [{ translateX: offset }] }}>
        <Touchable
          role="checkbox"
          aria-label={`${isSelecting ? 'Select' : 'Finish'} ${task.title}`}
          aria-checked={selected ?? mine === 'done'}
          disabled={!isSelecting && !canTick(task)}
          onPress={swipe.unlessDragged(() => (isSelecting ? onSelect?.(task) : toggleDone(task)))}
          className="h-12 w-11 items-center justify-center"
        >
          {isSelecting ? (
            <Icon name={selected ? 'check-box' : 'check-box-outline-blank'} color={selected ? 'link' : 'muted'} />
          ) : (
            <Icon name={STATUS_ICONS[mine]} color={mine === 'open' || mine === 'cancelled' ? 'muted' : 'link'} />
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
