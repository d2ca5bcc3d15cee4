import type { NotificationKind, NotificationSwitch } from '@muster/contract';
import type { Flag } from '../platform';

export interface NotificationRow {
  id: string;
  /** A person, or the stream of an audience whose people share this row. */
  userId: string;
  kind: NotificationKind;
  targetType: string;
  targetId: string;
  /** The group or other container through which the person sees the target. */
  containerId: string | null;
  title: string;
  body: string;
  link: string;
  read: Flag;
  createdAt: number;
  /** When to e-mail it if it is still unread. Null once that is settled. */
  mailAt: number | null;
}

declare module '../platform/database/store' {
  interface Tables {
    notifications: NotificationRow;
    /** A person has a row here once they have read a shared notification, or been e-mailed about it. */
    audienceMarks: { userId: string; notificationId: string; read: Flag };
    silencedKinds: { userId: string; kind: NotificationSwitch };
    deviceTokens: { sessionId: string; userId: string; token: string; platform: string };
  }
}
