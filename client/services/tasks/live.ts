import { notificationRoutes, taskRoutes, type Task } from '@muster/contract';
import { cachedChat } from '@/services/chat/chatCache';
import { keyOf, queryClient } from '@/services/offline/cache';
import { useOutbox } from '@/services/offline/outbox';
import { onServerEvent } from '@/services/realtime/events';
import { useConnection } from '@/stores/connection';
import { taskOutbox } from './changes';
import { dropOutdatedClash } from './clashes';
import { alignAlarmsSoon } from './deviceReminders';
import { cachedTask, onTaskStored, storeTask } from './taskCache';

export { onTaskStored, registerTaskFinder, storeTask } from './taskCache';

const TURN_MS_PER_MEMBER = 2;

// A group's members all hear of a change at once, so they take turns to ask for their counts and reminders.
onServerEvent('task:update', (task) => {
  const groupId = ('removed' in task ? cachedTask(task.id) : task)?.assigneeGroupId;
  const members = (groupId && cachedChat(groupId)?.memberCount) || 0;
  storeTask(task, Math.random() * members * TURN_MS_PER_MEMBER);
});

onServerEvent('conversation:update', (chat) => {
  if (!('removed' in chat)) return;
  for (const [, task] of queryClient.getQueriesData<Task>({ queryKey: keyOf(taskRoutes.get) })) {
    if (task?.assigneeGroupId === chat.id) storeTask({ id: task.id, removed: true });
  }
  alignAlarmsSoon();
});

useOutbox.subscribe(({ entries }) => dropOutdatedClash(entries));

onTaskStored((_, turnMs) => alignAlarmsSoon(turnMs));
useConnection.subscribe(({ state }) => state === 'online' && alignAlarmsSoon());
useOutbox.subscribe(({ entries }) => taskOutbox.among(entries).length > 0 && alignAlarmsSoon());
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'updated' && query.queryKey[0] === notificationRoutes.switches.path) alignAlarmsSoon();
});
