import { missingSteps, viewerStatus, type Task, type TaskStatus } from '@muster/contract';
import { create } from 'zustand';
import { openPath } from '@/hooks/useOpen';
import { useOutbox } from '@/services/offline/outbox';
import { queueChange, queueStatus, waitingChanges } from '@/services/tasks/changes';
import { applyChanges } from '@/services/tasks/pending';
import { saveTypedAnswer } from '@/services/tasks/typedAnswers';
import { opensLater } from '@/services/tasks/work';
import { toast } from '@/services/toast';
import { askToConfirm } from '@/stores/prompts';
import { useSession } from '@/stores/session';
import { formatMoment } from '@/utils/dates';
import { countOf } from '@/utils/text';

type Scope = 'mine' | 'task';

/** The task whose missing steps are marked, because someone tried to finish it. `tries` scrolls to them again. */
export const useMissingStepsPrompt = create<{ taskId?: string; tries: number }>(() => ({ tries: 0 }));

function withWaitingAnswers(task: Task): Task {
  const answers = waitingChanges(useOutbox.getState().entries)
    .get(task.id)
    ?.filter(({ type }) => type === 'tick');
  return applyChanges(task, answers ?? [], useSession.getState().user!)!;
}

/** Saves what is being typed, leads to any required step that is missing, and asks about the optional ones. */
async function mayFinish(task: Task, showTask: () => void): Promise<boolean> {
  if (opensLater(task, Date.now())) {
    toast.problem(`“${task.title}” opens ${formatMoment(task.opensAt!, Date.now())}.`);
    return false;
  }
  const unreadable = withWaitingAnswers(task).checklist.filter((step) => !saveTypedAnswer(task, step));
  const answered = withWaitingAnswers(task);
  if (unreadable.length > 0 || missingSteps(answered).length > 0) {
    useMissingStepsPrompt.setState(({ tries }) => ({ taskId: task.id, tries: tries + 1 }));
    showTask();
    return false;
  }
  const skipped = answered.checklist.filter(({ done }) => !done);
  if (skipped.length === 0) return true;
  const message = skipped.length === 1 ? `“${skipped[0]!.text}” is not done.` : `${skipped.length} steps are not done.`;
  return askToConfirm({ title: 'Finish anyway?', message, action: 'Finish anyway' });
}

function mayClose({ progress }: Task): Promise<boolean> {
  const left = progress && countOf(progress.total - progress.done, 'person has', 'people have');
  const message = `${left ?? 'Some people have'} not done it, and will no longer have it to do.`;
  return askToConfirm({ title: 'Close this task for everyone?', message, action: 'Close for everyone' });
}

/** Every way of finishing goes through this. It works offline, and resolves to the change's id if it was made. */
export async function changeStatus(
  task: Task,
  status: TaskStatus,
  scope: Scope = 'mine',
  showTask = () => openPath(`/tasks/${task.id}`),
): Promise<string | undefined> {
  const isAllowed = status !== 'done' || (await (scope === 'task' ? mayClose(task) : mayFinish(task, showTask)));
  return isAllowed ? queueStatus(task, status, scope) : undefined;
}

/** For a list or the board, where the task may leave the screen. */
export async function changeStatusWithUndo(
  task: Task,
  status: TaskStatus,
  scope: Scope = 'mine',
  showTask?: () => void,
): Promise<boolean> {
  const before = scope === 'task' ? task.status : viewerStatus(task);
  const undoes = await changeStatus(task, status, scope, showTask);
  if (!undoes) return false;
  const undo = () => queueChange(task, { type: 'status', status: before, scope, undoes, baseVersion: task.version });
  const verb = { open: 'Reopened', inProgress: 'Started', done: 'Finished', cancelled: 'Cancelled' }[status];
  toast.done(`${verb}: ${task.title}`, { label: 'Undo', onPress: undo });
  return true;
}

export const toggleDone = (task: Task, showTask?: () => void) =>
  changeStatusWithUndo(task, viewerStatus(task) === 'done' ? 'open' : 'done', 'mine', showTask);
