import type { TaskView, TrackingFigures } from '@muster/contract';
import { useState } from 'react';
import { Platform } from 'react-native';
import { TaskRows } from '@/components/tasks/list/TaskRows';
import { FILTER_LABELS, onTimeRate, type OpenTasks } from '@/components/tasks/wording';
import { Button, IconButton, Loaded, ScrollBody, Sheet, Text, Touchable, View } from '@/components/ui';
import { useExportTasks } from '@/hooks/tasks/useExportTasks';
import { usePrintLayout } from '@/hooks/tasks/usePrintLayout';
import { useTrackingFigures } from '@/hooks/tasks/useTracking';
import { useViewNames } from '@/hooks/tasks/useViewNames';
import { useViewTasks } from '@/hooks/tasks/useViewTasks';
import { useMe } from '@/hooks/useMe';
import { openPath } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { useTaskView, withTimeZone } from '@/services/tasks/viewStore';
import { taskPath } from '@/services/tasks/work';
import { addDays, dayOf } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { outcomesOf, type Within } from './outcomes';
import { OverviewScreen } from './OverviewScreen';
import { LAST_WEEKS, PeriodChoice, spanLabel, type Period } from './PeriodChoice';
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

interface FiguresProps {
  figures: TrackingFigures;
  within: Within;
  onOpen: OpenTasks;
}

function Tiles({
  figures: { open, overdue, weeks, couldNot, missed },
  period,
  within,
  onOpen,
}: FiguresProps & { period: Period }) {
  const wide = useWide();
  const sum = (timing: 'onTime' | 'late') => weeks.reduce((total, week) => total + week[timing], 0);
  const thisWeek = weeks.at(-1)!;
  const tiles: [string, string | number, Partial<TaskView>][] = [
    ['Open', open, {}],
    ['Overdue', overdue, { due: 'overdue' }],
    period.from
      ? ['Done', sum('onTime') + sum('late'), { status: 'done', ...within }]
      : ['Done this week', thisWeek.onTime + thisWeek.late, { status: 'done', finishedFrom: thisWeek.from }],
    [
      period.to ? 'On time' : `On time, ${period.label.toLowerCase()}`,
      onTimeRate(sum('onTime'), sum('late') + couldNot + missed),
      { status: 'done', ...within, timing: 'onTime' },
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
function OutcomeLinks({ figures, within, onOpen }: FiguresProps) {
  const outcomes = outcomesOf(figures, within);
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
  const [period, setPeriod] = useState(LAST_WEEKS);
  const tracked = withTimeZone({ ...scope, from: period.from, to: period.to });
  const figures = useTrackingFigures(tracked);
  const print = usePrintLayout();
  const whose = useViewNames(scope).group || FILTER_LABELS[scope.filter];
  const [behind, setBehind] = useState<{ title: string; view: TaskView }>();
  const open: OpenTasks = (title, narrowing) => setBehind({ title, view: { ...scope, ...narrowing } });
  return (
    <OverviewScreen page="tracking" view={scope}>
      <Loaded query={figures}>
        {(data) => {
          const first = data.weeks[0]!;
          const shown = { within: { finishedFrom: first.from, finishedBefore: period.to && data.until }, onOpen: open };
          return (
            <ScrollBody full>
              <View className="-my-2 flex-row items-start">
                <PeriodChoice value={period} onChange={setPeriod} />
                {print && <IconButton name="print" label="Print" color="muted" onPress={print} />}
              </View>
              <View className="printed gap-4">
                {Platform.OS === 'web' && (
                  <Text size="title" className="paper-only">
                    {joinDetails(whose, spanLabel(first.day, addDays(dayOf(data.until), -1)))}
                  </Text>
                )}
                <Tiles figures={data} period={period} {...shown} />
                <OutcomeLinks figures={data} {...shown} />
                <WeeklyChart figures={data} {...shown} />
                <WorkloadTable scope={tracked} {...shown} />
              </View>
            </ScrollBody>
          );
        }}
      </Loaded>
      {behind && <TasksBehind {...behind} onClose={() => setBehind(undefined)} />}
    </OverviewScreen>
  );
}
