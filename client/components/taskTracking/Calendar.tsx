import { trackingRoutes } from '@muster/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Icon, MonthGrid, Text } from '@/components/ui';
import { useViewTasks } from '@/hooks/taskTracking/useViewTasks';
import { useAnswer } from '@/hooks/useAnswer';
import { useNow } from '@/hooks/useNow';
import { useWide } from '@/hooks/useWide';
import { useTaskView, zoned } from '@/services/taskTracking/viewStore';
import { dayOf, formatDay } from '@/utils/dates';
import { cappedCount } from '@/utils/text';
import { ActiveFilters } from './ActiveFilters';
import { OverviewScreen } from './OverviewScreen';
import { TaskRows } from './TaskRows';

function DayMark({ due = 0, overdue = 0 }) {
  const wide = useWide();
  return (
    <View className={`flex-row items-start gap-0.5 ${wide ? 'min-h-7' : 'min-h-3.5'}`}>
      {overdue > 0 && <Icon name="error" size={wide ? 16 : 12} colour="danger" />}
      {due > 0 && (
        <Text size={wide ? 'detail' : 'label'} weight="medium" tone={overdue > 0 ? 'danger' : 'link'}>
          {cappedCount(due)} due
        </Text>
      )}
    </View>
  );
}

export function Calendar() {
  const view = useTaskView();
  const [now, wide] = [useNow(), useWide()];
  const [day, setDay] = useState(dayOf(now));
  const month = day.slice(0, 7);
  const marks = useAnswer(
    trackingRoutes.month,
    { query: zoned({ ...view, month }) },
    { keep: true, alwaysFresh: true },
  ).data;
  const isInRange = day >= (view.dueFrom ?? day) && day <= (view.dueTo ?? day);
  const dayView = { ...view, dueFrom: day, dueTo: day };
  const list = useViewTasks(dayView);
  const markOf = (each: string) => marks?.find((mark) => mark.day === each);
  const header = (
    <View className={`gap-3 ${wide ? 'px-4' : 'px-2'}`}>
      <Card className="px-1 py-1">
        <MonthGrid
          month={month}
          onMonth={(next) => setDay(next === dayOf(now).slice(0, 7) ? dayOf(now) : `${next}-01`)}
          selected={day}
          onSelect={setDay}
          renderMark={(each) => <DayMark {...markOf(each)} />}
          describeMark={(each) => markOf(each) && `${markOf(each)?.due} due, ${markOf(each)?.overdue} overdue`}
        />
      </Card>
      <Text role="heading" aria-level={2} size="row" className={wide ? '' : 'px-2'}>
        {formatDay(day, now)}
      </Text>
    </View>
  );
  return (
    <OverviewScreen page="calendar" view={view}>
      {!wide && <ActiveFilters withSearch />}
      <View className={`flex-1 ${wide ? 'px-2' : ''}`}>
        <TaskRows
          view={dayView}
          // The month stays on show while a day's tasks load.
          list={{ ...list, tasks: isInRange ? list.tasks : [], query: { ...list.query, data: [] } }}
          header={header}
          plain
          empty={
            list.query.data
              ? { icon: 'event-available', title: 'Nothing is due on this day' }
              : list.query.error
                ? {
                    icon: 'cloud-off',
                    title: 'This day could not be loaded',
                    action: { label: 'Retry', onPress: list.query.refetch },
                  }
                : { icon: 'hourglass-empty', title: 'Loading…' }
          }
        />
      </View>
    </OverviewScreen>
  );
}
