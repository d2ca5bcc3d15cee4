import { createIndex, createTable } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';

const text = 'ctext not null';
const integer = 'integer not null';
const time = 'bigint not null';

const COUNTS = [
  ...['total', 'done', 'late', 'unfinished', 'couldNot', 'missed', 'waiting', 'outOfRange'],
  ...['attention', 'attentionIfOverdue', 'departed'],
];

export async function publications2(db: Db) {
  await createTable(db, 'publications', {
    id: text,
    createdBy: text,
    authorId: text,
    editorId: text,
    title: text,
    sortTitle: text,
    description: text,
    priority: text,
    checklist: text,
    attachments: text,
    checkedBy: 'ctext',
    reminderMinutes: 'integer',
    repeat: 'ctext',
    audience: text,
    groupMode: text,
    dueDate: 'ctext',
    dueTime: 'ctext',
    timeZone: text,
    publishAt: time,
    scheduleFrom: time,
    summarisedSlot: 'ctext',
    withdrawnAt: 'bigint',
    endedAt: 'bigint',
    revision: integer,
    version: integer,
    fieldVersions: text,
    createdAt: time,
    updatedAt: time,
  });
  await createIndex(db, 'publications', ['createdAt', 'id']);
  await createIndex(db, 'publications', ['authorId']);
  await createIndex(db, 'publications', ['groupMode'], { where: '"endedAt" is null' });

  await createTable(db, 'publicationOwners', { publicationId: text, userId: text }, ['publicationId', 'userId']);
  await createIndex(db, 'publicationOwners', ['userId']);

  const copyKey = { publicationId: text, slot: text, placeId: text, taskId: text };
  await createTable(
    db,
    'publicationCopies',
    {
      ...copyKey,
      hasGroup: integer,
      isPrivate: integer,
      isPending: integer,
      revision: integer,
      dueAt: time,
      reopenedAt: 'bigint',
      changedAt: time,
      ...Object.fromEntries(COUNTS.map((column) => [column, `${integer} default 0`])),
    },
    Object.keys(copyKey),
  );
  await createIndex(db, 'publicationCopies', ['taskId'], { unique: true });
  await createIndex(db, 'publicationCopies', ['placeId', 'publicationId', 'isPrivate', 'slot']);
  await createIndex(db, 'publicationCopies', ['publicationId', 'changedAt']);
  await createIndex(db, 'publicationCopies', ['publicationId', 'isPending'], { where: '"isPending" = 1' });

  const recipient = { publicationId: text, userId: text, slot: text, taskId: text };
  await createTable(db, 'publicationRecipients', recipient, Object.keys(recipient));
}
