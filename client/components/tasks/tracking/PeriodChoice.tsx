import { MAX_TRACKED_DAYS, shiftDay, TRACKED_WEEKS, weekdayOf } from '@muster/contract';
import { useState } from 'react';
import { ActionMenu, Button, Chip, DateField, Sheet, View } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useWide } from '@/hooks/useWide';
import { dayOf, daysBetween, formatDate } from '@/utils/dates';

/** Without `from` it is the last weeks, and without `to` it ends today. */
export interface Period {
  label: string;
  from?: string;
  to?: string;
}

export const LAST_WEEKS: Period = { label: `Last ${TRACKED_WEEKS} weeks` };

function usualPeriods(today: string): Period[] {
  const month = Number(today.slice(5, 7));
  const quarterStart = String(month - ((month - 1) % 3)).padStart(2, '0');
  return [
    LAST_WEEKS,
    { label: 'This week', from: shiftDay(today, 1 - weekdayOf(today)) },
    { label: 'This month', from: `${today.slice(0, 7)}-01` },
    { label: 'This quarter', from: `${today.slice(0, 4)}-${quarterStart}-01` },
  ];
}

export const spanLabel = (from: string, to: string) => `${formatDate(from)} to ${formatDate(to)}`;

function DatesSheet({ start, onChoose, onClose }: { start: Period; onChoose(period: Period): void; onClose(): void }) {
  const today = dayOf(useNow());
  const [from, setFrom] = useState(start.from ?? null);
  const [to, setTo] = useState<string | null>(start.to ?? today);
  const length = from && to ? daysBetween(from, to) + 1 : 1;
  const error =
    length < 1
      ? 'This is before the first day'
      : length > MAX_TRACKED_DAYS
        ? `Choose at most ${MAX_TRACKED_DAYS} days`
        : undefined;
  return (
    <Sheet title="Choose dates" onClose={onClose}>
      <DateField label="First day" shortcuts={{}} value={from} onChange={setFrom} />
      <DateField label="Last day" shortcuts={{ Today: 0 }} value={to} error={error} onChange={setTo} />
      <Button
        label="Show"
        disabled={!from || !to || !!error}
        onPress={() => (onChoose({ label: spanLabel(from!, to!), from: from!, to: to! }), onClose())}
      />
    </Sheet>
  );
}

/** A phone has no room for them all in one row, so it has a menu. */
export function PeriodChoice({ value, onChange }: { value: Period; onChange(period: Period): void }) {
  const wide = useWide();
  const [open, setOpen] = useState<'menu' | 'dates'>();
  const closer = (name: typeof open) => () => setOpen((current) => (current === name ? undefined : current));
  const choices = [
    ...usualPeriods(dayOf(useNow())).map((period) => ({
      label: period.label,
      selected: period.label === value.label,
      onPress: () => onChange(period),
    })),
    { label: wide && value.to ? value.label : 'Choose dates', selected: !!value.to, onPress: () => setOpen('dates') },
  ];
  return (
    <View role="group" aria-label="Period" className="flex-1 flex-row flex-wrap gap-x-2">
      {wide ? (
        choices.map((choice) => <Chip key={choice.label} {...choice} />)
      ) : (
        <Chip icon="event" label={value.label} onPress={() => setOpen('menu')} />
      )}
      {open === 'menu' && (
        <ActionMenu
          title="Period"
          onClose={closer('menu')}
          items={choices.map(({ selected, ...item }) => ({ ...item, icon: selected ? 'check' : 'event' }))}
        />
      )}
      {open === 'dates' && <DatesSheet start={value} onChoose={onChange} onClose={closer('dates')} />}
    </View>
  );
}
