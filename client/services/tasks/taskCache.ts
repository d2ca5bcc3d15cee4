import { taskRoutes, type Removed, type Task } from '@muster/contract';
import { forget, keyOf, queryClient, refetch, storeAnswer } from '@/services/offline/cache';

/** `turnMs` is how long to put off any request that the change calls for. */
type Listener = (task: Task | Removed, turnMs: number) => void;

const listeners = new Set<Listener>();
const finders = new Set<(id: string) => Task | undefined>();

/** Hears of every task that arrives, by event or as the answer to a change. */
export const onTaskStored = (listener: Listener) => void listeners.add(listener);

/** Lets a task be opened offline from a list that holds it. */
export const registerTaskFinder = (find: (id: string) => Task | undefined) => void finders.add(find);

const ownCopy = (id: string) => queryClient.getQueryData<Task>(keyOf(taskRoutes.get, { params: { id } }));

/** The newest copy on this device. */
export function cachedTask(id: string, own = ownCopy(id)): Task | undefined {
  const copies = [own, ...[...finders].map((find) => find(id))].filter((task) => task !== undefined);
  return copies.sort((one, other) => other.version - one.version)[0];
}

export function storeTask(task: Task | Removed, turnMs = 0): void {
  const input = { params: { id: task.id } };
  if ('removed' in task) {
    forget(taskRoutes.get, input);
    forget(taskRoutes.timeline, input);
  } else {
    const known = ownCopy(task.id);
    if (known && known.version > task.version) return;
    storeAnswer(taskRoutes.get, input, task);
    if (known?.version !== task.version) void refetch(taskRoutes.timeline, input);
  }
  listeners.forEach((listener) => listener(task, turnMs));
}
