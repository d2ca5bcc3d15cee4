import { postTaskMessage } from '../../chat';
import type { Tx } from '../../platform';
import type { Caller } from '../access';
import type { TaskRow } from '../tables';

/** The card reads the task when it is drawn, so the message holds nothing that an edit would outdate. */
export async function showInChat(tx: Tx, actor: Caller, task: TaskRow, topicId?: string): Promise<void> {
  if (!task.assigneeGroupId || actor.kind === 'token') return;
  await postTaskMessage(tx, actor.id, {
    taskId: task.id,
    conversationId: task.assigneeGroupId,
    topicId,
    body: task.seriesId ? 'A repeating task for the group' : 'Made a task for the group',
  });
}
