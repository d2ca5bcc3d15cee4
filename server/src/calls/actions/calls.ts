import { randomUUID } from 'node:crypto';
import { isOnCall, MAX_CALL_SIZE, personStream, type Call, type callCommands } from '@muster/contract';
import type { z } from 'zod';
import { accessGroup, activeMemberIds, requireOpenGroup } from '../../groups';
import { requireActivePeople } from '../../directory';
import { alreadySent, conflict, hint, invalid, isRetry, newId, type Tx, type UserActor } from '../../platform';
import { accessCall, accessJoinedCall, findAttendee, lockCalls } from '../access';
import { hangUpLine } from '../janus/cleanUp';
import { notifyMissed, publishOngoing } from './notify';
import { loadCall } from '../presenters';
import { attendeesOf, liveCallsIn, loadCallRow, findAttendees } from '../queries';
import { removeAttendees, upsertAttendees, updateCallState } from './attendees';
import { callCapacity, usesJanus } from '../settings';
import type { AttendeeRow, CallRow } from '../tables';
import { schedulePing, scheduleRingOut } from '../jobs';

const hasRoom = (tx: Tx, others: AttendeeRow[]) =>
  others.filter(({ status }) => status === 'joined').length < callCapacity(tx);

function requireRoom(tx: Tx, others: AttendeeRow[]) {
  if (hasRoom(tx, others)) return;
  const reason = usesJanus(tx) ? '' : ' until your administrator adds a media server';
  throw conflict(`This call is full. Calls hold up to ${callCapacity(tx)} people${reason}.`, 'callFull');
}

/** A person is in one call, on one device: joining takes them out of any other. */
async function join(tx: Tx, actor: UserActor, call: CallRow, socketId: string): Promise<void> {
  const others = (await attendeesOf(tx, call.id)).filter(({ userId }) => userId !== actor.id);
  requireRoom(tx, others);
  const [earlier] = await findAttendees(tx, [actor.id], ['joined']);
  if (earlier?.callId === call.id) {
    if (earlier.socketId === socketId) return;
    await hangUpLine(tx, call, earlier);
    tx.signal(hint([earlier.socketId!], 'call:end', await loadCall(tx, call.id)));
  } else if (earlier) {
    await removeAttendees(tx, [earlier], 'left');
  }
  const attendee = { callId: call.id, status: 'joined', rungBy: actor.id, joinedAt: tx.now(), socketId } as const;
  await upsertAttendees(tx, attendee, [actor.id]);
}

/** Someone who is in another call is not rung, and is told of it as a missed call. */
async function ring(tx: Tx, actor: UserActor, row: CallRow, userIds: string[]): Promise<Call> {
  const busy = (await findAttendees(tx, userIds, ['joined'])).map(({ userId }) => userId);
  const free = userIds.filter((id) => !busy.includes(id));
  const attendee = { callId: row.id, rungBy: actor.id };
  await upsertAttendees(tx, { ...attendee, status: 'ringing' }, free);
  await upsertAttendees(tx, { ...attendee, status: 'busy' }, busy);
  await notifyMissed(
    tx,
    row,
    busy.map((userId) => ({ ...attendee, userId })),
  );
  await scheduleRingOut(tx, row.id);
  const call = await updateCallState(tx, row.id);
  tx.signal(hint(free.map(personStream), 'call:ring', call));
  return call;
}

/** Any member may join a group's call. In a direct chat, the other person may by now be talking to someone else. */
async function findCallToJoin(tx: Tx, actor: UserActor, conversation: { id: string; kind: string }) {
  for (const call of await liveCallsIn(tx, conversation.id)) {
    const attendee = await findAttendee(tx, call.id, actor.id);
    if (conversation.kind === 'group' || (attendee && isOnCall(attendee))) return call;
  }
}

async function chooseWhomToRing(tx: Tx, actor: UserActor, conversationId: string, chosen?: string[]) {
  const members = new Set(await activeMemberIds(tx, conversationId));
  if (chosen?.some((id) => !members.has(id))) throw invalid('One of these people is not in this chat.', 'userIds');
  const userIds = [...new Set(chosen ?? members)].filter((id) => id !== actor.id);
  if (userIds.length === 0) throw invalid('There is nobody to call in this chat.');
  if (userIds.length >= MAX_CALL_SIZE) {
    throw invalid(`This group has more than ${MAX_CALL_SIZE} members. Choose whom to ring.`, 'userIds');
  }
  return userIds;
}

