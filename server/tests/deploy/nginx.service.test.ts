import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chatCommands, FILE_TOO_LARGE, MAX_FILE_BYTES } from '@muster/contract';
import { io } from 'socket.io-client';
import { Agent, fetch, FormData } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { createGroup } from '../support/groups';
import { freePort } from '../support/ports';
import { end, untilListening } from '../support/processes';
import { startRedis } from '../support/redis';
import { PASSWORD, scratchFolder, testServer } from '../support/testServer';
import { issueCertificate } from '../workCredentials/support/certificates';

const CLIENT_ADDRESS = '127.0.0.7';

/** It prints its public address, so its port is chosen beforehand. */
async function startMuster(settings) {
  const port = await freePort();
  const env = { ...settings, MUSTER_PORT: port };
  const child = spawn(process.execPath, ['dist/server/muster.js', 'serve'], { env, stdio: ['ignore', 'ignore', 2] });
  onTestFinished(() => end(child));
  await untilListening(port);
  return { child, port };
}

/** The shipped site, with only its ports and its certificate replaced. */
async function startNginx(port, servers) {
  const folder = scratchFolder();
  const { certificateFile, keyFile, caCertificate } = issueCertificate(folder);
  const site = readFileSync('deploy/nginx.conf', 'utf8')
    .replace(/127\.0\.0\.1:808([12])/g, (_, number) => `127.0.0.1:${servers[number - 1].port}`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('listen 80', `listen 127.0.0.1:${await freePort()}`)
    .replace(/\S+fullchain\.pem/, certificateFile)
    .replace(/\S+privkey\.pem/, keyFile);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((it) => `${it}_temp_path ${it};`);
  const file = join(folder, 'nginx.conf');
  writeFileSync(file, `daemon off; master_process off; pid pid; events {} http { ${temporary.join(' ')}\n${site} }`);
  const child = spawn('/usr/sbin/nginx', ['-p', folder, '-c', file, '-e', 'stderr'], { stdio: 'inherit' });
  onTestFinished(() => end(child));
  await untilListening(port);
  return caCertificate;
}

test('the nginx example carries sockets, the largest file and the address of the client, and outlasts a server', async () => {
  const port = await freePort();
  const url = `https://127.0.0.1:${port}`;
  const redis = await startRedis();
  onTestFinished(redis.stop);
  const home = await testServer({
    env: { MUSTER_REDIS_URL: redis.url, MUSTER_PUBLIC_URL: url, MUSTER_TRUST_PROXY: '127.0.0.1' },
  });
  const others = await Promise.all([startMuster(home.settings), startMuster(home.settings)]);
  const ca = await startNginx(port, others);
  const dispatcher = new Agent({ connect: { ca }, localAddress: CLIENT_ADDRESS });
  onTestFinished(() => dispatcher.destroy());
  const [ana, wei] = [await home.person('Ana Ribeiro'), await home.person('Wei Chen')];

  const signIn = await fetch(`${url}/auth/login`, {
    dispatcher,
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': '127.0.0.99' },
    body: JSON.stringify({ email: ana.email, password: PASSWORD, client: 'web' }),
  });
  expect(signIn.headers.get('set-cookie')).toMatch(/; Secure/);
  const headers = { authorization: `Bearer ${(await signIn.json()).accessToken}` };
  const ask = (path, options = {}) => fetch(`${url}${path}`, { dispatcher, headers, ...options });
  expect(await (await ask('/me/sessions')).text()).toContain(`"address":"${CLIENT_ADDRESS}"`);

  async function upload(content) {
    const body = new FormData();
    body.append('file', new Blob([content]), 'video.bin');
    return (await ask('/files', { method: 'POST', body })).json();
  }
  const content = randomBytes(MAX_FILE_BYTES);
  const stored = await ask(`/files/${(await upload(content)).fileId}`);
  expect(content.equals(Buffer.from(await stored.arrayBuffer()))).toBe(true);
  expect((await upload(Buffer.alloc(MAX_FILE_BYTES + 1))).message).toBe(FILE_TOO_LARGE);

  const group = await createGroup(ana, [wei]);
  async function connect(person) {
    const socket = io(url, { ca, auth: { token: await person.token() }, transports: ['websocket'], forceNew: true });
    onTestFinished(() => void socket.disconnect());
    await once(socket, 'connect');
    return socket;
  }
  const [sender, receiver] = [await connect(ana), await connect(wei)];
  const arrival = once(receiver, 'message:new');
  await sender.emitWithAck(chatCommands.send.event, { conversationId: group.id, clientId: 'one', body: 'Through' });
  expect((await arrival)[0].body).toBe('Through');

  // With one socket on each server, this ends exactly one.
  const returned = Promise.race([sender, receiver].map((socket) => once(socket, 'connect')));
  await end(others[0].child);
  await returned;
  expect([sender.connected, receiver.connected, (await ask('/me')).status]).toEqual([true, true, 200]);
});
