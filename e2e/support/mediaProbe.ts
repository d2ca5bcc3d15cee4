/**
 * Runs in a page, and gives it `window.media`. `denied` lists the devices that the person refuses, and `picture`
 * replaces the size that the app asks of the camera.
 */
export function watchMedia({ denied = [], relayOnly = false, picture = undefined }) {
  const connections = [];
  const tracks = [];
  const open = () => connections.filter(({ signalingState }) => signalingState !== 'closed');
  const stats = async () =>
    (await Promise.all(open().map((it) => it.getStats()))).map((report) => [...report.values()]);
  const inbound = async () => (await stats()).flat().filter(({ type }) => type === 'inbound-rtp');

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy: relayOnly ? 'relay' : 'all' });
      connections.push(this);
    }
  };
  const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    if (denied.some((kind) => constraints[kind])) throw new DOMException('Permission denied', 'NotAllowedError');
    await window.media.permission;
    // The filters for speech cost much, and may take the fake microphone's beep for noise.
    const audio = constraints.audio && { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
    const stream = await capture({ audio, video: constraints.video && (picture ?? constraints.video) });
    tracks.push(...stream.getTracks());
    return stream;
  };

  window.media = {
    inbound,
    /** While this promise is pending, the person is still being asked for the microphone. */
    permission: undefined,
    /** Counts the streams that deliver: for one of the fake microphone's beeps, and longer while fewer than `wanted` do. */
    async flowing(wanted) {
      const [before, start] = [await inbound(), performance.now()];
      for (;;) {
        await new Promise((resolve) => setTimeout(resolve, 200));
        const after = await inbound();
        const growing = (field, least) =>
          after.filter((now) => now[field] > (before.find(({ id }) => id === now.id)?.[field] ?? 0) + least).length;
        // Decoded silence is not quite zero.
        const found = { audio: growing('totalAudioEnergy', 1e-3), video: growing('framesDecoded', 0) };
        const isShort = found.audio < wanted.audio || found.video < wanted.video;
        if (performance.now() - start > (isShort ? 5000 : 600)) return found;
      }
    },
    /** The type of the local candidate that each connection uses. */
    routes: async () =>
      (await stats()).map((report) => {
        const byId = (wanted) => report.find(({ id }) => id === wanted);
        const pair = byId(report.find(({ type }) => type === 'transport').selectedCandidatePairId);
        return byId(pair.localCandidateId).candidateType;
      }),
    inUse: () => ({
      tracks: tracks.filter(({ readyState }) => readyState === 'live').length,
      connections: open().length,
    }),
  };
}
