import type { Attendee } from '@muster/contract';
import { inBatches, type Scope } from '../platform';

export const loadCallRow = ({ db }: Scope, id: string) =>
  db.selectFrom('calls').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const attendeesOf = ({ db }: Scope, callId: string) =>
  db.selectFrom('callAttendees').selectAll().where('callId', '=', callId).orderBy('rungAt').orderBy('userId').execute();

/** These people's attendee rows in live calls. */
export const findAttendees = (
  { db }: Scope,
  userIds: string[],
  statuses: Attendee['status'][] = ['ringing', 'joined'],
) =>
  inBatches(userIds, (ids) =>
    db.selectFrom('callAttendees').selectAll().where('userId', 'in', ids).where('status', 'in', statuses).execute(),
  );

export const liveCallsIn = ({ db }: Scope, conversationId: string) =>
  db
    .selectFrom('calls')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('endedAt', 'is', null)
    .execute();
