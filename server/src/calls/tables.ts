import type { Attendee, Call } from '@muster/contract';
import type { Flag } from '../platform';

export interface CallRow {
  id: string;
  conversationId: string;
  roomName: string;
  kind: Call['kind'];
  startedBy: string;
  state: Call['state'];
  startedAt: number;
  answeredAt: number | null;
  endedAt: number | null;
  version: number;
}

export interface AttendeeRow {
  callId: string;
  userId: string;
  status: Attendee['status'];
  rungBy: string;
  rungAt: number;
  joinedAt: number | null;
  /** The one device on which the person is in the call. */
  socketId: string | null;
  line: string | null;
  unansweredPings: number;
  muted: Flag;
  camera: Flag;
}

declare module '../platform/database/store' {
  interface Tables {
    calls: CallRow;
    callAttendees: AttendeeRow;
  }
}
