import { callCommands, callRoutes } from '@muster/contract';
import { accessGroup } from '../groups';
import { onCommand, onRoute } from '../platform';
import { accessCall, accessJoinedCall } from './access';
import { acceptCall, addToCall, hangUp, createCall } from './actions/calls';
import { connectMedia, relaySignal, setDevices } from './actions/media';
import { loadCall, loadOngoingCalls } from './presenters';
import { findAttendees } from './queries';
import { updateAttendee } from './actions/attendees';
import { iceServersFor } from './settings';

export const routes = [
  onRoute(callRoutes.ongoing, async ({ ctx, actor, params }) => {
    const { id } = await accessGroup(ctx, actor, params.id);
    return (await loadOngoingCalls(ctx, actor, [id]))[0] ?? { id, call: null };
  }),
  onRoute(callRoutes.get, async ({ ctx, actor, params }) =>
    loadCall(ctx, (await accessCall(ctx, actor, params.id)).callId),
  ),
];

export const commands = [
  onCommand(callCommands.start, ({ ctx, actor, payload, socketId }) =>
    ctx.write((tx) => createCall(tx, actor, payload, socketId)),
  ),
  onCommand(callCommands.accept, ({ ctx, actor, payload, socketId }) =>
    ctx.write((tx) => acceptCall(tx, actor, payload.callId, socketId)),
  ),
  onCommand(callCommands.decline, ({ ctx, actor, payload }) =>
    ctx.write((tx) => hangUp(tx, actor, payload.callId, 'decline')),
  ),
  onCommand(callCommands.leave, ({ ctx, actor, payload }) =>
    ctx.write((tx) => hangUp(tx, actor, payload.callId, 'leave')),
  ),
  onCommand(callCommands.invite, ({ ctx, actor, payload }) =>
    ctx.write((tx) => addToCall(tx, actor, payload.callId, payload.userIds)),
  ),
  onCommand(callCommands.connect, ({ ctx, actor, payload, socketId }) => connectMedia(ctx, actor, payload, socketId)),
  onCommand(callCommands.signal, ({ ctx, actor, payload, socketId }) => relaySignal(ctx, actor, payload, socketId)),
  onCommand(callCommands.setDevices, ({ ctx, actor, payload, socketId }) =>
    ctx.write((tx) => setDevices(tx, actor, payload, socketId)),
  ),
  onCommand(callCommands.alive, async ({ ctx, actor, payload: { callId }, socketId }) => {
    const attendee = await accessJoinedCall(ctx, actor, callId, socketId);
    await ctx.write((tx) => updateAttendee(tx, attendee, { unansweredPings: 0 }));
    return { call: await loadCall(ctx, callId), iceServers: iceServersFor(ctx, actor.id) };
  }),
  onCommand(callCommands.ringing, async ({ ctx, actor }) =>
    Promise.all((await findAttendees(ctx, [actor.id], ['ringing'])).map(({ callId }) => loadCall(ctx, callId))),
  ),
];
