import { spawn } from 'node:child_process';
import { freePort } from './ports';
import { end, untilListening } from './processes';

/** A private Redis on loopback that stores nothing. */
export async function startRedis() {
  const port = await freePort();
  let child;
  async function start() {
    child = spawn('redis-server', ['--bind', '127.0.0.1', '--port', String(port), '--save', ''], { stdio: 'ignore' });
    await untilListening(port);
  }
  await start();
  return { url: `redis://127.0.0.1:${port}`, start, stop: () => end(child) };
}
