import type { DueDay } from '@muster/contract';
import { useMemo, useState } from 'react';
import { TaskRows } from '@/components/tasks/list/TaskRows';
import { Card, Icon, MonthGrid, Text, View } from '@/components/ui';
import { useDueDays } from '@/hooks/tasks/useDueDays';
import { useViewTasks } from '@/hooks/tasks/useViewTasks';
import { useNow } from '@/hooks/useNow';
import { useWide } from '@/hooks/useWide';
import { useTaskView } from '@/services/tasks/viewStore';
import { dayOf, formatDay } from '@/utils/dates';
import { cappedCount } from '@/utils/text';
import { OverviewScreen } from './OverviewScreen';

function DayCount({ due = 0, overdue = 0 }: Partial<DueDay>) {
  return (
    <View className="min-h-3.5 flex-row items-start gap-0.5">
      {overdue > 0 && <Icon name="error" size={12} color="danger" />}
      {due > 0 && (
        <Text size="label" tone={overdue > 0 ? 'danger' : 'link'}>
          {cappedCount(due)} due
        </Text>
      )}
    </View>
  );
}

function DayTitles({ due = 0, overdue = 0, titles = [] }: Partial<DueDay>) {
  const shown = titles.slice(0, due > titles.length ? -1 : undefined);
  return (
    <View className="min-h-11 w-full gap-0.5 px-0.5">
      {shown.map((title, at) => (
        <View key={at} className="flex-row items-center gap-1 rounded bg-base px-1.5 py-0.5">
          {at < overdue && <Icon name="error" size={12} color="danger" />}
          <Text size="label" tone={at < overdue ? 'danger' : 'ink'} numberOfLines={1} className="flex-1">
            {title}
          </Text>
        </View>
      ))}
      {due > shown.length && (
        <Text size="label" tone={overdue > shown.length ? 'danger' : 'link'} className="px-1.5 py-0.5">
          {(due - shown.length).toLocaleString()} more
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
  const marks = useDueDays(view, month);
  const isInRange = day >= (view.dueFrom ?? day) && day <= (view.dueTo ?? day);
  const list = useViewTasks(useMemo(() => ({ ...view, dueFrom: day, dueTo: day }), [view, day]));
  const markOf = (each: string) => marks?.find((mark) => mark.day === each);
  const DayMark = wide ? DayTitles : DayCount;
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
      <View className={`flex-1 ${wide ? 'px-2' : ''}`}>
        <TaskRows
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
