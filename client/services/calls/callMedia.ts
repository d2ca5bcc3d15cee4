import { callCommands, type Call, type CallLink, type CallSignal, type IceServers } from '@muster/contract';
import { ApiError } from '@/services/http/errors';
import { sendCommand } from '@/services/realtime/socket';
import { useCallStore, type RemoteMedia } from '@/stores/call';
import { device } from './device';
import { openLink, type PeerLink } from './peerLink';
import { CONNECTION_LOST } from './wording';

const RETRY_MS = 2000;
/** Longer than the server keeps a silent person in a call. */
const GIVE_UP_MS = 60_000;

interface Place {
  callId: string;
  joinedAt?: string | null;
}

interface Listeners {
  onCall(call: Call): void;
  onFailure(problem: unknown): void;
}

export type CallMedia = ReturnType<typeof createCallMedia>;

/** Keeps open the links that the server names for one call, whether they lead to people or to a media server. */
export function createCallMedia(
  { callId, joinedAt }: Place,
  microphone: MediaStreamTrack,
  { onCall, onFailure }: Listeners,
) {
  const links = new Map<string, PeerLink>();
  let line: string | undefined;
  let iceServers: IceServers = [];
  /** Set while connecting: offers can overtake the answer that brings the ICE servers. */
  let early: CallSignal[] | undefined;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let giveUpTimer: ReturnType<typeof setTimeout> | undefined;

  const keyOf = (link: CallLink) => `${link.line} ${link.flow}`;
  const devices = ({ muted, camera } = useCallStore.getState()) => ({ callId, muted, camera: camera !== null });

  function showIncoming() {
    const remote: Record<string, RemoteMedia> = {};
    const voices: MediaStreamTrack[] = [];
    for (const peerLink of links.values()) {
      for (const { personId, track } of peerLink.incoming()) {
        const media = (remote[personId] ??= { isConnected: peerLink.isConnected() });
        if (track.kind === 'video') media.video = track;
        else voices.push(track);
      }
    }
    device.play(voices);
    useCallStore.setState({ remote });
  }

  function open(link: CallLink, isOfferer: boolean) {
    const peerLink = openLink(link, isOfferer, {
      ownTracks: () => ({ audio: microphone, video: useCallStore.getState().camera }),
      iceServers: () => iceServers,
      // A lost description leaves the link waiting for ever, whereas a lost candidate shows as its failure.
      send: (negotiation) =>
        void sendCommand(callCommands.signal, { callId, link, ...negotiation }).catch(
          () => negotiation.description && links.get(keyOf(link)) === peerLink && reconnectSoon(),
        ),
      onChange: showIncoming,
      onBroken: reconnectSoon,
    });
    links.set(keyOf(link), peerLink);
    return peerLink;
  }

  function closeLinks(isOver: (link: CallLink) => boolean) {
    for (const [key, peerLink] of links) {
      if (!isOver(peerLink.link)) continue;
      peerLink.close();
      links.delete(key);
    }
    showIncoming();
  }

  function receive(signal: CallSignal) {
    if (early) return void early.push(signal);
    const isInvitation = signal.description?.type === 'offer' && (signal.link.peerId || signal.link.line === line);
    (links.get(keyOf(signal.link)) ?? (isInvitation ? open(signal.link, false) : undefined))?.receive(signal);
  }

  function reconnectSoon() {
    if (isStopped) return;
    useCallStore.setState({ isReconnecting: true });
    giveUpTimer ??= setTimeout(() => onFailure(CONNECTION_LOST), GIVE_UP_MS);
    retryTimer ??= setTimeout(connect, RETRY_MS);
  }

  function clearTimers() {
    clearTimeout(retryTimer);
    clearTimeout(giveUpTimer);
    retryTimer = giveUpTimer = undefined;
  }

  /** Takes a new line and builds every link anew. The old ones carry on until the server has answered. */
  async function connect() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    if (early || isStopped) return;
    const waiting: CallSignal[] = (early = []);
    const answer = await sendCommand(callCommands.connect, { ...devices(), joinedAt }).catch(
      (error: ApiError) => error,
    );
    early = undefined;
    if (isStopped) return;
    if (answer instanceof ApiError) {
      return answer.isTemporary || (line && answer.code === 'mediaServer') ? reconnectSoon() : onFailure(answer);
    }
    clearTimers();
    ({ line, iceServers } = answer);
    closeLinks(() => true);
    useCallStore.setState({ isReconnecting: false });
    onCall(answer.call);
    for (const link of answer.links) open(link, true);
    // Signals from a line that this side now offers to were meant for the old link.
    waiting.filter(({ link }) => !answer.links.some((own) => keyOf(own) === keyOf(link))).forEach(receive);
  }

  return {
    connect,
    receive,
    reconnectSoon,
    lineDropped: (dropped: string) => dropped === line && reconnectSoon(),
    follow: ({ attendees }: Call) => closeLinks((link) => !attendees.some((attendee) => attendee.line === link.line)),
    /** Whatever fails here is made good by the next `connect`, which sends the same. */
    applyDevices() {
      microphone.enabled = !useCallStore.getState().muted;
      links.forEach((peerLink) => peerLink.refreshOwnTracks());
      sendCommand(callCommands.setDevices, devices()).catch(reconnectSoon);
    },
    async answerPing() {
      const answer = await sendCommand(callCommands.alive, { callId }).catch(reconnectSoon);
      if (!answer || isStopped) return;
      iceServers = answer.iceServers;
      onCall(answer.call);
    },
    stop() {
      isStopped = true;
      clearTimers();
      closeLinks(() => true);
      device.release(microphone);
    },
  };
}
