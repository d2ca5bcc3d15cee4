import { execFileSync, spawn } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { end } from '../../server/tests/support/processes';

const ip = (command) => execFileSync('ip', command.split(' '));

/**
 * Janus and coturn gather no candidates on loopback. They run in a network namespace whose only route is a veth pair
 * to this host, which needs root. `onCleanUp` takes steps to run in reverse order.
 */
function privateNetwork(onCleanUp) {
  const subnet = randomInt(256);
  const name = `muster${subnet}`;
  const address = `198.18.${subnet}.2`;
  const folder = mkdtempSync(join(tmpdir(), 'muster-media-'));
  onCleanUp(() => rmSync(folder, { recursive: true }));
  ip(`netns add ${name}`);
  onCleanUp(() => void ip(`netns del ${name}`));
  ip(`link add name ${name} type veth peer name inside netns ${name}`);
  onCleanUp(() => void ip(`link del ${name}`));
  ip(`addr add 198.18.${subnet}.1/30 dev ${name}`);
  ip(`link set ${name} up`);
  ip(`-n ${name} addr add ${address}/30 dev inside`);
  for (const device of ['inside', 'lo']) ip(`-n ${name} link set ${device} up`);

  async function untilListening(port) {
    const listeners = () => String(ip(`netns exec ${name} ss -Hltn sport = ${port}`));
    for (const deadline = Date.now() + 30_000; !listeners(); await sleep(100)) {
      if (Date.now() > deadline) throw new Error(`Nothing listens on port ${port}. MEDIA_LOG=1 shows why.`);
    }
  }

  async function run(command, port) {
    const output = process.env.MEDIA_LOG ? 'inherit' : 'ignore';
    const child = spawn('ip', ['netns', 'exec', name, ...command], { stdio: ['ignore', output, output] });
    onCleanUp(() => end(child));
    await untilListening(port);
    return child;
  }
  return { name, address, folder, run };
}

/** Debian's Janus with the shipped configuration. Pass `env` to the server. */
export async function startJanus(onCleanUp) {
  const { address, folder, run } = privateNetwork(onCleanUp);
  cpSync('deploy/janus', folder, { recursive: true });
  const transport = join(folder, 'janus.transport.websockets.jcfg');
  writeFileSync(transport, readFileSync(transport, 'utf8').replace('127.0.0.1', address));
  const secret = randomUUID();
  const start = () =>
    run(['janus', `--configs-folder=${folder}`, `--apisecret=${secret}`, '--ice-enforce-list=inside'], 8188);
  let child = await start();
  return {
    env: { MUSTER_JANUS_URL: `ws://${address}:8188`, MUSTER_JANUS_SECRET: secret },
    pid: child.pid,
    stop: () => end(child),
    start: async () => void (child = await start()),
  };
}

/** Debian's coturn with the shipped configuration. Pass `env` to the server. */
export async function startCoturn(onCleanUp) {
  const { name, address, folder, run } = privateNetwork(onCleanUp);
  // The shipped file refuses private peers. This public-range address, reserved for examples, exists only in the namespace.
  const relayAddress = '203.0.113.1';
  ip(`-n ${name} addr add ${relayAddress}/32 dev inside`);
  const secret = randomUUID();
  const options = {
    'static-auth-secret': secret,
    'listening-ip': address,
    'relay-ip': relayAddress,
    pidfile: join(folder, 'pid'),
    db: join(folder, 'users'),
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  await run(['turnserver', '-c', 'deploy/coturn/turnserver.conf', ...flags], 3478);
  return { env: { MUSTER_TURN_URL: `turn:${address}:3478`, MUSTER_TURN_SECRET: secret } };
}
