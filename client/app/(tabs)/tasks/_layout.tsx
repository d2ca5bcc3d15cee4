import { TaskList } from '@/components/taskTracking/TaskList';
import { SplitStack } from '@/components/shell/SplitStack';

export const unstable_settings = { anchor: 'index' };

export default function TasksStack() {
  return <SplitStack list={<TaskList />} />;
}
