import type { Task, TaskStatus, TaskView } from '@muster/contract';
import { Redirect } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { STATUS_LABELS } from '@/components/tasks/wording';
import { PagedList, SectionLabel, Text } from '@/components/ui';
import type { DragPoint } from '@/hooks/taskTracking/useSideDrag';
import { useViewTasks } from '@/hooks/taskTracking/useViewTasks';
import { useWide } from '@/hooks/useWide';
import { statusIn } from '@/services/taskTracking/viewRules';
import { useTaskView } from '@/services/taskTracking/viewStore';
import { BoardCard, COLUMNS, useCarried, type BoardControls } from './BoardCard';
import { OverviewScreen } from './OverviewScreen';
import { moveTask } from './quickChanges';
import { STATUS_ICONS } from './wording';

const CARRIED_WIDTH = 224;

function Column({ view, status, controls }: { view: TaskView; status: TaskStatus; controls: BoardControls }) {
  const { query, tasks, total, now } = useViewTasks(useMemo(() => ({ ...view, status }), [view, status]));
  const isTarget = useCarried((carried) => carried?.over === status);
  const label = STATUS_LABELS[status];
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
        empty={{ icon: STATUS_ICONS[status], title: 'No tasks', message: 'Drag a card here.' }}
        renderItem={({ item }) => <BoardCard task={item} status={status} now={now} controls={controls} />}
      />
    </View>
  );
}

function CarriedCard() {
  const carried = useCarried();
  if (!carried) return null;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute rounded-xl border-2 border-accent bg-base p-3"
      style={{ left: carried.left, top: carried.top, width: CARRIED_WIDTH }}
    >
      <Text weight="medium" numberOfLines={2}>
        {carried.task.title}
      </Text>
    </View>
  );
}

export function Board() {
  const view = useTaskView();
  const area = useRef<View>(null);
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 1 });
  const [focusedId, setFocusedId] = useState<string>();
  if (!useWide()) return <Redirect href="/tasks" />;

  // Outside a person's own list, the card of an everyone task stands for the whole.
  const isWhole = (task: Task) => task.groupMode === 'everyone' && view.filter !== 'assigned';
  const columnAt = ({ x }: DragPoint) => COLUMNS[Math.floor(((x - frame.x) / frame.width) * COLUMNS.length)];
  function move(task: Task, status?: TaskStatus) {
    if (status && status !== statusIn(view.filter, task)) moveTask(task, status, isWhole(task) ? 'task' : 'mine');
  }
  function carry(task: Task, at: DragPoint) {
    const left = Math.min(at.x - frame.x - CARRIED_WIDTH / 2, frame.width - CARRIED_WIDTH);
    useCarried.setState({ task, over: columnAt(at), left, top: at.y - frame.y - 24 }, true);
  }
  const controls: BoardControls = {
    focusedId,
    canMove: (task) => (isWhole(task) ? task.can.close : task.can.changeStatus),
    move: (task, status) => (setFocusedId(task.id), move(task, status)),
    carry,
    drop: (task, at) => (useCarried.setState(null, true), move(task, at && columnAt(at))),
  };
  return (
    <OverviewScreen page="board" view={view}>
      <View
        ref={area}
        onLayout={() => area.current?.measureInWindow((x, y, width) => setFrame({ x, y, width }))}
        className="mx-6 mb-6 flex-1 flex-row gap-3"
      >
        {COLUMNS.map((status) => (
          <Column key={status} view={view} status={status} controls={controls} />
        ))}
        <CarriedCard />
      </View>
    </OverviewScreen>
  );
}
