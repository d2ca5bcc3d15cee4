import type { Attendee, Call } from '@muster/contract';
import { createIndex, createTable, type Flag, type Migrations } from '../platform';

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

export const migrations: Migrations = {
  async 'calls/1'(db) {
    const user = 'ctext not null references users (id)';
    await createTable(db, 'calls', {
      id: 'ctext not null',
      conversationId: 'ctext not null references conversations (id)',
      roomName: 'ctext not null',
      kind: 'ctext not null',
      startedBy: user,
      state: 'ctext not null',
      startedAt: 'bigint not null',
      answeredAt: 'bigint',
      endedAt: 'bigint',
      version: 'integer not null',
    });
    await createIndex(db, 'calls', ['conversationId', 'endedAt']);
    await createTable(
      db,
      'callAttendees',
      {
        callId: 'ctext not null references calls (id)',
        userId: user,
        status: 'ctext not null',
        rungBy: user,
        rungAt: 'bigint not null',
        joinedAt: 'bigint',
        socketId: 'ctext',
        line: 'ctext',
        unansweredPings: 'integer not null',
        muted: 'integer not null',
        camera: 'integer not null',
      },
      ['callId', 'userId'],
    );
    await createIndex(db, 'callAttendees', ['userId', 'status']);
  },
};