export async function createCall(
  tx: Tx,
  actor: UserActor,
  { id = newId(), conversationId, kind, userIds, joinOnly }: z.output<typeof callCommands.start.payload>,
  socketId: string,
): Promise<Call> {
  const conversation = await accessGroup(tx, actor, conversationId);
  await lockCalls(tx);
  const existing = await tx.db.selectFrom('calls').selectAll().where('id', '=', id).executeTakeFirst();
  if (existing && isRetry(actor, existing.startedBy)) {
    if (existing.conversationId !== conversationId || existing.kind !== kind) throw alreadySent();
    return loadCall(tx, (await accessCall(tx, actor, id)).callId);
  }

  const live = await findCallToJoin(tx, actor, conversation);
  if (live) {
    await join(tx, actor, live, socketId);
    if (!userIds) return updateCallState(tx, live.id);
    return invite(tx, actor, live.id, await chooseWhomToRing(tx, actor, conversationId, userIds));
  }
  if (joinOnly) throw conflict('This call has ended.', 'callOver');
  requireOpenGroup(conversation);
  const invitees = await chooseWhomToRing(tx, actor, conversationId, userIds);
  const call = await tx.db
    .insertInto('calls')
    .values({
      id,
      conversationId,
      kind,
      roomName: randomUUID(),
      startedBy: actor.id,
      state: 'ringing',
      startedAt: tx.now(),
      version: 0,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await join(tx, actor, call, socketId);
  await schedulePing(tx, id);
  if (conversation.kind === 'group') publishOngoing(tx, conversationId, { id, kind });
  return ring(tx, actor, call, invitees);
}

export async function acceptCall(tx: Tx, actor: UserActor, callId: string, socketId: string): Promise<Call> {
  const attendee = await accessCall(tx, actor, callId);
  if (!isOnCall(attendee)) throw conflict('This call is no longer ringing.', 'callOver');
  if (attendee.status === 'joined' && attendee.socketId !== socketId) {
    throw conflict('You answered this call on another device.', 'answeredElsewhere');
  }
  await join(tx, actor, await loadCallRow(tx, callId), socketId);
  return updateCallState(tx, callId);
}

/** Declining on one device does not hang up a call that another has answered. */
export async function hangUp(tx: Tx, actor: UserActor, callId: string, how: 'decline' | 'leave'): Promise<Call> {
  const attendee = await accessCall(tx, actor, callId);
  if (attendee.status === 'ringing') {
    // The app declines for someone who was refused by a full call, and the others should learn the real reason.
    await removeAttendees(tx, [attendee], hasRoom(tx, await attendeesOf(tx, callId)) ? 'declined' : 'noRoom');
  }
  if (attendee.status === 'joined' && how === 'leave') await removeAttendees(tx, [attendee], 'left');
  return loadCall(tx, callId);
}

async function invite(tx: Tx, actor: UserActor, callId: string, userIds: string[]): Promise<Call> {
  const present = (await attendeesOf(tx, callId)).filter(isOnCall);
  const invitees = [...new Set(userIds)].filter((id) => !present.some(({ userId }) => userId === id));
  if (present.length + invitees.length > MAX_CALL_SIZE) {
    throw conflict(`Calls hold up to ${MAX_CALL_SIZE} people, counting those being rung.`, 'callFull');
  }
  return ring(tx, actor, await loadCallRow(tx, callId), invitees);
}

/** Anyone whom the actor can find in the directory can be added, also from outside the chat. */
export async function addToCall(tx: Tx, actor: UserActor, callId: string, userIds: string[]): Promise<Call> {
  await accessJoinedCall(tx, actor, callId);
  await requireActivePeople(tx, userIds, 'userIds', actor);
  requireRoom(tx, await attendeesOf(tx, callId));
  return invite(tx, actor, callId, userIds);
}
