import { postTaskMessage } from '../../chat';
import type { Tx } from '../../platform';
import type { TaskRow } from '../tables';

/** The card reads the task when it is drawn, so the message holds nothing that an edit would outdate. */
export async function showInChat(tx: Tx, senderId: string, task: TaskRow, topicId?: string): Promise<void> {
  if (!task.assigneeGroupId) return;
  await postTaskMessage(tx, senderId, {
    taskId: task.id,
    conversationId: task.assigneeGroupId,
    topicId,
    body: task.seriesId ? 'A repeating task for the group' : 'Made a task for the group',
  });
}
