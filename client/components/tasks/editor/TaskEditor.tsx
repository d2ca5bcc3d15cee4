import { useLocalSearchParams } from 'expo-router';
import { Loaded, PageHeader, Screen, Spinner } from '@/components/ui';
import { useNewTaskStart, type NewTaskParams } from '@/hooks/tasks/useNewTaskStart';
import { useTask } from '@/hooks/tasks/useTask';
import { draftOf } from '@/services/tasks/draft';
import { TaskForm } from './TaskForm';

export function NewTask() {
  const params = useLocalSearchParams<NewTaskParams>();
  const source = Object.values(params).join() || undefined;
  const { isLoading, ...start } = useNewTaskStart(params);
  return (
    <Screen header={<PageHeader title="New task" back="/tasks" besideList />}>
      {isLoading ? <Spinner /> : <TaskForm key={source} {...start} source={source} isPrefilled={!!params.draft} />}
    </Screen>
  );
}

export function EditTask() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen header={<PageHeader title="Edit task" back={`/tasks/${id}`} />}>
      <Loaded query={useTask(id)}>{(task) => <TaskForm key={task.id} start={draftOf(task)} task={task} />}</Loaded>
    </Screen>
  );
}
