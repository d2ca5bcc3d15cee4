import { workIn, type Task, type TaskStatus, type TaskView } from '@muster/contract';
import { Redirect } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { STATUS_ICONS, STATUS_LABELS } from '@/components/tasks/wording';
import { PagedList, SectionLabel, Text } from '@/components/ui';
import { changeStatusWithUndo } from '@/hooks/tasks/statusActions';
import type { DragPoint } from '@/hooks/tasks/useSideDrag';
import { useViewTasks } from '@/hooks/tasks/useViewTasks';
import { useMe } from '@/hooks/useMe';
import { useWide } from '@/hooks/useWide';
import { useTaskView } from '@/services/tasks/viewStore';
import { statusScopeIn } from '@/services/tasks/work';
import { BoardCard, COLUMNS, useDraggedCard, type BoardControls } from './BoardCard';
import { OverviewScreen } from './OverviewScreen';

const DRAGGED_WIDTH = 224;

function Column({ view, status, controls }: { view: TaskView; status: TaskStatus; controls: BoardControls }) {
  const { query, tasks, total, now } = useViewTasks(
    useMemo(() => ({ ...view, status, cause: undefined }), [view, status]),
  );
  const isTarget = useDraggedCard((dragged) => dragged?.over === status);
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
        renderItem={({ item }) => <BoardCard task={item} view={view} status={status} now={now} controls={controls} />}
      />
    </View>
  );
}

function DraggedCard() {
  const dragged = useDraggedCard();
  if (!dragged) return null;
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute rounded-xl border-2 border-accent bg-base p-3"
      style={{ left: dragged.left, top: dragged.top, width: DRAGGED_WIDTH }}
    >
      <Text weight="medium" numberOfLines={2}>
        {dragged.task.title}
      </Text>
    </View>
  );
}

export function Board() {
  const view = useTaskView();
  const viewerId = useMe().id;
  const area = useRef<View>(null);
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 1 });
  const [focusedId, setFocusedId] = useState<string>();
  if (!useWide()) return <Redirect href="/tasks" />;

  const columnAt = ({ x }: DragPoint) => COLUMNS[Math.floor(((x - frame.x) / frame.width) * COLUMNS.length)];
  function move(task: Task, status?: TaskStatus) {
    if (status && status !== workIn(view, task).status)
      void changeStatusWithUndo(task, status, statusScopeIn(view, task, viewerId));
  }
  function drag(task: Task, at: DragPoint) {
    const left = Math.min(at.x - frame.x - DRAGGED_WIDTH / 2, frame.width - DRAGGED_WIDTH);
    useDraggedCard.setState({ task, over: columnAt(at), left, top: at.y - frame.y - 24 }, true);
  }
  const controls: BoardControls = {
    focusedId,
    canMove: (task) => statusScopeIn(view, task, viewerId) !== undefined,
    move: (task, status) => (setFocusedId(task.id), move(task, status)),
    drag,
    drop: (task, at) => (useDraggedCard.setState(null, true), move(task, at && columnAt(at))),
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
        <DraggedCard />
      </View>
    </OverviewScreen>
  );
}
