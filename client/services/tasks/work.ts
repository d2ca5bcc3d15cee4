import { personShownIn, workIn, type Task, type TaskView, type Work } from '@muster/contract';

/** Whether this copy of a task shows somebody else's part, as in a view of that person. */
export const showsOtherPart = ({ part }: Task, viewerId: string) => !!part && part.userId !== viewerId;

export const taskPath = (task: Task, viewerId: string) =>
  showsOtherPart(task, viewerId)
    ? (`/tasks/${task.id}?userId=${task.part!.userId}` as const)
    : (`/tasks/${task.id}` as const);

/** What a task's page is about: a person's part of an `everyone` task, and otherwise the task. */
export const workOf = (task: Task, viewerId: string): Work =>
  ((task.groupMode === 'everyone' || showsOtherPart(task, viewerId)) && task.part) || task;

export const opensLater = ({ opensAt }: Task, now: number) => !!opensAt && Date.parse(opensAt) > now;

/** What a change of status made in this view applies to. Undefined means that the row shows work which it would not change. */
export function statusScopeIn(view: TaskView, task: Task, viewerId: string): 'mine' | 'task' | undefined {
  const personId = personShownIn(view, viewerId);
  if (task.groupMode !== 'everyone') return task.can.changeStatus && workIn(view, task) === task ? 'mine' : undefined;
  if (personId) return personId === viewerId && task.can.changeStatus ? 'mine' : undefined;
  return task.can.close ? 'task' : undefined;
}

/** Whether a row's circle finishes or reopens the work that the row shows. */
export const canToggleIn = (view: TaskView, task: Task, viewerId: string) =>
  statusScopeIn(view, task, viewerId) === 'mine' && workIn(view, task).status !== 'cancelled';

/** Whether the creator has ended an `everyone` task before all had done it. */
export const isClosedEarly = ({ status, cause, progress }: Task) =>
  progress !== null &&
  (status === 'cancelled' ? cause !== 'couldNot' : status === 'done' && progress.done < progress.total);

/** Whether the viewer can start, finish or reopen the work that a task's page shows. */
export const canWorkOn = (task: Task) => task.can.changeStatus && !isClosedEarly(task);
