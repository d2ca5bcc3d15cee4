import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

const text = 'ctext not null';
const integer = 'integer not null';
const time = 'bigint not null';

export async function tasks1(db: Db) {
  await createTable(db, 'tasks', {
    id: text,
    title: text,
    sortTitle: text,
    description: text,
    creatorId: text,
    assigneeUserId: 'ctext',
    assigneeGroupId: 'ctext',
    groupMode: 'ctext',
    dueAt: time,
    dueDate: 'ctext',
    timeZone: text,
    priority: text,
    status: text,
    shelf: text,
    completedAt: 'bigint',
    completedBy: 'ctext',
    partsDone: integer,
    partsTotal: integer,
    checklist: text,
    attachments: text,
    repeat: 'ctext',
    seriesId: 'ctext',
    reminderMinutes: 'integer',
    remindAt: 'bigint',
    hasSnoozes: integer,
    source: 'ctext',
    commentCount: integer,
    version: integer,
    stamps: text,
    createdAt: time,
    updatedAt: time,
  });
  // The columns after the id let lists be counted and sorted from the index alone.
  const sorted = ['status', 'priority', 'createdAt', 'sortTitle'];
  const listed = ['shelf', 'dueAt', 'id', 'dueDate', 'assigneeUserId', 'groupMode', ...sorted];
  await createIndex(db, 'tasks', ['creatorId', ...listed, 'assigneeGroupId'], { name: 'tasks_byCreator' });
  await createIndex(db, 'tasks', ['assigneeGroupId', ...listed], {
    name: 'tasks_byGroup',
    where: '"assigneeGroupId" is not null',
  });
  await createTable(
    db,
    'taskParts',
    {
      taskId: text,
      holderId: text,
      groupId: 'ctext',
      standing: text,
      status: text,
      shelf: text,
      dueAt: time,
      dueDate: 'ctext',
      completedAt: 'bigint',
      sortTitle: 'ctext',
      priority: 'ctext',
      createdAt: 'bigint',
      ticks: text,
      stamps: text,
    },
    ['taskId', 'holderId'],
  );
  await createIndex(db, 'taskParts', ['holderId', 'shelf', 'dueAt', 'taskId', 'dueDate', ...sorted], {
    name: 'taskParts_byHolder',
  });
  await createTable(db, 'taskEntries', {
    id: text,
    taskId: text,
    version: integer,
    actorId: 'ctext',
    kind: text,
    body: text,
    mentions: text,
    changes: text,
    createdAt: time,
  });
  await createIndex(db, 'taskEntries', ['taskId', 'version']);
  await createTable(db, 'taskSeries', {
    id: text,
    pattern: text,
    stoppedBy: 'ctext',
    latestTaskId: text,
    latestSlot: time,
  });
  await createTable(db, 'taskSnoozes', { taskId: text, userId: text, until: time }, ['taskId', 'userId']);
  await createIndex(db, 'taskSnoozes', ['userId', 'until']);
  await createTable(db, 'taskTemplates', {
    id: text,
    ownerId: text,
    audienceId: 'ctext',
    title: text,
    description: text,
    priority: text,
    checklist: text,
  });
  await createIndex(db, 'taskTemplates', ['audienceId', 'title', 'id']);
}
