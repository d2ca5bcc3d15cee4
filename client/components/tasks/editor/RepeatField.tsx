import { repeatSchema, weekdayOf, weekOfMonthOf, type Repeat } from '@muster/contract';
import { useState } from 'react';
import { repeatLabel, WEEK_LABELS, weekdayName } from '@/components/tasks/wording';
import {
  Button,
  DateField,
  FieldFrame,
  PickerField,
  Segmented,
  Sheet,
  SwitchRow,
  TextField,
  View,
} from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { useNow } from '@/hooks/useNow';
import { dayOf } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { GridChoice } from './GridChoice';

const PERIODS = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };
const MONTH_RULES = { date: 'Same date', weekday: 'A weekday', last: 'Last day' };
const WEEKS = [1, 2, 3, 4, -1] as const;
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function WeekdayChoices({ chosen, onPress }: { chosen: number[]; onPress(day: number): void }) {
  return (
    <View className="flex-row gap-1">
      {WEEKDAYS.map((day) => (
        <GridChoice
          key={day}
          text={weekdayName(day, 'short')}
          label={weekdayName(day, 'long')}
          className="flex-1"
          selected={chosen.includes(day)}
          onPress={() => onPress(day)}
        />
      ))}
    </View>
  );
}

function RepeatForm({
  start,
  day,
  isPublished,
  onDone,
}: {
  start: Repeat;
  day: string;
  isPublished?: boolean;
  onDone(repeat: Repeat): void;
}) {
  const startDays = start.weekdays?.map((weekday) => weekday || 7) ?? [];
  const form = useForm({
    initial: {
      ...start,
      interval: String(start.interval ?? 1),
      weekdays: start.every === 'week' ? startDays : [],
      monthRule: (start.lastDayOfMonth ? 'last' : start.weekOfMonth ? 'weekday' : 'date') as keyof typeof MONTH_RULES,
      weekOfMonth: start.weekOfMonth ?? weekOfMonthOf(day),
      monthWeekday: (start.weekOfMonth && startDays[0]) || weekdayOf(day),
      until: start.until?.slice(0, 10) ?? null,
    },
    schema: repeatSchema,
    toInput: ({
      every,
      interval,
      weekdays,
      monthRule,
      weekOfMonth,
      monthWeekday,
      until,
      closeMissed,
      notBeforeDay,
    }) => ({
      every,
      interval: Math.floor(Number(interval)) || 0,
      ...(every === 'week' && weekdays.length > 0 && { weekdays }),
      ...(every === 'month' && monthRule === 'weekday' && { weekOfMonth, weekdays: [monthWeekday] }),
      ...(every === 'month' && monthRule === 'last' && { lastDayOfMonth: true }),
      until: until ?? undefined,
      closeMissed,
      notBeforeDay,
    }),
    onSubmit: async (repeat) => onDone(repeat),
  });
  const { values, set } = form;
  const { every, weekdays, monthRule } = values;
  const toggle = (weekday: number) =>
    set({ weekdays: WEEKDAYS.filter((it) => weekdays.includes(it) !== (it === weekday)) });
  return (
    <>
      <Segmented label="How often" options={PERIODS} value={every} onChange={(period) => set({ every: period })} />
      {every === 'week' && (
        <FieldFrame
          label="On"
          hint={weekdays.length === 0 ? 'With none chosen, the weekday that it is due.' : undefined}
        >
          <WeekdayChoices chosen={weekdays} onPress={toggle} />
        </FieldFrame>
      )}
      {every === 'month' && (
        <FieldFrame label="On">
          <Segmented
            label="Day of the month"
            options={MONTH_RULES}
            value={monthRule}
            onChange={(rule) => set({ monthRule: rule })}
          />
          {monthRule === 'weekday' && (
            <>
              <View className="flex-row gap-1 pt-1">
                {WEEKS.map((week) => (
                  <GridChoice
                    key={week}
                    text={WEEK_LABELS[week]}
                    label={`The ${WEEK_LABELS[week]}`}
                    className="flex-1"
                    selected={week === values.weekOfMonth}
                    onPress={() => set({ weekOfMonth: week })}
                  />
                ))}
              </View>
              <WeekdayChoices chosen={[values.monthWeekday]} onPress={(monthWeekday) => set({ monthWeekday })} />
            </>
          )}
        </FieldFrame>
      )}
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField label={`Every how many ${every}s`} inputMode="numeric" maxLength={3} {...form.field('interval')} />
        </View>
        <View className="flex-1">
          <DateField
            label="Ends"
            placeholder="Never"
            shortcuts={{}}
            error={form.errors.until}
            value={values.until}
            onChange={(until) => set({ until })}
          />
        </View>
      </View>
      {!isPublished && (
        <SwitchRow
          label="Close a missed one"
          detail="When the next is due. It counts as not done."
          checked={!!values.closeMissed}
          onChange={(closeMissed) => set({ closeMissed })}
        />
      )}
      <SwitchRow
        label="Only on its own day"
        detail="It cannot be answered earlier."
        checked={!!values.notBeforeDay}
        onChange={(notBeforeDay) => set({ notBeforeDay })}
      />
      <Button label="Set repeat" onPress={form.submit} />
    </>
  );
}

interface Props {
  value: Repeat | null;
  /** The day on which the task is due. */
  day?: string | null;
  /** A group's missed occurrences are closed unless the person says otherwise. */
  forGroup?: boolean;
  /** Those of a published task always are. */
  isPublished?: boolean;
  error?: string;
  onChange(repeat: Repeat | null): void;
}

export function RepeatField({ value, day, forGroup, isPublished, error, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  const today = dayOf(useNow());
  return (
    <>
      <PickerField
        label="Repeat"
        icon="repeat"
        placeholder="Does not repeat"
        error={error}
        hint={joinDetails(value?.closeMissed && 'A missed one is closed', value?.notBeforeDay && 'Only on its own day')}
        value={value && repeatLabel(value)}
        onPress={() => setOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <Sheet title="Repeat" onClose={() => setOpen(false)}>
          <RepeatForm
            start={value ?? { every: 'week', closeMissed: forGroup || undefined }}
            day={day ?? today}
            isPublished={isPublished}
            onDone={(repeat) => (onChange(repeat), setOpen(false))}
          />
        </Sheet>
      )}
    </>
  );
}
