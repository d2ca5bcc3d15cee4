import { createIndex, createTable, type Migrations } from '../platform';

export interface TaskPreferencesRow {
  userId: string;
  /** The JSON of a `DailySummary`. */
  summary: string | null;
  /** The feed's token, hashed to look it up and sealed to show it again. */
  feedHash: string | null;
  feedSealed: string | null;
}

declare module '../platform/database/store' {
  interface Tables {
    /** A task's words, once for its creator, its assignee and its group, so that a search reads only the viewer's. */
    taskWords: { ownerId: string; taskId: string; words: string };
    taskNudges: { taskId: string; sentAt: number };
    /** People who had created unfinished tasks while disabled, so that admins need not look through every leaver. */
    taskLeavers: { userId: string };
    taskPreferences: TaskPreferencesRow;
  }
}

const text = 'ctext not null';
const FINISHED = '"completedAt" is not null';

export const migrations: Migrations = {
  async 'taskTracking/1'(db) {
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
  },
};
