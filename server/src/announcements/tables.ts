import type { Announcement } from '@muster/contract';
import { createIndex, createTable, type Migrations } from '../platform';

export interface AnnouncementRow {
  id: string;
  authorId: string;
  title: string;
  body: string;
  /** A JSON list of departments. */
  audience: string;
  priority: Announcement['priority'];
  publishedAt: number;
}

declare module '../platform/database/store' {
  interface Tables {
    announcements: AnnouncementRow;
    /** Who may read it: the followers of its audiences' streams, and of its author's. */
    announcementReaders: { announcementId: string; stream: string };
  }
}

export const migrations: Migrations = {
  async 'announcements/1'(db) {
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
  },
};
