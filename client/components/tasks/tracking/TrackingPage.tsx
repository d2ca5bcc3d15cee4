import { TRACKED_WEEKS, type TaskView, type TrackingFigures } from '@muster/contract';
import { useState } from 'react';
import { TaskRows } from '@/components/tasks/list/TaskRows';
import { onTimeRate, type OpenTasks } from '@/components/tasks/wording';
import { Button, Loaded, ScrollBody, Sheet, Text, Touchable, View } from '@/components/ui';
import { useExportTasks } from '@/hooks/tasks/useExportTasks';
import { useTrackingFigures } from '@/hooks/tasks/useTracking';
import { useViewTasks } from '@/hooks/tasks/useViewTasks';
import { useMe } from '@/hooks/useMe';
import { openPath } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { useTaskView, withTimeZone } from '@/services/tasks/viewStore';
import { taskPath } from '@/services/tasks/work';
import { outcomesOf } from './outcomes';
import { OverviewScreen } from './OverviewScreen';
import { WeeklyChart } from './WeeklyChart';
import { WorkloadTable } from './WorkloadTable';

function TasksBehind({ title, view, onClose }: { title: string; view: TaskView; onClose(): void }) {
  const [list, viewerId] = [useViewTasks(view), useMe().id];
  const download = useExportTasks(view);
  return (
    <Sheet tall title={title} onClose={onClose}>
      <TaskRows
        list={list}
        empty={{ icon: 'check-circle-outline', title: 'No tasks' }}
        onOpen={(task) => (onClose(), openPath(taskPath(task, viewerId)))}
      />
      {list.total > 0 && (
        <Button
          variant="secondary"
          label="Export these"
          className="m-4"
          loading={download.isPending}
          onPress={download.run}
        />
      )}
    </Sheet>
  );
}

function Tiles({
  figures: { open, overdue, weeks, couldNot, missed },
  onOpen,
}: {
  figures: TrackingFigures;
  onOpen: OpenTasks;
}) {
  const wide = useWide();
  const sum = (timing: 'onTime' | 'late') => weeks.reduce((total, week) => total + week[timing], 0);
  const thisWeek = weeks.at(-1)!;
  const tiles: [string, string | number, Partial<TaskView>][] = [
    ['Open', open, {}],
    ['Overdue', overdue, { due: 'overdue' }],
    ['Done this week', thisWeek.onTime + thisWeek.late, { status: 'done', finishedFrom: thisWeek.from }],
    [
      `On time, last ${TRACKED_WEEKS} weeks`,
      onTimeRate(sum('onTime'), sum('late') + couldNot + missed),
      { status: 'done', finishedFrom: weeks[0]!.from, timing: 'onTime' },
    ],
  ];
  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map(([label, value, narrowing]) => (
        <Touchable
          key={label}
          aria-label={`${label}: ${value}`}
          onPress={() => onOpen(label, narrowing)}
          className={`grow rounded-xl bg-card p-3.5 web:hover:bg-field ${wide ? 'basis-1/5' : 'basis-2/5'}`}
        >
          <Text size="display" tone={narrowing.due && overdue > 0 ? 'danger' : 'ink'}>
            {value.toLocaleString()}
          </Text>
          <Text size="detail" tone="muted">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** Trouble first. An outcome that nothing has had is left out. */
function OutcomeLinks({ figures, onOpen }: { figures: TrackingFigures; onOpen: OpenTasks }) {
  const outcomes = outcomesOf(figures, figures.weeks[0]!.from);
  if (outcomes.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-3">
      {outcomes.map(({ label, count, isTrouble, view }) => (
        <Touchable
          key={label}
          aria-label={`${label}: ${count}`}
          onPress={() => onOpen(label, view)}
          className="min-h-11 grow flex-row items-center gap-2 rounded-xl bg-card px-3.5 web:hover:bg-field"
        >
          <Text size="row" weight="bold" tone={isTrouble ? 'danger' : 'ink'}>
            {count.toLocaleString()}
          </Text>
          <Text size="detail" tone="muted">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function TrackingPage() {
  const { filter, groupId } = useTaskView();
  const scope = { filter: filter === 'team' ? filter : ('created' as const), groupId };
  const figures = useTrackingFigures(withTimeZone(scope));
  const [behind, setBehind] = useState<{ title: string; view: TaskView }>();
  const open: OpenTasks = (title, narrowing) => setBehind({ title, view: { ...scope, ...narrowing } });
  return (
    <OverviewScreen page="tracking" view={scope}>
      <Loaded query={figures}>
        {(data) => (
          <ScrollBody full>
            <Tiles figures={data} onOpen={open} />
            <OutcomeLinks figures={data} onOpen={open} />
            <WeeklyChart weeks={data.weeks} onOpen={open} />
            <WorkloadTable scope={withTimeZone(scope)} since={data.weeks[0]!.from} onOpen={open} />
          </ScrollBody>
        )}
      </Loaded>
      {behind && <TasksBehind {...behind} onClose={() => setBehind(undefined)} />}
    </OverviewScreen>
  );
}
