import { repeatSchema, type Repeat } from '@muster/contract';
import { useState } from 'react';
import { repeatLabel, weekdayName } from '@/components/tasks/wording';
import { Button, DateField, FieldFrame, PickerField, Segmented, Sheet, TextField, View } from '@/components/ui';
import { useForm } from '@/hooks/useForm';
import { GridChoice } from './GridChoice';

const PERIODS = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function RepeatForm({ start, onDone }: { start: Repeat; onDone(repeat: Repeat): void }) {
  const form = useForm({
    initial: {
      every: start.every,
      interval: String(start.interval ?? 1),
      weekdays: start.weekdays?.map((day) => day || 7) ?? [],
      until: start.until?.slice(0, 10) ?? null,
    },
    schema: repeatSchema,
    toInput: ({ every, interval, weekdays, until }) => ({
      every,
      interval: Math.floor(Number(interval)) || 0,
      weekdays: every === 'week' && weekdays.length > 0 ? weekdays : undefined,
      until: until ?? undefined,
    }),
    onSubmit: async (repeat) => onDone(repeat),
  });
  const { every, weekdays, until } = form.values;
  const toggle = (day: number) =>
    form.set({ weekdays: WEEKDAYS.filter((it) => weekdays.includes(it) !== (it === day)) });
  return (
    <>
      <Segmented label="How often" options={PERIODS} value={every} onChange={(period) => form.set({ every: period })} />
      {every === 'week' && (
        <FieldFrame
          label="On"
          hint={weekdays.length === 0 ? 'With none chosen, the weekday that it is due.' : undefined}
        >
          <View className="flex-row gap-1">
            {WEEKDAYS.map((day) => (
              <GridChoice
                key={day}
                text={weekdayName(day, 'short')}
                label={weekdayName(day, 'long')}
                className="flex-1"
                selected={weekdays.includes(day)}
                onPress={() => toggle(day)}
              />
            ))}
          </View>
        </FieldFrame>
      )}
      <TextField label={`Every how many ${every}s`} inputMode="numeric" maxLength={3} {...form.field('interval')} />
      <DateField
        label="Ends"
        placeholder="Never"
        shortcuts={{}}
        error={form.errors.until}
        value={until}
        onChange={(day) => form.set({ until: day })}
      />
      <Button label="Set repeat" onPress={form.submit} />
    </>
  );
}

export function RepeatField(props: { value: Repeat | null; error?: string; onChange(repeat: Repeat | null): void }) {
  const { value, error, onChange } = props;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Repeat"
        icon="repeat"
        placeholder="Does not repeat"
        error={error}
        value={value && repeatLabel(value)}
        onPress={() => setOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <Sheet title="Repeat" onClose={() => setOpen(false)}>
          <RepeatForm start={value ?? { every: 'week' }} onDone={(repeat) => (onChange(repeat), setOpen(false))} />
        </Sheet>
      )}
    </>
  );
}
