import { taskRoutes, type Task } from '@muster/contract';
import { useMe } from '@/hooks/useMe';
import { api } from '@/services/api';
import { editItems, refetch, storeAnswer } from '@/services/offline/cache';
import { storeTask } from '@/services/tasks/taskCache';
import { showsOtherPart, workOf } from '@/services/tasks/work';

/** Accepts the work that a copy of a task shows, or sends it back. */
export function useReviewWork() {
  const viewerId = useMe().id;
  return async function review(task: Task, decision: 'accepted' | 'sentBack', reason?: string): Promise<void> {
    const params = { id: task.id };
    const work = workOf(task, viewerId);
    const userId = work === task ? undefined : task.part!.userId;
    const body = { decision, reason, userId, finishedAt: work.completedAt ?? undefined };
    try {
      const reviewed = await api(taskRoutes.review, { params, body });
      if (showsOtherPart(reviewed, viewerId))
        storeAnswer(taskRoutes.part, { params: { ...params, userId: reviewed.part!.userId } }, reviewed);
      else storeTask(reviewed);
      editItems(taskRoutes.toCheck, {}, (items) =>
        items.filter((item) => item.task.id !== task.id || (userId && item.person.id !== userId)),
      );
    } finally {
      // After a refusal too: somebody else may have checked it, or it has been done again.
      for (const route of [taskRoutes.get, taskRoutes.part, taskRoutes.timeline]) void refetch(route, { params });
      for (const route of [taskRoutes.toCheck, taskRoutes.toCheckCount]) void refetch(route);
    }
  };
}
