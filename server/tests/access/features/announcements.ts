import { announcementRoutes } from '@muster/contract';
import { on } from '../world';

export const BY_ROLE = 'POST /announcements';
export const OPEN = 'GET /announcements/unread, POST /announcements/read, GET /announcements';

export async function privateCalls({ owner }) {
  const body = { title: 'Private', body: 'Private', audience: ['Board'], priority: 'normal' };
  return { 'GET /announcements/:id': on(await owner.call(announcementRoutes.create, { body })) };
}
