import type { Notification } from '@muster/contract';
import { isoTime } from '../platform';
import type { NotificationRow } from './tables';

type ShownRow = Omit<NotificationRow, 'userId' | 'containerId' | 'mailAt'>;

export const presentNotification = (row: ShownRow, userId: string | null): Notification => ({
  id: row.id,
  userId,
  kind: row.kind,
  targetType: row.targetType,
  targetId: row.targetId,
  title: row.title,
  body: row.body,
  link: row.link,
  read: row.read === 1,
  createdAt: isoTime(row.createdAt),
});
