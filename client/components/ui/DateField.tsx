import { shiftDay } from '@muster/contract';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { dayOf, formatDate, localMoment } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { Chip } from './Chip';
import { PickerField } from './Field';
import { IconButton } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

const SEVEN = [0, 1, 2, 3, 4, 5, 6];
const spell = (day: string, options: Intl.DateTimeFormatOptions) =>
  localMoment(day).toLocaleDateString(undefined, options);

interface MonthProps {
  /** `YYYY-MM`. */
  month: string;
  onMonth(month: string): void;
  selected?: string | null;
  onSelect(day: string): void;
  /** Drawn under a day's number. */
  renderMark?(day: string): ReactNode;
  /** The same in words, for screen readers. */
  describeMark?(day: string): string | undefined;
}

/** A month of days, from Monday. */
export function MonthGrid({ month, onMonth, selected, onSelect, renderMark, describeMark }: MonthProps) {
  const today = dayOf(useNow());
  const first = `${month}-01`;
  const start = shiftDay(first, -((localMoment(first).getDay() + 6) % 7));
  const sixWeeks = [0, 1, 2, 3, 4, 5].map((week) => SEVEN.map((day) => shiftDay(start, week * 7 + day)));
  // In a sheet the height stays the same, so that the arrows do not move from under the finger.
  const weeks = renderMark ? sixWeeks.filter((week) => week.some((day) => day.startsWith(month))) : sixWeeks;
  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          name="chevron-left"
          label="Previous month"
          repeatable
          onPress={() => onMonth(shiftDay(first, -1).slice(0, 7))}
        />
        <Text size="row" aria-live="polite" className="flex-1 text-center">
          {spell(first, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          name="chevron-right"
          label="Next month"
          repeatable
          onPress={() => onMonth(shiftDay(first, 31).slice(0, 7))}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {SEVEN.map((day) => (
          <Text key={day} size="label" tone="muted" className="flex-1 text-center uppercase">
            {spell(shiftDay(start, day), { weekday: 'short' })}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="min-h-11 flex-row">
          {week.map((day) =>
            day.startsWith(month) ? (
              <Touchable
                key={day}
                aria-label={joinDetails(spell(day, { dateStyle: 'full' }), describeMark?.(day))}
                aria-pressed={day === selected}
                onPress={() => onSelect(day)}
                className="flex-1 items-center py-0.5"
              >
                <View
                  className={`h-10 w-10 items-center justify-center rounded-full ${day === selected ? 'bg-filled' : day === today ? 'bg-field' : ''}`}
                >
                  <Text
                    tone={day === selected ? 'white' : day === today ? 'link' : 'ink'}
                    weight={day === today ? 'bold' : 'regular'}
                  >
                    {Number(day.slice(8))}
                  </Text>
                </View>
                {renderMark?.(day)}
              </Touchable>
            ) : (
              <View key={day} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

interface Props {
  label: string;
  /** A calendar date, `YYYY-MM-DD`, which no time zone shifts. */
  value: string | null;
  onChange(day: string | null): void;
  placeholder?: string;
  error?: string;
  hint?: string;
  /** The day whose month is shown while there is no value. */
  opensAt?: string | null;
  /** Quick choices, as days from today. */
  shortcuts?: Record<string, number>;
}

export function DateField({
  value,
  onChange,
  opensAt,
  placeholder = 'Choose a date',
  shortcuts = { Today: 0, Tomorrow: 1 },
  ...frame
}: Props) {
  const today = dayOf(useNow());
  const [month, setMonth] = useState<string | null>(null);
  function choose(day: string) {
    onChange(day);
    setMonth(null);
  }
  return (
    <>
      <PickerField
        {...frame}
        icon="event"
        value={value && formatDate(value)}
        placeholder={placeholder}
        onPress={() => setMonth((value ?? opensAt ?? today).slice(0, 7))}
        onClear={() => onChange(null)}
      />
      {month && (
        <Sheet title={frame.label} onClose={() => setMonth(null)}>
          <View className="flex-row flex-wrap gap-x-2">
            {Object.entries(shortcuts).map(([label, days]) => (
              <Chip key={label} label={label} onPress={() => choose(shiftDay(today, days))} />
            ))}
          </View>
          <MonthGrid month={month} onMonth={setMonth} selected={value} onSelect={choose} />
        </Sheet>
      )}
    </>
  );
}
