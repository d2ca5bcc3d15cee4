import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

export async function announcements1(db: Db) {
  await createTable(db, 'announcements', {
    id: 'ctext not null',
    authorId: 'ctext not null references users (id)',
    title: 'ctext not null',
    body: 'ctext not null',
    audience: 'ctext not null',
    priority: 'ctext not null',
    publishedAt: 'bigint not null',
  });
  await createIndex(db, 'announcements', ['publishedAt', 'id']);
  await createTable(
    db,
    'announcementReaders',
    { announcementId: 'ctext not null references announcements (id)', stream: 'ctext not null' },
    ['announcementId', 'stream'],
  );
}
