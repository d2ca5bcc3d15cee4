import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

export async function hubs1(db: Db) {
  await createTable(db, 'hubs', {
    id: 'ctext not null',
    name: 'ctext not null',
    sortName: 'ctext not null',
    description: 'ctext not null',
    creatorId: 'ctext not null',
    followerCount: 'integer not null',
  });
  await createIndex(db, 'hubs', ['sortName', 'id']);
  const hubId = 'ctext not null references hubs (id)';
  await createTable(db, 'hubFollows', { userId: 'ctext not null', hubId }, ['userId', 'hubId']);
  await createTable(db, 'posts', {
    id: 'ctext not null',
    hubId,
    authorId: 'ctext not null',
    type: 'ctext not null',
    body: 'ctext not null',
    options: 'ctext',
    tally: 'ctext',
    closesAt: 'bigint',
    replyCount: 'integer not null',
    pinned: 'integer not null',
    removed: 'integer not null',
    createdAt: 'bigint not null',
  });
  await createIndex(db, 'posts', ['hubId', 'removed', 'pinned', 'createdAt', 'id']);
  const postId = 'ctext not null references posts (id)';
  await createTable(db, 'postReplies', {
    id: 'ctext not null',
    postId,
    authorId: 'ctext not null',
    body: 'ctext not null',
    createdAt: 'bigint not null',
  });
  await createIndex(db, 'postReplies', ['postId', 'createdAt', 'id']);
  await createTable(db, 'votes', { postId, userId: 'ctext not null', optionIndex: 'integer not null' }, [
    'postId',
    'userId',
  ]);
}
