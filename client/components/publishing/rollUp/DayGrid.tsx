import type { GroupRollUp, RollUpState } from '@muster/contract';
import { doneOfTotal, STATE_LABELS } from '@/components/publishing/wording';
import { Icon, Touchable, View, type IconName } from '@/components/ui';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { openWork } from './workRow';

const MARKS: Record<RollUpState, { ground: string; icon?: IconName; color?: 'white' | 'black' }> = {
  done: { ground: 'bg-accent', icon: 'check' },
  late: { ground: 'bg-amber', icon: 'schedule', color: 'black' },
  missed: { ground: 'bg-destructive', icon: 'close' },
  overdue: { ground: 'bg-destructive', icon: 'priority-high' },
  couldNot: { ground: 'bg-destructive', icon: 'block' },
  toDo: { ground: 'bg-track' },
};

function Mark({ state }: { state: RollUpState }) {
  const { ground, icon, color = 'white' } = MARKS[state];
  return (
    <View className={`h-[22px] w-[22px] items-center justify-center rounded-md ${ground}`}>
      {icon && <Icon name={icon} size={15} color={color} />}
    </View>
  );
}

const dayLabel = (entry: GroupRollUp['days'][number]) =>
  joinDetails(formatDate(entry.day), STATE_LABELS[entry.state], entry.total > 1 && doneOfTotal(entry));

/** A site's line of the grid. Each mark opens that day's task. */
export function DayGrid({ row, days }: { row: GroupRollUp; days: string[] }) {
  return (
    <View className="flex-row">
      {days.map((day) => {
        const entry = row.days.find((each) => each.day === day);
        if (!entry) return <View key={day} className="w-[26px]" />;
        return (
          <Touchable
            key={day}
            aria-label={`${row.name}, ${dayLabel(entry)}`}
            disabled={!entry.taskId}
            onPress={() => openWork(entry.taskId!)}
            className="min-h-11 w-[26px] justify-center"
          >
            <Mark state={entry.state} />
          </Touchable>
        );
      })}
    </View>
  );
}

/** The same within a row that is pressed as a whole. */
export function DayStrip({ row }: { row: GroupRollUp }) {
  if (row.days.length === 0) return null;
  return (
    <View role="img" aria-label={row.days.map(dayLabel).join('; ')} className="flex-row gap-1">
      {row.days.map(({ day, state }) => (
        <Mark key={day} state={state} />
      ))}
    </View>
  );
}
