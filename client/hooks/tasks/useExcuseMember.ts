import { taskRoutes, type PersonRef, type Task } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { storeTask } from '@/services/tasks/taskCache';
import { toast } from '@/services/toast';

/** Excuses someone from an `everyone` task, or counts them again, and offers Undo. */
export function useExcuseMember({ id }: Task, person: PersonRef) {
  const save = async (excused: boolean) =>
    storeTask(await api(taskRoutes.excuse, { params: { id, userId: person.id }, body: { excused } }));
  return useAction(async (excused: boolean) => {
    await save(excused);
    toast.done(`${person.name} ${excused ? 'is excused' : 'counts again'}`, {
      label: 'Undo',
      onPress: () => void save(!excused).catch(toast.problem),
    });
  });
}
