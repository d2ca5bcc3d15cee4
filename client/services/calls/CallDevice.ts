import type { CallKind } from '@muster/contract';

/** What a call needs of the phone or browser. react-native-webrtc follows the browser's types. */
export interface CallDevice {
  /** Rejects when access is denied or there is no such device. */
  capture(constraints: MediaStreamConstraints): Promise<MediaStreamTrack>;
  release(track: MediaStreamTrack): void;
  createConnection(configuration: RTCConfiguration): RTCPeerConnection;
  startAudio(kind: CallKind): void;
  stopAudio(): void;
  /** The voices to be heard now. */
  play(tracks: MediaStreamTrack[]): void;
  /** A phone switches between loudspeaker and earpiece, a browser between sound and silence. */
  setSpeaker(isOn: boolean): void;
  hasEarpiece: boolean;
  /** Returns how to stop. */
  ring(): () => void;
  /** How to allow the microphone: by the settings that `open` shows, or else by the advice alone. */
  microphoneHelp: { advice: string; open?(): Promise<void> };
  /** Runs when the app is about to be closed, where the platform says so. */
  onClosing(listener: () => void): void;
}
