import { publishingPage } from '@/components/publishing/lazyPage';
import { TaskList } from '@/components/tasks/list/TaskList';
import { SplitStack } from '@/components/shell/SplitStack';
import { useRoomForList } from '@/hooks/tasks/useRoomForList';
import { usePath } from '@/stores/path';

export const unstable_settings = { anchor: 'index' };

const PublishedList = publishingPage('PublishedList');

export default function TasksStack() {
  const showsPublished = usePath(({ path }) => path.startsWith('/tasks/published'));
  const list = showsPublished ? <PublishedList /> : <TaskList />;
  return <SplitStack list={useRoomForList() ? list : undefined} listWidth={showsPublished ? 320 : undefined} />;
}
