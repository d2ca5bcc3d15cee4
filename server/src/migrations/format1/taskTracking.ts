import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

const text = 'ctext not null';
const FINISHED = '"completedAt" is not null';

export async function taskTracking1(db: Db) {
  await createTable(db, 'taskWords', { ownerId: text, taskId: text, words: text }, ['ownerId', 'taskId', 'words']);
  await createTable(db, 'taskNudges', { taskId: text, sentAt: 'bigint not null' }, ['taskId']);
  await createTable(db, 'taskLeavers', { userId: text }, ['userId']);
  await createTable(
    db,
    'taskPreferences',
    { userId: text, summary: 'ctext', feedHash: 'ctext unique', feedSealed: 'ctext' },
    ['userId'],
  );
  // The columns after the id let the figures be counted without reading a task.
  for (const owner of ['creatorId', 'assigneeGroupId']) {
    await createIndex(db, 'tasks', [owner, 'shelf', 'completedAt', 'id', 'dueAt', 'assigneeUserId', 'groupMode'], {
      name: `tasks_finished_${owner}`,
      where: `"${owner}" is not null and ${FINISHED}`,
    });
    await createIndex(db, 'tasks', [owner, 'groupMode'], { where: `"groupMode" = 'everyone'` });
  }
  await createIndex(db, 'taskParts', ['holderId', 'shelf', 'completedAt', 'taskId', 'dueAt'], { where: FINISHED });
}
