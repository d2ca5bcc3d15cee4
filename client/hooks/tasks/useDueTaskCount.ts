import { MY_TASKS } from '@/services/tasks/viewStore';
import { useViewTasks } from './useViewTasks';

/** Overdue or due today. It loads the person's own list, which is then there to read offline. */
export function useDueTaskCount(): number {
  const { counts } = useViewTasks(MY_TASKS);
  return counts.overdue + counts.today;
}
