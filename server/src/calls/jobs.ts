import { RING_MS, SECOND } from '@muster/contract';
import { hint, schedule, type Job, type Tx } from '../platform';
import { lockCalls } from './access';
import { attendeesOf } from './queries';
import { removeAttendees } from './actions/attendees';
import type { AttendeeRow } from './tables';

const PING_MS = 10 * SECOND;

export const ringOutJob: Job<string> = {
  kind: 'calls.ringOut',
  label: 'Ending a call that nobody answers',
  priority: 'urgent',
  async run(tx, callId) {
    await lockCalls(tx);
    const isRungOut = ({ status, rungAt }: AttendeeRow) => status === 'ringing' && rungAt + RING_MS <= tx.now();
    await removeAttendees(tx, (await attendeesOf(tx, callId)).filter(isRungOut), 'missed');
  },
};

export const scheduleRingOut = (tx: Tx, callId: string) =>
  schedule(tx, ringOutJob, { key: `${callId}:${tx.now()}`, runAt: tx.now() + RING_MS, payload: callId });

/** Pings are counted rather than timed, so that the server's own downtime drops nobody. Before media is set up, the wait is longer than a call rings. */
const isLost = ({ unansweredPings, line }: AttendeeRow) => unansweredPings >= (line ? 3 : 9);

export const pingJob: Job<string> = {
  kind: 'calls.ping',
  label: 'Checking who is still in a call',
  priority: 'urgent',
  async run(tx, callId) {
    await lockCalls(tx);
    const joined = (await attendeesOf(tx, callId)).filter(({ status }) => status === 'joined');
    if (joined.length === 0) return;
    await removeAttendees(tx, joined.filter(isLost), 'lost');
    const pinged = await tx.db
      .updateTable('callAttendees')
      .set((row) => ({ unansweredPings: row('unansweredPings', '+', 1) }))
      .where('callId', '=', callId)
      .where('status', '=', 'joined')
      .returning('socketId')
      .execute();
    const socketIds = pinged.map(({ socketId }) => socketId!);
    tx.signal(hint(socketIds, 'call:ping', { callId }));
    await schedulePing(tx, callId);
  },
};

export const schedulePing = (tx: Tx, callId: string) =>
  schedule(tx, pingJob, { key: callId, runAt: tx.now() + PING_MS, payload: callId });
