import { TaskList } from '@/components/taskTracking/TaskList';
import { SplitStack } from '@/components/shell/SplitStack';
import { useRoomForList } from '@/hooks/taskTracking/useRoomForList';

export const unstable_settings = { anchor: 'index' };

export default function TasksStack() {
  return <SplitStack list={useRoomForList() ? <TaskList /> : undefined} />;
}
