import { RING_MS, SECOND } from '@muster/contract';
import { Linking } from 'react-native';
import type { CallDevice } from './CallDevice';

/* eslint-disable @typescript-eslint/no-require-imports -- Loaded by the first call, so that they cost nothing at start-up. */
export const webrtc = () => require('react-native-webrtc') as typeof import('react-native-webrtc');
const audio = () => (require('react-native-incall-manager') as typeof import('react-native-incall-manager')).default;
/* eslint-enable @typescript-eslint/no-require-imports */

export type NativeTrack = import('react-native-webrtc').MediaStreamTrack;

export const device: CallDevice = {
  async capture(constraints) {
    const stream = await webrtc().mediaDevices.getUserMedia(constraints as never);
    const [track] = stream.getTracks();
    stream.release(false);
    return track as unknown as MediaStreamTrack;
  },
  release(track) {
    track.stop();
    (track as unknown as NativeTrack).release();
  },
  createConnection: (configuration) =>
    new (webrtc().RTCPeerConnection)(configuration as never) as unknown as RTCPeerConnection,
  startAudio: (kind) => audio().start({ media: kind === 'video' ? 'video' : 'audio' }),
  stopAudio: () => audio().stop(),
  // The native library plays every voice that it receives.
  play() {},
  setSpeaker: (isOn) => audio().setForceSpeakerphoneOn(isOn),
  hasEarpiece: true,
  ring() {
    audio().startRingtone('_DEFAULT_', [0, 800, 1200, 800], 'default', RING_MS / SECOND);
    return () => audio().stopRingtone();
  },
  microphoneHelp: { advice: 'Allow Muster to use the microphone in Settings.', open: () => Linking.openSettings() },
  onClosing() {},
};
