import type { Announcement } from '@muster/contract';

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
    announcementReadMarks: { userId: string; announcementId: string };
  }
}
