import { MINUTES_PER_DAY, shiftDay } from '@muster/contract';
import { useState } from 'react';
import { reminderLabel } from '@/components/tasks/wording';
import { ActionMenu, Button, Chip, DateField, FieldFrame, PickerField, Sheet, View } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { dueFields, type Due } from '@/services/tasks/draft';
import { reminderTime } from '@/services/tasks/pending';
import { dayOf, formatClock, localMoment } from '@/utils/dates';
import { GridChoice } from './GridChoice';

const numbers = (count: number, step: number) =>
  Array.from({ length: count }, (_, at) => String(at * step).padStart(2, '0'));
const SHORTCUTS = { Today: 0, Tomorrow: 1, 'In a week': 7 };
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

interface TimeProps {
  label: string;
  value: Due;
  onChange(due: Due): void;
  onClear?(): void;
}

/** The time of a day. With no day yet, choosing a time chooses today. */
export function TimeField({ label, value, onChange, onClear }: TimeProps) {
  const today = dayOf(useNow());
  const [picked, setPicked] = useState<string>();
  const [hour = '', minute = ''] = picked?.split(':') ?? [];
  const spell = (time: string) => formatClock(localMoment(value.day ?? today, time).getTime());
  return (
    <>
      <PickerField
        label={label}
        icon="schedule"
        placeholder="All day"
        value={value.time ? spell(value.time) : value.day && 'All day'}
        onPress={() => setPicked(value.time ?? '17:00')}
        onClear={value.time ? onClear : undefined}
      />
      {picked && (
        <Sheet title={label} onClose={() => setPicked(undefined)}>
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
    </>
  );
}

/** A day and an optional time. Choosing another day keeps the time. */
export function DueFields({ value, onChange }: { value: Due; onChange(due: Due): void }) {
  const today = dayOf(useNow());
  return (
    <View>
      <View className="flex-row flex-wrap gap-3">
        <View className="grow-[3] basis-44">
          <DateField
            label="Due"
            placeholder="No date"
            shortcuts={{}}
            value={value.day}
            onChange={(day) => onChange({ day, time: day && value.time })}
          />
        </View>
        <View className="grow-[2] basis-36">
          <TimeField
            label="Time"
            value={value}
            onChange={onChange}
            onClear={() => onChange({ ...value, time: null })}
          />
        </View>
      </View>
      <View className="-mb-1.5 flex-row flex-wrap gap-x-2">
        {Object.entries(SHORTCUTS).map(([label, days]) => (
          <Chip
            key={label}
            label={label}
            selected={value.day === shiftDay(today, days)}
            onPress={() => onChange({ ...value, day: shiftDay(today, days) })}
          />
        ))}
      </View>
    </View>
  );
}

const IN_DAYS = [1, 2, 7].map((days) => days * MINUTES_PER_DAY);

function reminderHint(due: Due, minutes: number | null, now: number): string | undefined {
  if (minutes === null) return undefined;
  const isPast = (gap: number) => reminderTime(dueFields(due), gap) <= now;
  if (isPast(0)) return 'That time has passed, so there will be no reminder.';
  if (isPast(minutes)) return 'That time has passed, so the reminder comes halfway between now and when it is due.';
  return due.time ? undefined : 'At 09:00, wherever the person who has it to do is.';
}

export function ReminderField(props: { value: number | null; due: Due; onChange(minutes: number | null): void }) {
  const isAllDay = !props.due.time;
  const hint = reminderHint(props.due, props.value, useNow());
  const [isChoosing, setChoosing] = useState(false);
  const choices = [...(isAllDay ? [60] : [5, 15, 60, 180]), ...IN_DAYS, null];
  return (
    <>
      <PickerField
        label="Reminder"
        placeholder=""
        hint={hint}
        value={reminderLabel(props.value, isAllDay)}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ActionMenu
          title="Reminder"
          onClose={() => setChoosing(false)}
          items={choices.map((minutes) => ({
            label: reminderLabel(minutes, isAllDay),
            icon: minutes === null ? 'notifications-off' : 'notifications-none',
            onPress: () => props.onChange(minutes),
          }))}
        />
      )}
    </>
  );
}
