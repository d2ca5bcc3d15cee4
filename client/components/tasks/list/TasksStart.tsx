import { Button, Placeholder, View } from '@/components/ui';
import { useViewInUrl } from '@/hooks/tasks/useViewInUrl';
import { openPath } from '@/hooks/useOpen';
import { useWide } from '@/hooks/useWide';
import { TaskList } from './TaskList';

/** The list on a phone. Where the list already stands beside it, the other ways to see the same tasks. */
export function TasksStart() {
  useViewInUrl();
  if (!useWide()) return <TaskList />;
  return (
    <View className="flex-1 items-center justify-center bg-base">
      <View>
        <Placeholder icon="check-circle-outline" title="Choose a task" message="Or see them all at a glance." />
      </View>
      <View className="flex-row flex-wrap justify-center gap-3 px-4">
        <Button variant="secondary" icon="view-kanban" label="Board" onPress={() => openPath('/tasks/board')} />
        <Button
          variant="secondary"
          icon="calendar-month"
          label="Calendar"
          onPress={() => openPath('/tasks/calendar')}
        />
        <Button variant="secondary" icon="bar-chart" label="Tracking" onPress={() => openPath('/tasks/tracking')} />
      </View>
    </View>
  );
}
