import { conflict, notFound, type UserActor, type Scope } from '../platform';
import type { AttendeeRow } from './tables';

/** One lock for all calls, since joining one leaves another and ringing depends on every call that a person is in. */
export const lockCalls = (scope: Scope) => scope.lock('calls');

export const findAttendee = ({ db }: Scope, callId: string, userId: string) =>
  db
    .selectFrom('callAttendees')
    .selectAll()
    .where('callId', '=', callId)
    .where('userId', '=', userId)
    .executeTakeFirst();

/** Only those who were rung or joined see a call. In a transaction, it stays as loaded until commit. */
export async function accessCall(scope: Scope, actor: UserActor, callId: string): Promise<AttendeeRow> {
  await lockCalls(scope);
  const attendee = await findAttendee(scope, callId, actor.id);
  if (!attendee || attendee.status === 'removed') throw notFound('call');
  return attendee;
}

export const notInCall = () => conflict('You are no longer in this call.', 'notInCall');

/** With `socketId`, the person must be in the call on that very device. */
export async function accessJoinedCall(scope: Scope, actor: UserActor, callId: string, socketId?: string) {
  const attendee = await accessCall(scope, actor, callId);
  if (attendee.status !== 'joined' || (socketId && attendee.socketId !== socketId)) throw notInCall();
  return attendee;
}
