import { randomUUID } from 'node:crypto';
import { CALL_MOVED, type callCommands, type CallLink } from '@muster/contract';
import type { z } from 'zod';
import { conflict, flag, hint, type UserActor, type Context, type Tx } from '../../platform';
import { accessJoinedCall, findAttendee, notInCall } from '../access';
import { hangUpLine } from '../janus/cleanUp';
import { joinRoom, findParticipant } from '../janus/participants';
import { loadCallRow } from '../queries';
import { updateCallState, updateAttendee } from './attendees';
import { iceServersFor, usesJanus } from '../settings';
import { sendNow } from '../sendNow';

type Payload<Name extends keyof typeof callCommands> = z.output<(typeof callCommands)[Name]['payload']>;

/** Whoever connects last makes the offers, so two offers never cross. */
export async function connectMedia(
  ctx: Context,
  actor: UserActor,
  { callId, joinedAt, muted, camera }: Payload<'connect'>,
  socketId: string,
) {
  const line = randomUUID();
  const call = await ctx.write(async (tx) => {
    const attendee = await accessJoinedCall(tx, actor, callId);
    if (joinedAt && Date.parse(joinedAt) !== attendee.joinedAt) throw conflict(CALL_MOVED, 'callMoved');
    await hangUpLine(tx, await loadCallRow(tx, callId), attendee);
    await updateAttendee(tx, attendee, {
      socketId,
      line,
      unansweredPings: 0,
      muted: flag(muted),
      camera: flag(camera),
    });
    return updateCallState(tx, callId);
  });
  const connection = { call, line, iceServers: iceServersFor(ctx, actor.id) };
  if (!usesJanus(ctx)) {
    const links = call.attendees.flatMap<CallLink>((other) =>
      other.line && other.line !== line ? { line: other.line, flow: 'sendrecv', peerId: other.person.id } : [],
    );
    return { ...connection, links };
  }
  const participant = await joinRoom(ctx, { callId, roomName: call.roomName, userId: actor.id, line, socketId });
  // If they were removed from the call while joining, the kick came too early to find them in the room.
  if ((await findAttendee(ctx, callId, actor.id))?.line !== line) {
    participant.close();
    throw notInCall();
  }
  return { ...connection, links: [{ line, flow: 'sendonly', peerId: null } as const] };
}

/** A signal for a line that has since been replaced is dropped. */
export async function relaySignal(
  ctx: Context,
  actor: UserActor,
  { callId, link, ...negotiation }: Payload<'signal'>,
  socketId: string,
) {
  const { line } = await accessJoinedCall(ctx, actor, callId, socketId);
  if (!line) throw notInCall();
  if (usesJanus(ctx)) return link.line === line ? findParticipant(line)?.negotiate(link.flow, negotiation) : undefined;
  const peer = link.peerId && (await findAttendee(ctx, callId, link.peerId));
  if (!peer || peer.line !== link.line) return;
  const backLink = { line, flow: 'sendrecv', peerId: actor.id } as const;
  sendNow(ctx, hint([peer.socketId!], 'call:signal', { callId, link: backLink, ...negotiation }));
}

export async function setDevices(
  tx: Tx,
  actor: UserActor,
  { callId, muted, camera }: Payload<'setDevices'>,
  socketId: string,
) {
  const attendee = await accessJoinedCall(tx, actor, callId, socketId);
  await updateAttendee(tx, attendee, { muted: flag(muted), camera: flag(camera) });
  await updateCallState(tx, callId);
}
