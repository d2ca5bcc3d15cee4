import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** Ends a child that the caller started, and waits for it. */
export async function end(child, signal = 'SIGKILL') {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'exit');
}

export async function untilListening(port, timeoutMs = 60_000) {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(50)) {
    const probe = connect(port, '127.0.0.1');
    const isUp = await once(probe, 'connect').then(
      () => true,
      () => false,
    );
    probe.destroy();
    if (isUp) return;
  }
  throw new Error(`Nothing listens on port ${port}`);
}

/** The built server in a process of its own. `command` is how to run `muster`. */
export async function serveProcess(settings, command = [process.execPath, 'dist/server/muster.js'], options = {}) {
  const env = { PATH: process.env.PATH, ...settings };
  const child = spawn(command[0], [...command.slice(1), 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
    ...options,
  });
  const died = once(child, 'exit').then(() => Promise.reject(new Error('The server did not start')));
  const [output] = await Promise.race([once(child.stdout, 'data'), died]);
  died.catch(() => {});
  child.stdout.resume();
  return { child, url: /http:\/\/[\d.:]+/.exec(output)[0] };
}
