import { isOnCall, personStream, type Attendee, type Call } from '@muster/contract';
import { hint, schedule, type Tx } from '../../platform';
import { closeRoom, hangUpLine } from '../janus/cleanUp';
import { notifyMissed, postMissedCallJob, publishOngoing } from './notify';
import { loadCall } from '../presenters';
import { attendeesOf, loadCallRow } from '../queries';
import type { AttendeeRow, CallRow } from '../tables';

export const updateAttendee = ({ db }: Tx, { callId, userId }: AttendeeRow, changes: Partial<AttendeeRow>) =>
  db.updateTable('callAttendees').set(changes).where('callId', '=', callId).where('userId', '=', userId).execute();

/** Adds people to a call, replacing any earlier row of theirs in it. */
export async function upsertAttendees(
  tx: Tx,
  attendee: Pick<AttendeeRow, 'callId' | 'status' | 'rungBy'> & Partial<AttendeeRow>,
  userIds: string[],
) {
  if (userIds.length === 0) return;
  const columns = { rungAt: tx.now(), line: null, unansweredPings: 0, muted: 0, camera: 0, ...attendee } as const;
  await tx.db
    .insertInto('callAttendees')
    .values(userIds.map((userId) => ({ ...columns, userId })))
    .onConflict((stored) => stored.columns(['callId', 'userId']).doUpdateSet(columns))
    .execute();
}

async function disconnect(tx: Tx, call: CallRow, attendees: AttendeeRow[], status: Attendee['status']) {
  for (const attendee of attendees) {
    await updateAttendee(tx, attendee, { status, socketId: null, line: null });
    await hangUpLine(tx, call, attendee);
  }
  if (status === 'missed') await notifyMissed(tx, call, attendees);
}

/** A call that nobody answered is missed, unless everyone rung declined it. */
function finalState(call: CallRow, attendees: AttendeeRow[]): Call['state'] {
  const declinedByAll = attendees.every(({ userId, status }) => userId === call.startedBy || status === 'declined');
  return call.answeredAt !== null || declinedByAll ? 'ended' : 'missed';
}

/**
 * Call after every change: derives the call's state from its attendees, and sends it to them.
 * `goneIds` are the people whom the change removed.
 */
export async function updateCallState(tx: Tx, callId: string, goneIds: string[] = []): Promise<Call> {
  const row = await loadCallRow(tx, callId);
  const attendees = await attendeesOf(tx, callId);
  const joined = attendees.filter(({ status }) => status === 'joined');
  const ringing = attendees.filter(({ status }) => status === 'ringing');
  const isOver = joined.length === 0 || joined.length + ringing.length === 1;
  let changes: Partial<CallRow> = {};
  if (isOver) {
    await disconnect(tx, row, joined, 'left');
    await disconnect(tx, row, ringing, 'missed');
    await closeRoom(tx, row);
    await schedule(tx, postMissedCallJob, { key: callId, runAt: tx.now(), payload: callId });
    changes = { state: finalState(row, attendees), endedAt: tx.now() };
  } else if (joined.length > 1 && row.state === 'ringing') {
    changes = { state: 'active', answeredAt: tx.now() };
  }
  await tx.db
    .updateTable('calls')
    .set({ ...changes, version: row.version + 1 })
    .where('id', '=', callId)
    .execute();

  const call = await loadCall(tx, callId);
  if (isOver && row.endedAt === null && call.groupName !== null) publishOngoing(tx, row.conversationId, null);
  const streams = attendees.filter(isOnCall).map(({ userId }) => personStream(userId));
  tx.signal(hint(streams, isOver ? 'call:end' : 'call:update', call));
  tx.signal(hint(goneIds.map(personStream), 'call:end', call));
  return call;
}

/** Takes people out of the calls that they are in or being rung for. */
export async function removeAttendees(tx: Tx, attendees: AttendeeRow[], status: Attendee['status']): Promise<void> {
  for (const callId of new Set(attendees.map((attendee) => attendee.callId))) {
    const gone = attendees.filter((attendee) => attendee.callId === callId);
    await disconnect(tx, await loadCallRow(tx, callId), gone, status);
    await updateCallState(
      tx,
      callId,
      gone.map(({ userId }) => userId),
    );
  }
}
