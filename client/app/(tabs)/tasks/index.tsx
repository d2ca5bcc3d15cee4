import { TaskList } from '@/components/tasks/TaskList';
import { ListOrPrompt } from '@/components/shell/SplitStack';

export default function TasksStart() {
  return <ListOrPrompt list={<TaskList />} icon="check-circle-outline" prompt="Choose a task" />;
}
