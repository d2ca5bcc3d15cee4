import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

const given = new Set();

/**
 * A port for a program that listens later, or that stops and starts again. It is below the range from which systems
 * hand out ports by themselves, where any new connection could take it in the meantime.
 */
export async function freePort() {
  const port = randomInt(10_000, 32_000);
  const probe = createServer().listen(port, '127.0.0.1');
  const isFree = await once(probe, 'listening').then(
    () => true,
    (error) => (error.code === 'EADDRINUSE' ? false : Promise.reject(error)),
  );
  if (isFree) await once(probe.close(), 'close');
  if (!isFree || given.has(port)) return freePort();
  given.add(port);
  return port;
}
