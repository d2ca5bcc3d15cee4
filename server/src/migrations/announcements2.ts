import { createTable } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';

export async function announcements2(db: Db) {
  const columns = { userId: 'ctext not null', announcementId: 'ctext not null' };
  await createTable(db, 'announcementReadMarks', columns, ['userId', 'announcementId']);
}
