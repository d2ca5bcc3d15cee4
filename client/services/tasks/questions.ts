import { isUnfinished, type Task } from '@muster/contract';
import { askToConfirm } from '@/stores/prompts';

export const SERIES_SCOPES = { task: 'This task only', series: 'This and future ones' };

/** Asks before tasks that somebody has worked on go to someone else. */
export async function confirmReassigning(tasks: Task[]): Promise<boolean> {
  const isStarted = (task: Task) =>
    task.status !== 'open' || !!task.progress?.done || task.checklist.some(({ done }) => done);
  const started = tasks.filter(isStarted);
  if (started.length === 0) return true;
  const reopens = started.some(({ status }) => !isUnfinished(status)) && 'A finished task opens again.';
  return askToConfirm({
    title: `Reassign ${started.length === 1 ? 'a task that has' : `${started.length.toLocaleString()} tasks that have`} been worked on?`,
    message: ['What people have done stays on record.', reopens].filter(Boolean).join(' '),
    action: 'Reassign',
  });
}
