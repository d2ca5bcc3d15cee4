import type { TrackingFigures } from '@muster/contract';
import { ScrollView } from 'react-native';
import type { OpenTasks } from '@/components/tasks/wording';
import { Card, Text, Touchable, View } from '@/components/ui';
import { useWide } from '@/hooks/useWide';
import { localMoment } from '@/utils/dates';
import type { Within } from './outcomes';

const BAR_HEIGHT = 132;
const TIMINGS = [
  { timing: 'onTime', label: 'On time', ground: 'bg-accent' },
  { timing: 'late', label: 'Late', ground: 'bg-amber' },
] as const;

/** A short period is drawn by day. */
export function WeeklyChart({
  figures,
  within,
  onOpen,
}: {
  figures: TrackingFigures;
  within: Within;
  onOpen: OpenTasks;
}) {
  const isByDay = figures.days.length > 0;
  const bars = isByDay ? figures.days : figures.weeks;
  const wide = useWide();
  const scale = BAR_HEIGHT / Math.max(1, ...bars.map(({ onTime, late }) => onTime + late));
  return (
    <Card className="unbroken gap-1 pt-1">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text role="heading" aria-level={2} size="row" className="grow">
          {`Completed each ${isByDay ? 'day' : 'week'}`}
        </Text>
        <View className="flex-row gap-3">
          {TIMINGS.map(({ timing, label, ground }) => (
            <Touchable
              key={timing}
              onPress={() => onOpen(`Finished ${label.toLowerCase()}`, { status: 'done', ...within, timing })}
              className="min-h-11 min-w-11 flex-row items-center gap-1"
            >
              <View className={`h-2.5 w-2.5 ${ground}`} />
              <Text size="detail" tone="muted">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
      <ScrollView horizontal className="-mx-2" contentContainerStyle={{ flexGrow: 1 }}>
        {bars.map(({ day, from, onTime, late }, at) => {
          const date = localMoment(day).toLocaleDateString(undefined, { day: 'numeric', month: 'short' });
          return (
            <Touchable
              key={day}
              aria-label={`${isByDay ? date : `Week of ${date}`}: ${onTime} on time, ${late} late`}
              onPress={() =>
                onOpen(`Done ${isByDay ? 'on' : 'in the week of'} ${date}`, {
                  status: 'done',
                  finishedFrom: from,
                  finishedBefore: bars[at + 1]?.from ?? within.finishedBefore,
                })
              }
              className="min-w-10 flex-1 items-center gap-0.5 rounded-lg web:hover:bg-field"
            >
              <View className="w-2/3 items-center justify-end" style={{ minHeight: BAR_HEIGHT + 20 }}>
                <Text size="detail">{(onTime + late).toLocaleString()}</Text>
                <View className="min-h-0.5 w-full overflow-hidden rounded-t bg-track">
                  <View className="bg-amber" style={{ height: late * scale }} />
                  <View className="bg-accent" style={{ height: onTime * scale }} />
                </View>
              </View>
              <Text size={wide ? 'detail' : 'label'} weight="regular" tone="muted" className="text-center">
                {wide && bars.length <= 14 ? date : date.replace(' ', '\n')}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </Card>
  );
}
