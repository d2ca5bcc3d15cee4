import { RING_MS, SECOND, type CallKind } from '@muster/contract';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { duringSystemScreen } from '@/services/systemScreen';
import type { CallDevice } from './CallDevice';

/* eslint-disable @typescript-eslint/no-require-imports -- Loaded by the first call, so that they cost nothing at start-up. */
export const webrtc = () => require('react-native-webrtc') as typeof import('react-native-webrtc');
const audio = () => (require('react-native-incall-manager') as typeof import('react-native-incall-manager')).default;
/* eslint-enable @typescript-eslint/no-require-imports */

export type NativeTrack = import('react-native-webrtc').MediaStreamTrack;

let callKind: CallKind | undefined;

/** Without it, Android 12 and later do not show the app a Bluetooth headset. A refusal leaves the call to go ahead. */
async function askForBluetooth() {
  if (Platform.OS === 'android' && Platform.Version >= 31)
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}

function leaveSpeaker() {
  // Null, which its types omit, is the library's own choice: a headset, else the earpiece, or for video the speaker.
  if (callKind !== 'video') return audio().setForceSpeakerphoneOn(null as never);
  audio().setForceSpeakerphoneOn(false);
  // On Android that forces the earpiece. Choosing a headset that is not connected does nothing.
  if (Platform.OS === 'android')
    for (const route of ['WIRED_HEADSET', 'BLUETOOTH']) void audio().chooseAudioRoute(route);
}

export const device: CallDevice = {
  async capture(constraints) {
    if (constraints.audio) await duringSystemScreen(askForBluetooth);
    const stream = await duringSystemScreen(() => webrtc().mediaDevices.getUserMedia(constraints as never));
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
  startAudio(kind) {
    callKind = kind;
    audio().start({ media: kind === 'video' ? 'video' : 'audio' });
  },
  stopAudio: () => audio().stop(),
  // The native library plays every voice that it receives.
  play() {},
  setSpeaker: (isOn) => (isOn ? audio().setForceSpeakerphoneOn(true) : leaveSpeaker()),
  hasEarpiece: true,
  ring() {
    // assets/incallmanager_ringtone.mp3. The library's default on iOS is a system file that apps cannot count on.
    audio().startRingtone('_BUNDLE_', [0, 800, 1200, 800], 'default', RING_MS / SECOND);
    return () => audio().stopRingtone();
  },
  microphoneHelp: { advice: 'Allow Muster to use the microphone in Settings.', open: () => Linking.openSettings() },
  onClosing() {},
};
