import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { callCommands } from '@muster/contract';
import { Audio, PeerConnection, Video } from 'node-datachannel';

const [OPUS, VP8] = [111, 96];
const TICK_MS = 20;
const LISTEN_MS = 500;
const AUDIO_LEVEL = 1;
const RTP_PAYLOAD_BYTES = 1100;
/** 20 ms of Opus silence. Janus reads how loud it is from the header alone. */
const SILENCE = Buffer.from([0xf8, 0xff, 0xfe]);

/** Runs in a page: two seconds of real VP8, beginning with a key frame. */
export async function encodeClip({ width, height, frameRate }) {
  const frames = [];
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  const encoder = new VideoEncoder({
    output(chunk) {
      const bytes = new Uint8Array(chunk.byteLength);
      chunk.copyTo(bytes);
      frames.push([...bytes]);
    },
    error: console.error,
  });
  encoder.configure({
    codec: 'vp8',
    width,
    height,
    bitrate: 400_000,
    framerate: frameRate,
    latencyMode: 'realtime',
  });
  for (let index = 0; index < 2 * frameRate; index++) {
    for (let spot = 0; spot < 60; spot++) {
      pen.fillStyle = `hsl(${(spot * 37 + index * 7) % 360} 50% 50%)`;
      pen.fillRect((spot * 97 + index * 13) % width, (spot * 53 + index * 5) % height, 70, 50);
    }
    const frame = new VideoFrame(canvas, { timestamp: (index * 1e6) / frameRate });
    encoder.encode(frame, { keyFrame: index === 0 });
    frame.close();
    await encoder.flush();
  }
  return { frames, frameRate };
}

function rtpSender(connection, media, payloadType) {
  const ssrc = randomInt(1, 2 ** 31);
  let sequence = 0;
  media.addSSRC(ssrc, 'synthetic');
  const track = connection.addTrack(media);
  return (timestamp, parts, { marker = false, hasExtension = false }) => {
    if (!track.isOpen()) return;
    const header = Buffer.from([hasExtension ? 0x90 : 0x80, payloadType | (marker ? 0x80 : 0), ...Array(10).fill(0)]);
    header.writeUInt16BE(sequence++ % 2 ** 16, 2);
    header.writeUInt32BE(timestamp % 2 ** 32, 4);
    header.writeUInt32BE(ssrc, 8);
    track.sendMessageBinary(Buffer.concat([header, ...parts]));
  };
}

/** Joins a call through Janus as the app does, sends `clip` in a loop, and receives what it is offered. */
export async function syntheticCaller(live, callId, clip) {
  const frames = clip.frames.map((bytes) => Buffer.from(bytes));
  const ticksPerFrame = 1000 / TICK_MS / clip.frameRate;
  const links = {
    sendonly: new PeerConnection('up', { iceServers: [] }),
    recvonly: new PeerConnection('down', { iceServers: [] }),
  };
  const isConnected = () => Object.values(links).every((link) => link.state() === 'connected');
  const caller = { isSpeaking: false, isConnected, listen, close };
  const tracks = [];
  let personByMid = {};
  let tick = 0;

  // Janus learns this side's address from its connectivity checks, so no candidates are sent.
  live.socket.on('call:signal', ({ link, description, sources }) => {
    personByMid = sources ?? personByMid;
    links[link.flow].onLocalDescription((sdp, type) => describe(link, sdp, type));
    links[link.flow].setRemoteDescription(description.sdp, description.type);
  });
  const describe = (link, sdp, type) =>
    void live
      .attempt(callCommands.signal, { callId, link, description: { type, sdp: sdp.replace(/a=candidate.*\r\n/g, '') } })
      .catch(() => {});
  live.socket.on('call:ping', () => live.attempt(callCommands.alive, { callId }).catch(() => {}));
  links.recvonly.onTrack((track) => tracks.push(track));

  await live.send(callCommands.accept, { callId });
  const connected = await live.send(callCommands.connect, { callId, muted: false, camera: true });
  const [audio, video] = [new Audio('0', 'SendOnly'), new Video('1', 'SendOnly')];
  audio.addOpusCodec(OPUS);
  audio.parseSdpLine(`a=extmap:${AUDIO_LEVEL} urn:ietf:params:rtp-hdrext:ssrc-audio-level`);
  video.addVP8Codec(VP8);
  const [sendAudio, sendVideo] = [rtpSender(links.sendonly, audio, OPUS), rtpSender(links.sendonly, video, VP8)];
  links.sendonly.onLocalDescription((sdp, type) => describe(connected.links[0], sdp, type));
  links.sendonly.setLocalDescription();

  const timer = setInterval(() => {
    const level = Buffer.from([0xbe, 0xde, 0, 1, AUDIO_LEVEL << 4, caller.isSpeaking ? 20 : 127, 0, 0]);
    sendAudio(++tick * 960, [level, SILENCE], { hasExtension: true });
    if (tick % ticksPerFrame) return;
    const frame = frames[(tick / ticksPerFrame) % frames.length];
    for (let at = 0; at < frame.length; at += RTP_PAYLOAD_BYTES) {
      const parts = [Buffer.from([at === 0 ? 0x10 : 0]), frame.subarray(at, at + RTP_PAYLOAD_BYTES)];
      sendVideo(tick * 1800, parts, { marker: at + RTP_PAYLOAD_BYTES >= frame.length });
    }
  }, TICK_MS);

  /** The people whose packets arrive. The last offer cannot tell, since Janus makes no new one after a kick. */
  async function listen() {
    const people = new Set();
    for (const track of tracks) track.onMessage(() => people.add(personByMid[track.mid()]));
    await sleep(LISTEN_MS);
    return [...people];
  }

  function close() {
    clearInterval(timer);
    live.socket.disconnect();
    Object.values(links).forEach((link) => link.close());
  }
  return caller;
}
