import { WAITS_FOR_ANSWER } from '@muster/contract';
import { useShallow } from 'zustand/react/shallow';
import { useOutbox, type OutboxEntry } from '@/services/offline/outbox';
import { taskOutbox } from '@/services/tasks/changes';
import type { TaskChange } from '@/services/tasks/taskChange';

type Entry = OutboxEntry<TaskChange>;

export const useFailedEntries = (taskId?: string) =>
  useOutbox(
    useShallow(({ entries }) =>
      taskOutbox.among(entries).filter(({ problem, payload }) => problem && (!taskId || payload.taskId === taskId)),
    ),
  );

/** Changes to a task that could not be created are retried or discarded with it. Comments are listed separately. */
export const goesWith = ({ payload: change }: Entry, { payload: other }: Entry) =>
  other.type === 'create' && other.taskId === change.taskId && change.type !== 'create' && change.type !== 'comment';

export function useUnsaved(taskId?: string): Entry[] {
  const entries = useFailedEntries(taskId);
  return entries.filter(
    (entry) => entry.problem!.code !== WAITS_FOR_ANSWER && !entries.some((other) => goesWith(entry, other)),
  );
}
