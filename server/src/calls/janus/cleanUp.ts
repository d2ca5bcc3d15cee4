import { schedule, type Job, type Tx } from '../../platform';
import { usesJanus } from '../settings';
import type { AttendeeRow, CallRow } from '../tables';
import { openSession } from './gateway';
import { janusId, NO_SUCH_FEED, NO_SUCH_ROOM, tolerate } from './protocol';

type CleanUp = { request: 'destroy'; room: number } | { request: 'kick'; room: number; id: number };

/** Any process can run it: Janus notifies the process that holds the participant's session. */
export const cleanUpJob: Job<CleanUp> = {
  kind: 'calls.janusCleanUp',
  label: 'Closing a call on the media server',
  async perform(ctx, request) {
    if (!usesJanus(ctx)) return;
    const session = await openSession(ctx);
    try {
      await (await session.attach()).ask(request).catch(tolerate(NO_SUCH_ROOM, NO_SUCH_FEED));
    } finally {
      session.close();
    }
  },
};

export async function hangUpLine(tx: Tx, { roomName }: CallRow, { line }: AttendeeRow): Promise<void> {
  if (!line || !usesJanus(tx)) return;
  await schedule(tx, cleanUpJob, {
    key: line,
    payload: { request: 'kick', room: janusId(roomName), id: janusId(line) },
  });
}

export async function closeRoom(tx: Tx, { roomName }: CallRow): Promise<void> {
  if (!usesJanus(tx)) return;
  await schedule(tx, cleanUpJob, { key: roomName, payload: { request: 'destroy', room: janusId(roomName) } });
}
