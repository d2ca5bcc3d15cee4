import { MINUTES_PER_DAY } from '@muster/contract';
import { useState } from 'react';
import { reminderLabel } from '@/components/tasks/wording';
import { ActionMenu, Button, DateField, FieldFrame, PickerField, Sheet, View } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { Due } from '@/services/tasks/draft';
import { dayOf, formatClock, localMoment } from '@/utils/dates';
import { GridChoice } from './GridChoice';

const numbers = (count: number, step: number) =>
  Array.from({ length: count }, (_, at) => String(at * step).padStart(2, '0'));
const HOURS = numbers(24, 1);
const MINUTES = numbers(12, 5);

function NumberGrid(props: { label: string; choices: string[]; value: string; onChange(value: string): void }) {
  return (
    <FieldFrame label={props.label}>
      <View className="flex-row flex-wrap gap-1">
        {props.choices.map((choice) => (
          <GridChoice
            key={choice}
            text={choice}
            label={`${props.label} ${choice}`}
            selected={choice === props.value}
            onPress={() => props.onChange(choice)}
            className="grow basis-[15%]"
          />
        ))}
      </View>
    </FieldFrame>
  );
}

/** A day and an optional time. Choosing another day keeps the time. */
export function DueFields({ value, onChange }: { value: Due; onChange(due: Due): void }) {
  const today = dayOf(useNow());
  const [picked, setPicked] = useState<string>();
  const [hour = '', minute = ''] = picked?.split(':') ?? [];
  const spell = (time: string) => formatClock(localMoment(value.day ?? today, time).getTime());
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className="grow basis-48">
        <DateField
          label="Due"
          placeholder="No date"
          shortcuts={{ Today: 0, Tomorrow: 1, 'In a week': 7 }}
          value={value.day}
          onChange={(day) => onChange({ day, time: day && value.time })}
        />
      </View>
      <View className="grow basis-40">
        <PickerField
          label="Time"
          icon="schedule"
          placeholder="All day"
          value={value.time && spell(value.time)}
          onPress={() => setPicked(value.time ?? '17:00')}
          onClear={() => onChange({ ...value, time: null })}
        />
      </View>
      {picked && (
        <Sheet title="Time" onClose={() => setPicked(undefined)}>
          <NumberGrid label="Hour" choices={HOURS} value={hour} onChange={(next) => setPicked(`${next}:${minute}`)} />
          <NumberGrid
            label="Minute"
            choices={MINUTES}
            value={minute}
            onChange={(next) => setPicked(`${hour}:${next}`)}
          />
          <Button
            label={`Set ${spell(picked)}`}
            onPress={() => (onChange({ day: value.day ?? today, time: picked }), setPicked(undefined))}
          />
        </Sheet>
      )}
    </View>
  );
}

const IN_DAYS = [1, 2, 7].map((days) => days * MINUTES_PER_DAY);

export function ReminderField(props: {
  value: number | null;
  isAllDay: boolean;
  onChange(minutes: number | null): void;
}) {
  const [isChoosing, setChoosing] = useState(false);
  const choices = [...(props.isAllDay ? [60] : [5, 15, 60, 180]), ...IN_DAYS, null];
  return (
    <>
      <PickerField
        label="Reminder"
        placeholder=""
        value={reminderLabel(props.value, props.isAllDay)}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ActionMenu
          title="Reminder"
          onClose={() => setChoosing(false)}
          items={choices.map((minutes) => ({
            label: reminderLabel(minutes, props.isAllDay),
            icon: minutes === null ? 'notifications-off' : 'notifications-none',
            onPress: () => props.onChange(minutes),
          }))}
        />
      )}
    </>
  );
}
