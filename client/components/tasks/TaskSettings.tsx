import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button, Card, Chip, Loaded, PickerField, SectionLabel, Sheet, SwitchRow, Text, View } from '@/components/ui';
import { useSetCalendarFeed, useSetDailySummary, useTaskPreferences } from '@/hooks/tasks/useTaskPreferences';
import type { TaskPreferences } from '@/hooks/tasks/useTaskPreferences';
import { useAction } from '@/hooks/useAction';
import { toast } from '@/services/toast';
import { deviceTimeZone, formatClock, localMoment } from '@/utils/dates';

const USUAL_TIME = '08:00';
const HALF_HOURS = Array.from(
  { length: 48 },
  (_, at) => `${String(Math.floor(at / 2)).padStart(2, '0')}:${at % 2 ? '30' : '00'}`,
);
const spell = (time: string) => formatClock(localMoment('2000-01-01', time).getTime());

function DailySummary({ summary }: TaskPreferences) {
  const [isChoosing, setChoosing] = useState(false);
  const setSummary = useSetDailySummary();
  function save(time: string | null) {
    setChoosing(false);
    setSummary.run(time);
  }
  return (
    <>
      <SwitchRow
        label="Daily summary"
        detail="One notification with what is due and overdue"
        checked={!!summary}
        onChange={(on) => save(on ? USUAL_TIME : null)}
      />
      {summary && (
        <PickerField
          label="Summary time"
          icon="schedule"
          placeholder="Choose a time"
          value={spell(summary.time)}
          hint={
            summary.timeZone === deviceTimeZone()
              ? undefined
              : `In ${summary.timeZone}. Choose a time again to follow this device.`
          }
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <Sheet title="Summary time" onClose={() => setChoosing(false)}>
          <View className="flex-row flex-wrap gap-x-2">
            {HALF_HOURS.map((time) => (
              <Chip key={time} label={spell(time)} selected={time === summary?.time} onPress={() => save(time)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

function CalendarFeed({ feedUrl }: TaskPreferences) {
  const change = useSetCalendarFeed();
  const copy = useAction((url: string) => setStringAsync(url).then(() => toast.done('Address copied')));
  return (
    <>
      <SwitchRow
        label="Calendar feed"
        detail="Show your due tasks in another calendar"
        checked={!!feedUrl}
        onChange={change.run}
      />
      {!!feedUrl && (
        <View className="gap-2">
          <Text selectable size="detail" className="web:break-all">
            {feedUrl}
          </Text>
          <Text size="detail" tone="muted">
            Subscribe to this address in your calendar. Anyone who has it can read the titles of your tasks.
          </Text>
          <Button
            variant="secondary"
            icon="content-copy"
            label="Copy address"
            className="self-start"
            onPress={() => copy.run(feedUrl)}
          />
        </View>
      )}
    </>
  );
}

export function TaskSettings() {
  const preferences = useTaskPreferences();
  return (
    <>
      <SectionLabel>Tasks</SectionLabel>
      <Loaded query={preferences}>
        {(data) => (
          <Card>
            <DailySummary {...data} />
            <CalendarFeed {...data} />
          </Card>
        )}
      </Loaded>
    </>
  );
}
