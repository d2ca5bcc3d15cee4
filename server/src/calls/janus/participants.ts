import { MAX_CALL_SIZE, type CallLink, type CallSignal, type Negotiation } from '@muster/contract';
import { hint, invalid, ApiError, type Context } from '../../platform';
import { sendNow } from '../sendNow';
import { openSession } from './gateway';
import { janusId, NO_SUCH_FEED, ROOM_EXISTS, tolerate, type RoomEvent } from './protocol';
import { Stage } from './stage';

const ROOM_SETTINGS = {
  is_private: true,
  // Muster counts the people. A reconnecting one is in the room twice for a moment.
  publishers: 2 * MAX_CALL_SIZE,
  // Ties a subscription to its publisher, so that a kick ends both.
  require_pvtid: true,
  bitrate: 400_000,
  audiolevel_event: true,
  // Speech is a mean level above -50 dBov for 15 packets of 20 ms.
  audio_active_packets: 15,
  audio_level_average: 50,
};

interface JoinRequest {
  callId: string;
  roomName: string;
  userId: string;
  line: string;
  socketId: string;
}

interface Participant {
  negotiate(flow: CallLink['flow'], negotiation: Negotiation): Promise<void>;
  close(): void;
}

/** By line. Only the process that holds the person's socket needs their participant: a new socket gets a new line. */
const participants = new Map<string, Participant>();
export const findParticipant = (line: string) => participants.get(line);

const sourcesOf = (streams: RoomEvent['streams'] = []) =>
  Object.fromEntries(
    streams.flatMap(({ mid, active, feed_display }) => (active && feed_display ? [[mid, feed_display]] : [])),
  );

/** Joins the call's room for one person, with a handle that publishes their media and one that follows the stage. */
export async function joinRoom(
  ctx: Context,
  { callId, roomName, userId, line, socketId }: JoinRequest,
): Promise<Participant> {
  const room = janusId(roomName);
  const stage = new Stage();
  let session: Awaited<ReturnType<typeof openSession>> | undefined;
  let privateId: number | undefined;
  let received: number[] | undefined;
  let restaging = Promise.resolve();

  function close() {
    session?.close();
    if (participants.delete(line)) sendNow(ctx, hint([socketId], 'call:reconnect', { line }));
  }

  const send = (flow: CallLink['flow'], signal: Omit<CallSignal, 'link'>) =>
    sendNow(ctx, hint([socketId], 'call:signal', { callId, link: { line, flow, peerId: null }, ...signal }));

  try {
    session = await openSession(ctx, close);
    const [publisher, subscriber] = await Promise.all([session.attach(), session.attach()]);

    async function restage() {
      const chosen = stage.chosen();
      const asStreams = (feeds: number[]) => (feeds.length > 0 ? feeds.map((feed) => ({ feed })) : undefined);
      const subscribe = asStreams(chosen.filter((feed) => !received?.includes(feed)));
      // Janus itself drops the feeds of those who have left.
      const unsubscribe = asStreams(received?.filter((feed) => stage.has(feed) && !chosen.includes(feed)) ?? []);
      if (!subscribe && !unsubscribe) return;
      await subscriber.ask(
        received
          ? { request: 'update', subscribe, unsubscribe }
          : { request: 'join', ptype: 'subscriber', room, private_id: privateId, streams: subscribe },
      );
      received = chosen;
    }

    publisher.listen((event, description) => {
      if (event.leaving === 'ok' || event.videoroom === 'destroyed') return close();
      if (description) send('sendonly', { description });
      privateId ??= event.private_id;
      for (const { id, talking } of event.publishers?.filter(({ display }) => display !== userId) ?? []) {
        stage.add(id);
        if (talking) stage.setSpeaking(id, true);
      }
      const gone = event.leaving ?? event.kicked ?? event.unpublished;
      if (typeof gone === 'number') stage.remove(gone);
      if (event.videoroom.endsWith('talking')) stage.setSpeaking(event.id!, event.videoroom === 'talking');
      restaging = restaging
        .then(restage)
        // Janus is about to report that the feed has gone, which triggers another try.
        .catch(tolerate(NO_SUCH_FEED))
        .catch((err) => {
          if (participants.has(line)) ctx.log.warn({ err }, 'Janus did not change a subscription');
          close();
        });
    });
    subscriber.listen(({ streams }, description) => {
      if (description) send('recvonly', { description, sources: sourcesOf(streams) });
    });

    await publisher.ask({ request: 'create', room, ...ROOM_SETTINGS }).catch(tolerate(ROOM_EXISTS));
    const participant: Participant = {
      close,
      async negotiate(flow, { description, candidate }) {
        const [handle, request] = flow === 'sendonly' ? [publisher, 'configure'] : [subscriber, 'start'];
        try {
          if (description) await handle.ask({ request }, description);
          if (candidate) await handle.addCandidate(candidate);
        } catch (err) {
          ctx.log.warn({ err }, 'Janus did not accept a negotiation');
          throw invalid('The media server did not accept this connection.');
        }
      },
    };
    // The first offer to the subscriber may be answered before the join is.
    participants.set(line, participant);
    await publisher.ask({ request: 'join', ptype: 'publisher', room, id: janusId(line), display: userId });
    return participant;
  } catch (err) {
    ctx.log.error({ err }, 'cannot join a room in Janus');
    close();
    throw new ApiError(503, 'mediaServer', 'The media server is not answering. Try again, or tell your administrator.');
  }
}
