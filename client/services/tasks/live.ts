import { notificationRoutes, taskRoutes, type Task } from '@muster/contract';
import { keyOf, queryClient } from '@/services/offline/cache';
import { useOutbox } from '@/services/offline/outbox';
import { onServerEvent } from '@/services/realtime/events';
import { useConnection } from '@/stores/connection';
import { taskOutbox } from './changes';
import { dropOutdatedClash } from './clashes';
import { alignAlarmsSoon } from './deviceReminders';
import { onTaskStored, storeTask } from './taskCache';

export { onTaskStored, registerTaskFinder, storeTask } from './taskCache';

onServerEvent('task:update', storeTask);

onServerEvent('conversation:update', (chat) => {
  if (!('removed' in chat)) return;
  for (const [, task] of queryClient.getQueriesData<Task>({ queryKey: keyOf(taskRoutes.get) })) {
    if (task?.assigneeGroupId === chat.id) storeTask({ id: task.id, removed: true });
  }
  alignAlarmsSoon();
});

useOutbox.subscribe(({ entries }) => dropOutdatedClash(entries));

onTaskStored(alignAlarmsSoon);
useConnection.subscribe(({ state }) => state === 'online' && alignAlarmsSoon());
useOutbox.subscribe(({ entries }) => taskOutbox.among(entries).length > 0 && alignAlarmsSoon());
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'updated' && query.queryKey[0] === notificationRoutes.switches.path) alignAlarmsSoon();
});
