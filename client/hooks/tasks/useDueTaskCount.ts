import { MY_TASKS } from '@/services/tasks/viewStore';
import { useToCheckCount } from './useToCheck';
import { useViewTasks } from './useViewTasks';

/** Overdue, due today, or to check. It loads the person's own list, which is then there to read offline. */
export function useDueTaskCount(): number {
  const { counts } = useViewTasks(MY_TASKS);
  return counts.overdue + counts.today + useToCheckCount();
}
