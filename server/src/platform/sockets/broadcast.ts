import type { Socket as Connection } from 'node:net';
import type { Socket } from 'socket.io';

/** A client this far behind is dropped, and catches up when it returns. */
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;
const FINAL_TEXT_FRAME = 0x81;

/** An unmasked WebSocket text frame, as in RFC 6455 section 5.2. */
function textFrame(text: string): Buffer {
  const length = Buffer.byteLength(text);
  const lengthBytes = length < 126 ? 0 : length < 2 ** 16 ? 2 : 8;
  const frame = Buffer.allocUnsafe(2 + lengthBytes + length);
  frame[0] = FINAL_TEXT_FRAME;
  frame[1] = lengthBytes === 0 ? length : lengthBytes === 2 ? 126 : 127;
  if (lengthBytes === 2) frame.writeUInt16BE(length, 2);
  if (lengthBytes === 8) frame.writeBigUInt64BE(BigInt(length), 2);
  frame.write(text, 2 + lengthBytes);
  return frame;
}

const corked = new Set<Connection>();

function uncorkAll() {
  for (const connection of corked) connection.uncork();
  corked.clear();
}

function write(connection: Connection, frame: Buffer) {
  if (!connection.writable) return;
  if (connection.writableLength > MAX_UNSENT_BYTES) return void connection.destroy();
  if (!corked.has(connection)) {
    if (corked.size === 0) process.nextTick(uncorkAll);
    corked.add(connection);
    connection.cork();
  }
  connection.write(frame);
}

/**
 * Sends one event to many sockets. It is framed once and written straight to each connection, and what a connection
 * gets in the same tick shares one system call. That spares Socket.IO's queue and events for each socket.
 * It may overtake an event sent with `emit`, which is harmless for events that carry a stream position.
 */
export function broadcast(sockets: Iterable<Socket>, event: string, ...args: unknown[]): void {
  let frame: Buffer | undefined;
  for (const socket of sockets) {
    // A connection that began by polling is no longer the one that made the handshake.
    if (socket.handshake.query.transport !== 'websocket') socket.emit(event, ...args);
    // 4 is Engine.IO's "message" and 2 is Socket.IO's "event".
    else write(socket.request.socket, (frame ??= textFrame(`42${JSON.stringify([event, ...args])}`)));
  }
}
