import type { CallDevice } from './CallDevice';

const RING_EVERY_MS = 3000;

const players = new Map<MediaStreamTrack, HTMLAudioElement>();
let isSilenced = false;

function play(tracks: MediaStreamTrack[]) {
  for (const [track, player] of players) {
    if (tracks.includes(track)) continue;
    player.srcObject = null;
    players.delete(track);
  }
  for (const track of tracks.filter((it) => !players.has(it))) {
    const settings = { srcObject: new MediaStream([track]), autoplay: true, muted: isSilenced };
    players.set(track, Object.assign(new Audio(), settings));
  }
}

/** Two notes. A browser stays silent if the person has not yet touched the page. */
function chime(sound: AudioContext) {
  [660, 520].forEach((frequency, index) => {
    const start = sound.currentTime + index * 0.35;
    const note = new OscillatorNode(sound, { frequency });
    const volume = new GainNode(sound, { gain: 0.2 });
    volume.gain.setTargetAtTime(0, start, 0.15);
    note.connect(volume).connect(sound.destination);
    note.start(start);
    note.stop(start + 0.8);
  });
}

export const device: CallDevice = {
  capture: async (constraints) => (await navigator.mediaDevices.getUserMedia(constraints)).getTracks()[0]!,
  release: (track) => track.stop(),
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  startAudio() {},
  stopAudio: () => play([]),
  play,
  setSpeaker(isOn) {
    isSilenced = !isOn;
    players.forEach((player) => (player.muted = isSilenced));
  },
  hasEarpiece: false,
  ring() {
    const sound = new AudioContext();
    chime(sound);
    const timer = setInterval(() => chime(sound), RING_EVERY_MS);
    return () => {
      clearInterval(timer);
      void sound.close();
    };
  },
  microphoneHelp: {
    advice: window.isSecureContext
      ? 'Open this site’s settings from the icon beside the address bar, and allow the microphone.'
      : 'A browser allows the microphone only on an https address. Ask your administrator for one.',
  },
  onClosing: (listener) => window.addEventListener('pagehide', listener),
};
