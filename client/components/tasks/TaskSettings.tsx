import { trackingRoutes, type RouteAnswer } from '@muster/contract';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button, Card, Chip, Loaded, PickerField, SectionLabel, Sheet, SwitchRow, Text, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiQuery } from '@/hooks/useApiQuery';
import { api } from '@/services/api';
import { storeAnswer } from '@/services/offline/cache';
import { withTimeZone } from '@/services/tasks/viewStore';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { deviceTimeZone, formatClock, localMoment } from '@/utils/dates';

type Preferences = RouteAnswer<typeof trackingRoutes.preferences>;

const USUAL_TIME = '08:00';
const HALF_HOURS = Array.from(
  { length: 48 },
  (_, at) => `${String(Math.floor(at / 2)).padStart(2, '0')}:${at % 2 ? '30' : '00'}`,
);
const spell = (time: string) => formatClock(localMoment('2000-01-01', time).getTime());
const store = (preferences: Preferences) => storeAnswer(trackingRoutes.preferences, {}, preferences);

function DailySummary({ summary }: Preferences) {
  const [isChoosing, setChoosing] = useState(false);
  const save = useAction(async (time: string | null) => {
    setChoosing(false);
    store(await api(trackingRoutes.setSummary, { body: { summary: time === null ? null : withTimeZone({ time }) } }));
  });
  return (
    <>
      <SwitchRow
        label="Daily summary"
        detail="One notification with what is due and overdue"
        checked={!!summary}
        onChange={(on) => save.run(on ? USUAL_TIME : null)}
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
              <Chip key={time} label={spell(time)} selected={time === summary?.time} onPress={() => save.run(time)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

function CalendarFeed({ feedUrl }: Preferences) {
  const change = useAction(async (on: boolean) => {
    const question = {
      title: 'Revoke this address?',
      message: 'Calendars that use it will stop updating.',
      action: 'Revoke',
      destructive: true,
    };
    if (on || (await askToConfirm(question)))
      store(await api(on ? trackingRoutes.createFeed : trackingRoutes.revokeFeed, {}));
  });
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
  const preferences = useApiQuery(trackingRoutes.preferences, {}, { alwaysFresh: true });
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
