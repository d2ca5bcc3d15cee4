import type { Task, TaskStatus, TaskView } from '@muster/contract';
import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { create } from 'zustand';
import { RowFacts, taskAccessibilityLabel } from '@/components/tasks/list/RowFacts';
import { STATUS_ICONS, STATUS_LABELS } from '@/components/tasks/wording';
import { ActionMenu, Avatar, IconButton, Text, Touchable } from '@/components/ui';
import { useSideDrag, type DragPoint } from '@/hooks/tasks/useSideDrag';
import { useMe } from '@/hooks/useMe';
import { openPath } from '@/hooks/useOpen';
import { taskPath } from '@/services/tasks/work';

export const COLUMNS: TaskStatus[] = ['open', 'inProgress', 'done'];
const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** The card being dragged. It is kept out of the board's state, so that moving it draws nothing else. */
export const useDraggedCard = create<{ task: Task; over?: TaskStatus; left: number; top: number } | null>(() => null);

export interface BoardControls {
  /** The card last moved by keyboard, which keeps the focus in its new column. */
  focusedId?: string;
  canMove(task: Task): boolean;
  move(task: Task, status?: TaskStatus): void;
  drag(task: Task, at: DragPoint): void;
  drop(task: Task, at?: DragPoint): void;
}

interface Props {
  task: Task;
  view: TaskView;
  status: TaskStatus;
  now: number;
  controls: BoardControls;
}

export function BoardCard({ task, view, status, now, controls }: Props) {
  const viewerId = useMe().id;
  const facts = { task, view, viewerId, now };
  const movable = controls.canMove(task);
  const [showsMenu, setShowsMenu] = useState(false);
  const drag = useSideDrag({
    enabled: movable,
    onMove: (at) => controls.drag(task, at),
    onEnd: (at) => controls.drop(task, at),
  });
  const isDragged = useDraggedCard((dragged) => dragged?.task.id === task.id);
  const card = useRef<View>(null);
  const takesFocus = controls.focusedId === task.id;
  useEffect(() => {
    if (takesFocus) card.current?.focus();
  }, [takesFocus]);
  const keyboard = Platform.OS === 'web' && {
    ref: card,
    onKeyDown: ({ key }: KeyboardEvent) =>
      movable && STEPS[key] && controls.move(task, COLUMNS[COLUMNS.indexOf(status) + STEPS[key]]),
  };
  return (
    <View
      {...drag.props}
      className={`mx-2 mb-2 flex-row rounded-xl bg-base web:touch-pan-y web:select-none ${isDragged ? 'opacity-40' : ''}`}
    >
      <Touchable
        {...keyboard}
        aria-label={taskAccessibilityLabel(facts)}
        onPress={drag.unlessDragged(() => openPath(taskPath(task, viewerId)))}
        className="flex-1 gap-1 rounded-xl p-3"
      >
        <Text weight="medium" numberOfLines={3}>
          {task.title}
        </Text>
        <View className="flex-row items-center gap-2">
          {task.assignee && task.assignee.id !== viewerId && <Avatar of={task.assignee} size={22} />}
          <View className="flex-1">
            <RowFacts {...facts} column={STATUS_LABELS[status]} />
          </View>
        </View>
      </Touchable>
      {movable && (
        <IconButton name="more-horiz" color="muted" label={`Move ${task.title}`} onPress={() => setShowsMenu(true)} />
      )}
      {showsMenu && (
        <ActionMenu
          title="Move to"
          onClose={() => setShowsMenu(false)}
          items={COLUMNS.map(
            (to) =>
              to !== status && {
                label: STATUS_LABELS[to],
                icon: STATUS_ICONS[to],
                onPress: () => controls.move(task, to),
              },
          )}
        />
      )}
    </View>
  );
}
