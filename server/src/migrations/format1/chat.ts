import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

export async function chat1(db: Db) {
  const user = 'ctext not null references users (id)';
  const conversationId = 'ctext not null references conversations (id)';
  await createTable(db, 'conversations', {
    id: 'ctext not null',
    kind: 'ctext not null',
    name: 'ctext',
    pair: 'ctext unique',
    createdBy: user,
    createdAt: 'bigint not null',
    archived: 'integer not null',
    memberCount: 'integer not null',
    lastMessageId: 'ctext',
    activeAt: 'bigint not null',
  });
  await createTable(
    db,
    'memberships',
    {
      conversationId,
      userId: user,
      role: 'ctext not null',
      joinedAt: 'bigint not null',
      muted: 'integer not null default 0',
    },
    ['userId', 'conversationId'],
  );
  await createIndex(db, 'memberships', ['conversationId', 'joinedAt', 'userId']);
  await createTable(db, 'topics', {
    id: 'ctext not null',
    conversationId,
    name: 'ctext not null',
    archived: 'integer not null',
    createdAt: 'bigint not null',
  });
  await createIndex(db, 'topics', ['conversationId']);
  await createTable(
    db,
    'readMarks',
    { userId: 'ctext not null', topicId: 'ctext not null', seq: 'bigint not null', readAt: 'bigint not null' },
    ['userId', 'topicId'],
  );
  await createTable(db, 'messages', {
    id: 'ctext not null',
    conversationId: 'ctext not null',
    topicId: 'ctext not null',
    seq: 'bigint not null',
    senderId: 'ctext not null',
    body: 'ctext not null',
    attachments: 'ctext not null',
    mentions: 'ctext not null',
    replyToId: 'ctext',
    taskId: 'ctext',
    clientId: 'ctext not null',
    createdAt: 'bigint not null',
    editedAt: 'bigint',
    deleted: 'integer not null',
  });
  await createIndex(db, 'messages', ['topicId', 'seq'], { unique: true });
  await createIndex(db, 'messages', ['conversationId', 'senderId', 'clientId'], { unique: true });
}
