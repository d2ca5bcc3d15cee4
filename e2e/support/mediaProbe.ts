/** Runs in a page, and gives it `window.media`. `denied` lists the devices that the person refuses. */
export function watchMedia({ denied = [], relayOnly = false }) {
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
    const stream = await capture(constraints);
    tracks.push(...stream.getTracks());
    return stream;
  };

  window.media = {
    inbound,
    /** The fake microphone beeps twice a second. */
    async flowing() {
      const before = await inbound();
      await new Promise((resolve) => setTimeout(resolve, 1200));
      const after = await inbound();
      const growing = (field) =>
        after.filter((now) => now[field] > before.find(({ ssrc }) => ssrc === now.ssrc)?.[field]).length;
      return { audio: growing('totalAudioEnergy'), video: growing('framesDecoded') };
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
