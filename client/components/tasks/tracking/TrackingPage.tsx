import { shiftDay, type TaskView, type TrackingFigures } from '@muster/contract';
import { useState } from 'react';
import { Platform } from 'react-native';
import { FILTER_LABELS, onTimeRate, type OpenTasks } from '@/components/tasks/wording';
import { IconButton, Loaded, ScrollBody, Text, Touchable, View } from '@/components/ui';
import { usePrintLayout } from '@/hooks/tasks/usePrintLayout';
import { useTrackingFigures } from '@/hooks/tasks/useTracking';
import { useTracksPublished } from '@/hooks/tasks/useTracksPublished';
import { useViewNames } from '@/hooks/tasks/useViewNames';
import { useWide } from '@/hooks/useWide';
import { useTaskView, withTimeZone } from '@/services/tasks/viewStore';
import { dayOf } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { PublicationsBehind, TasksBehind, type Pressed } from './Behind';
import { outcomesOf, type Within } from './outcomes';
import { OverviewScreen, PUBLISHED_LABEL } from './OverviewScreen';
import { LAST_WEEKS, PeriodChoice, spanLabel, type Period } from './PeriodChoice';
import { WeeklyChart } from './WeeklyChart';
import { WorkloadTable } from './WorkloadTable';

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
  const published = useTracksPublished();
  const [period, setPeriod] = useState(LAST_WEEKS);
  const tracked = withTimeZone({
    ...(published.isShown ? { filter: 'published' as const } : scope),
    from: period.from,
    to: period.to,
  });
  const figures = useTrackingFigures(tracked);
  const print = usePrintLayout();
  const { group } = useViewNames(scope);
  const whose = published.isShown ? PUBLISHED_LABEL : group || FILTER_LABELS[scope.filter];
  const [pressed, setPressed] = useState<Pressed>();
  const open: OpenTasks = (title, view, place) => setPressed({ title, view, place });
  const close = () => setPressed(undefined);
  return (
    <OverviewScreen page="tracking" view={scope} published={published}>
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
                    {joinDetails(whose, spanLabel(first.day, shiftDay(dayOf(data.until), -1)))}
                  </Text>
                )}
                <Tiles figures={data} period={period} {...shown} />
                <OutcomeLinks figures={data} {...shown} />
                <WeeklyChart figures={data} {...shown} />
                <WorkloadTable key={tracked.filter} scope={tracked} startsBy={published.grouping} {...shown} />
              </View>
            </ScrollBody>
          );
        }}
      </Loaded>
      {pressed &&
        (published.isShown ? (
          <PublicationsBehind {...pressed} scope={tracked} onClose={close} />
        ) : (
          <TasksBehind title={pressed.title} view={{ ...scope, ...pressed.view }} onClose={close} />
        ))}
    </OverviewScreen>
  );
}
