import type { TaskView, Workload } from '@muster/contract';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { PersonName } from '@/components/tasks/PersonName';
import { onTimeRate, type OpenTasks } from '@/components/tasks/wording';
import { Icon, Text, Touchable, View, type IconName } from '@/components/ui';
import { useWide } from '@/hooks/useWide';
import { outcomesOf, type Within } from './outcomes';

/** With less room than this for its text, a line puts its numbers under the name. */
const NARROWEST_ROW = 340;
const WIDTHS = {
  wide: ['flex-[3]', 'flex-1', 'flex-[1.4]', 'flex-[2.8]'],
  phone: ['flex-1', 'w-14', 'w-16', 'w-[52px]'],
  stacked: ['w-full pt-2', 'w-1/3', 'w-1/3', 'w-1/3'],
};

export function Columns({
  cells: [person, open, overdue, onTime],
  className = '',
}: {
  cells: ReactNode[];
  className?: string;
}) {
  const wide = useWide();
  const { width, fontScale } = useWindowDimensions();
  const widths = WIDTHS[wide ? 'wide' : width / fontScale < NARROWEST_ROW ? 'stacked' : 'phone'];
  return (
    <View className={`flex-row flex-wrap items-center ${wide ? 'px-2' : ''} ${className}`}>
      <View className={`flex-row items-center gap-3 pr-2 ${widths[0]}`}>{person}</View>
      <View className={widths[1]}>{open}</View>
      <View className={widths[2]}>{overdue}</View>
      <View className={widths[3]}>{onTime}</View>
    </View>
  );
}

interface Props {
  load: Workload;
  /** For a line that is no person's. */
  icon: IconName;
  within: Within;
  onOpen: OpenTasks;
  onOpenPlace(place: NonNullable<Workload['place']>): void;
}

/** A person's numbers open their tasks, and a site's or a region's the lines that they add up. */
export function WorkloadRow({ load, icon, within, onOpen, onOpenPlace }: Props) {
  const wide = useWide();
  const { person, place, open, overdue, onTime } = load;
  const late = load.late + load.couldNot + load.missed;
  const outcomes = outcomesOf(load, within).filter(({ view }) => view.review !== 'accepted');
  const name = (person ?? place)?.name ?? 'Unclaimed';
  const openBehind = (label: string, narrowing: Partial<TaskView>) =>
    place ? onOpenPlace(place) : onOpen(`${name}: ${label}`, { personId: person?.id ?? 'nobody', ...narrowing });
  function cell(label: string, value: string | number, narrowing: Partial<TaskView>, bar?: ReactNode) {
    return (
      <Touchable
        aria-label={`${name}, ${label}: ${value}`}
        onPress={() => openBehind(label, narrowing)}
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
      <Icon name={place ? icon : 'people-outline'} size={28} />
      <Text className="shrink">{name}</Text>
    </>
  );
  const bar = wide && (
    <View className="h-1.5 flex-1 flex-row overflow-hidden rounded-full bg-track">
      <View className="bg-accent" style={{ width: `${(100 * onTime) / Math.max(1, onTime + late)}%` }} />
    </View>
  );
  return (
    <View className="unbroken border-t border-hairline">
      <Columns
        cells={[
          who,
          cell('open', open, {}),
          cell('overdue', overdue, { due: 'overdue' }),
          cell('on time', onTimeRate(onTime, late), { status: 'done', ...within, timing: 'onTime' }, bar),
        ]}
      />
      {outcomes.length > 0 && (
        <View className={`-mt-2 flex-row flex-wrap gap-x-4 ${wide ? 'pl-12' : 'pl-10'}`}>
          {outcomes.map(({ label, count, isTrouble, view }) => (
            <Touchable
              key={label}
              aria-label={`${name}, ${label}: ${count}`}
              onPress={() => openBehind(label, view)}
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
