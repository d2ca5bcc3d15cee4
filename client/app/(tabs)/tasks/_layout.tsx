import { TaskList } from '@/components/tasks/list/TaskList';
import { SplitStack } from '@/components/shell/SplitStack';
import { useRoomForList } from '@/hooks/tasks/useRoomForList';

export const unstable_settings = { anchor: 'index' };

export default function TasksStack() {
  return <SplitStack list={useRoomForList() ? <TaskList /> : undefined} />;
}
