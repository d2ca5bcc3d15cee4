import type { Task, TaskStatus, TaskView } from '@muster/contract';
import { Redirect } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { STATUS_LABELS } from '@/components/tasks/wording';
import { PagedList, SectionLabel, Text } from '@/components/ui';
import type { DragPoint } from '@/hooks/taskTracking/useSideDrag';
import { useViewTasks } from '@/hooks/taskTracking/useViewTasks';
import { useWide } from '@/hooks/useWide';
import { statusIn } from '@/services/taskTracking/viewRules';
import { useTaskView } from '@/services/taskTracking/viewStore';
import { BoardCard, COLUMNS, type BoardControls } from './BoardCard';
import { OverviewScreen } from './OverviewScreen';
import { STATUS_ICONS } from './wording';
import { moveTask } from './quickChanges';

function Column({
  view,
  isTarget,
  controls,
}: {
  view: TaskView & { status: TaskStatus };
  isTarget: boolean;
  controls: BoardControls;
}) {
  const { query, tasks, total, now } = useViewTasks(view);
  const label = STATUS_LABELS[view.status];
  return (
    <View
      role="group"
      aria-label={label}
      className={`flex-1 rounded-xl border-2 bg-card ${isTarget ? 'border-accent' : 'border-transparent'}`}
    >
      <SectionLabel className="p-3">{`${label} · ${total.toLocaleString()}`}</SectionLabel>
      <PagedList
        query={query}
        items={tasks}
        keyExtractor={(task) => task.id}
        empty={{ icon: STATUS_ICONS[view.status], title: 'No tasks', message: 'Drag a card here.' }}
        renderItem={({ item }) => <BoardCard task={item} status={view.status} now={now} controls={controls} />}
      />
    </View>
  );
}

export function Board() {
  const view = useTaskView();
  const area = useRef<View>(null);
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 1 });
  const [drag, setDrag] = useState<{ task: Task; at: DragPoint }>();
  const [focusedId, setFocusedId] = useState<string>();
  if (!useWide()) return <Redirect href="/tasks" />;

  // Outside a person's own list, the card of an everyone task stands for the whole.
  const isWhole = (task: Task) => task.groupMode === 'everyone' && view.filter !== 'assigned';
  const columnAt = ({ x }: DragPoint) => COLUMNS[Math.floor(((x - frame.x) / frame.width) * COLUMNS.length)];
  function move(task: Task, status?: TaskStatus) {
    if (status && status !== statusIn(view, task)) moveTask(task, status, isWhole(task) ? 'task' : 'mine');
  }
  const controls: BoardControls = {
    focusedId,
    draggedId: drag?.task.id,
    canMove: (task) => (isWhole(task) ? task.can.close : task.can.changeStatus),
    move: (task, status) => (setFocusedId(task.id), move(task, status)),
    drag: (task, at) => setDrag({ task, at }),
    drop: (task, at) => (setDrag(undefined), move(task, at && columnAt(at))),
  };
  return (
    <OverviewScreen page="board" view={view}>
      <View
        ref={area}
        onLayout={() => area.current?.measureInWindow((x, y, width) => setFrame({ x, y, width }))}
        className="mx-6 mb-6 flex-1 flex-row gap-3"
      >
        {COLUMNS.map((status) => (
          <Column
            key={status}
            view={{ ...view, status }}
            isTarget={!!drag && columnAt(drag.at) === status}
            controls={controls}
          />
        ))}
        {drag && (
          <View
            aria-hidden
            className="pointer-events-none absolute w-56 rounded-xl border-2 border-accent bg-base p-3"
            style={{ left: Math.min(drag.at.x - frame.x - 112, frame.width - 224), top: drag.at.y - frame.y - 24 }}
          >
            <Text weight="medium" numberOfLines={2}>
              {drag.task.title}
            </Text>
          </View>
        )}
      </View>
    </OverviewScreen>
  );
}
