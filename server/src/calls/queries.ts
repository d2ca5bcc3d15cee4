import type { Attendee, Call } from '@muster/contract';
import { loadPersonRefs } from '../directory';
import { inBatches, isoTime, optionalIsoTime, type Scope } from '../platform';

export const loadCallRow = ({ db }: Scope, id: string) =>
  db.selectFrom('calls').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export const attendeesOf = ({ db }: Scope, callId: string) =>
  db.selectFrom('callAttendees').selectAll().where('callId', '=', callId).orderBy('rungAt').orderBy('userId').execute();

/** These people's places in calls that are going on. */
export const placesOf = ({ db }: Scope, userIds: string[], statuses: Attendee['status'][] = ['ringing', 'joined']) =>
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

export async function loadCall(scope: Scope, id: string): Promise<Call> {
  const call = await scope.db
    .selectFrom('calls')
    .innerJoin('conversations', 'conversations.id', 'calls.conversationId')
    .selectAll('calls')
    .select('conversations.name as groupName')
    .where('calls.id', '=', id)
    .executeTakeFirstOrThrow();
  const attendees = await attendeesOf(scope, id);
  const refOf = await loadPersonRefs(
    scope,
    attendees.map(({ userId }) => userId),
  );
  return {
    ...call,
    startedAt: isoTime(call.startedAt),
    answeredAt: optionalIsoTime(call.answeredAt),
    endedAt: optionalIsoTime(call.endedAt),
    participants: attendees
      .filter(({ status, joinedAt }) => (call.endedAt === null ? status === 'joined' : joinedAt !== null))
      .map(({ userId }) => userId),
    attendees: attendees.map(({ userId, status, joinedAt, muted, camera, line }) => ({
      person: refOf(userId),
      status,
      joinedAt: optionalIsoTime(joinedAt),
      muted: Boolean(muted),
      camera: Boolean(camera),
      line,
    })),
  };
}
