// react-native-webrtc has no native half under Jest. This stand-in negotiates and reports a connection, without media.
import { View } from 'react-native';

export const hardware = { denied: [], tracks: [], connections: [] };

class MediaStream {
  constructor(tracks) {
    this.getTracks = () => tracks;
  }
  toURL = () => 'stream';
  release() {}
}

class RTCPeerConnection {
  connectionState = 'new';
  transceivers = [];
  listeners = {};
  constructor() {
    hardware.connections.push(this);
  }
  addEventListener = (name, listener) => (this.listeners[name] = listener);
  getTransceivers = () => this.transceivers;
  addTransceiver(kind) {
    const sender = { track: null, replaceTrack: async (track) => (sender.track = track) };
    this.transceivers.push({ mid: String(this.transceivers.length), sender, receiver: { track: { kind } } });
  }
  createOffer = async () => ({ type: 'offer', sdp: 'offer' });
  createAnswer = async () => ({ type: 'answer', sdp: 'answer' });
  setLocalDescription = async ({ type }) => type === 'answer' && this.connect();
  setRemoteDescription = async ({ type }) =>
    type === 'answer' ? this.connect() : ['audio', 'video'].forEach((kind) => this.addTransceiver(kind));
  connect() {
    this.connectionState = 'connected';
    this.listeners.connectionstatechange();
  }
  close = () => (this.connectionState = 'closed');
}

async function getUserMedia(constraints) {
  const [kind] = Object.keys(constraints);
  if (hardware.denied.includes(kind)) throw new Error('Permission denied.');
  const track = { kind, enabled: true, isReleased: false, stop() {}, release: () => (track.isReleased = true) };
  hardware.tracks.push(track);
  return new MediaStream([track]);
}

export const fakeWebrtc = { MediaStream, RTCPeerConnection, RTCView: View, mediaDevices: { getUserMedia } };
