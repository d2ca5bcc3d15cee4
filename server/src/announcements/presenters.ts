import type { Announcement } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { isoTime, type Scope } from '../platform';
import type { AnnouncementRow } from './tables';

export async function presentAnnouncements(scope: Scope, rows: AnnouncementRow[]): Promise<Announcement[]> {
  const person = await loadPersonRefs(
    scope,
    rows.map((row) => row.authorId),
  );
  return rows.map((row) => ({
    ...row,
    author: person(row.authorId),
    audience: JSON.parse(row.audience),
    publishedAt: isoTime(row.publishedAt),
  }));
}

export const presentAnnouncement = async (scope: Scope, row: AnnouncementRow) =>
  (await presentAnnouncements(scope, [row]))[0]!;
