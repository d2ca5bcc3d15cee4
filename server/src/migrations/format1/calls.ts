import { createIndex, createTable } from '../../platform/database/migrations';
import type { Db } from '../../platform/database/store';

export async function calls1(db: Db) {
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
}
