import type { CallLink, CallSignal, IceServers, Negotiation } from '@muster/contract';
import { device } from './device';

const KINDS = ['audio', 'video'] as const;
type OwnTracks = Record<(typeof KINDS)[number], MediaStreamTrack | null>;

interface Surroundings {
  ownTracks(): OwnTracks;
  iceServers(): IceServers;
  send(negotiation: Negotiation): void;
  onChange(): void;
  /** The link cannot mend itself. */
  onBroken(): void;
}

export type PeerLink = ReturnType<typeof openLink>;

/**
 * One peer connection. It carries audio and video from the start, so the camera goes on and off without negotiation.
 * The side that made the first offer makes all later ones.
 */
export function openLink(link: CallLink, isOfferer: boolean, around: Surroundings) {
  const configuration = (): RTCConfiguration => ({ iceServers: around.iceServers(), bundlePolicy: 'max-bundle' });
  const connection = device.createConnection(configuration());
  let sources: Record<string, string> = {};
  let isClosed = false;
  let steps = Promise.resolve();

  function inOrder(step: () => Promise<unknown>) {
    steps = steps
      .then(() => isClosed || step())
      .then(
        () => void (isClosed || around.onChange()),
        () => void (isClosed || around.onBroken()),
      );
  }

  async function attachOwnTracks() {
    if (link.flow === 'recvonly') return;
    for (const transceiver of connection.getTransceivers()) {
      transceiver.direction = link.flow;
      await transceiver.sender.replaceTrack(around.ownTracks()[transceiver.receiver.track.kind as keyof OwnTracks]);
    }
  }

  /** Sent before it is applied, so that it arrives ahead of its candidates. */
  async function describe(type: 'offer' | 'answer', options?: RTCOfferOptions) {
    await attachOwnTracks();
    const description = await (type === 'offer' ? connection.createOffer(options) : connection.createAnswer());
    around.send({ description: { type, sdp: description.sdp! } });
    await connection.setLocalDescription(description);
  }

  connection.addEventListener('icecandidate', ({ candidate: found }) => {
    if (!found?.candidate) return;
    around.send({
      candidate: { candidate: found.candidate, sdpMid: found.sdpMid, sdpMLineIndex: found.sdpMLineIndex },
    });
  });
  connection.addEventListener('connectionstatechange', () => {
    if (isClosed) return;
    around.onChange();
    if (connection.connectionState !== 'failed') return;
    if (!link.peerId) return around.onBroken();
    // One person out of reach must not interrupt the others, so only this link starts again.
    inOrder(async () => {
      connection.setConfiguration(configuration());
      if (isOfferer) await describe('offer', { iceRestart: true });
    });
  });

  if (isOfferer) {
    for (const kind of KINDS) connection.addTransceiver(kind, { direction: link.flow });
    inOrder(() => describe('offer'));
  }

  return {
    link,
    receive: (signal: CallSignal) =>
      inOrder(async () => {
        // A candidate that cannot be used leaves the others to be tried.
        if (signal.candidate) await connection.addIceCandidate(signal.candidate).catch(() => {});
        if (!signal.description) return;
        await connection.setRemoteDescription(signal.description);
        sources = signal.sources ?? sources;
        if (signal.description.type === 'offer') await describe('answer');
      }),
    refreshOwnTracks: () => inOrder(attachOwnTracks),
    isConnected: () => connection.connectionState === 'connected',
    incoming: () =>
      connection.getTransceivers().flatMap(({ mid, receiver: { track } }) => {
        const personId = link.peerId ?? sources[mid ?? ''];
        return personId && track ? [{ personId, track }] : [];
      }),
    close() {
      isClosed = true;
      connection.close();
    },
  };
}
