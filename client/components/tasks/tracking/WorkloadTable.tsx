import type { TaskView, TrackingScope, Workload } from '@muster/contract';
import type { ReactNode } from 'react';
import { PersonName } from '@/components/tasks/PersonName';
import { onTimeRate, type OpenTasks } from '@/components/tasks/wording';
import { Button, Card, Icon, Loaded, Text, Touchable, View } from '@/components/ui';
import { useWorkloads } from '@/hooks/tasks/useTracking';
import { useWide } from '@/hooks/useWide';
import { outcomesOf } from './outcomes';

function Columns({
  cells: [person, open, overdue, onTime],
  className = '',
}: {
  cells: ReactNode[];
  className?: string;
}) {
  const wide = useWide();
  return (
    <View className={`flex-row items-center ${wide ? 'px-2' : ''} ${className}`}>
      <View className="flex-[3] flex-row items-center gap-3 pr-2">{person}</View>
      <View className={wide ? 'flex-1' : 'w-12'}>{open}</View>
      <View className={wide ? 'flex-[1.4]' : 'w-16'}>{overdue}</View>
      <View className={wide ? 'flex-[2.8]' : 'w-[52px]'}>{onTime}</View>
    </View>
  );
}

function WorkloadRow({ load, since, onOpen }: { load: Workload; since: string; onOpen: OpenTasks }) {
  const wide = useWide();
  const { person, open, overdue, onTime } = load;
  const late = load.late + load.couldNot + load.missed;
  const outcomes = outcomesOf(load, since).filter(({ view }) => view.review !== 'accepted');
  const name = person?.name ?? 'Unclaimed';
  function cell(label: string, value: string | number, narrowing: Partial<TaskView>, bar?: ReactNode) {
    return (
      <Touchable
        aria-label={`${name}, ${label}: ${value}`}
        onPress={() => onOpen(`${name}: ${label}`, { personId: person?.id ?? 'nobody', ...narrowing })}
        className="min-h-11 flex-row items-center gap-3"
      >
        {bar}
        <Text tone={value === 0 ? 'muted' : narrowing.due ? 'danger' : 'ink'} className="min-w-11">
          {value.toLocaleString()}
        </Text>
      </Touchable>
    );
  }
  const who = person ? (
    <PersonName person={person} />
  ) : (
    <>
      <Icon name="people-outline" size={28} />
      <Text className="shrink">{name}</Text>
    </>
  );
  const bar = wide && (
    <View className="h-1.5 flex-1 flex-row overflow-hidden rounded-full bg-track">
      <View className="bg-accent" style={{ width: `${(100 * onTime) / Math.max(1, onTime + late)}%` }} />
    </View>
  );
  return (
    <View className="border-t border-hairline">
      <Columns
        cells={[
          who,
          cell('open', open, {}),
          cell('overdue', overdue, { due: 'overdue' }),
          cell('on time', onTimeRate(onTime, late), { status: 'done', finishedFrom: since, timing: 'onTime' }, bar),
        ]}
      />
      {outcomes.length > 0 && (
        <View className={`-mt-2 flex-row flex-wrap gap-x-4 ${wide ? 'pl-12' : 'pl-10'}`}>
          {outcomes.map(({ label, count, isTrouble, view }) => (
            <Touchable
              key={label}
              aria-label={`${name}, ${label}: ${count}`}
              onPress={() => onOpen(`${name}: ${label}`, { personId: person?.id ?? 'nobody', ...view })}
              className="min-h-11 justify-center"
            >
              <Text
                size="detail"
                tone={isTrouble ? 'danger' : 'muted'}
              >{`${count.toLocaleString()} ${label.toLowerCase()}`}</Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

export function WorkloadTable({ scope, ...row }: { scope: TrackingScope; since: string; onOpen: OpenTasks }) {
  const loads = useWorkloads(scope);
  const headings = ['Person', 'Open', 'Overdue', 'On time'].map((heading) => (
    <Text key={heading} size="detail" weight="medium" tone="muted">
      {heading}
    </Text>
  ));
  return (
    <Card>
      <Loaded query={loads}>
        {() =>
          loads.items.length === 0 ? (
            <Text tone="muted">Once tasks are assigned, each person’s load appears here.</Text>
          ) : (
            <View>
              <Columns cells={headings} className="pb-2" />
              {loads.items.map((load) => (
                <WorkloadRow key={load.person?.id ?? 'nobody'} load={load} {...row} />
              ))}
              {loads.hasNextPage && (
                <Button
                  variant="ghost"
                  label="Show more people"
                  loading={loads.isFetchingNextPage}
                  onPress={loads.fetchNextPage}
                />
              )}
            </View>
          )
        }
      </Loaded>
    </Card>
  );
}
