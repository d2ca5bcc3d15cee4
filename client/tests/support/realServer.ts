import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accountAdminRoutes, authRoutes, fillPath } from '@muster/contract';
import { create } from 'axios';
import { io } from 'socket.io-client';

export const PASSWORD = 'lantern orbit pickle meadow';

const MUSTER = join(__dirname, '../../../dist/server/muster.js');

/** The built server on loopback, for the tests of one file. It has an admin, or else what `backup` holds. */
export function realServer(env = {}, { backup = undefined } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'muster-phone-'));
  const server = {
    url: '',
    admin: undefined,
    person,
    signIn,
    output: '',
    pause: () => child.kill('SIGSTOP'),
    resume: () => child.kill('SIGCONT'),
  };
  let child;

  function clientFor(token) {
    const http = create({ baseURL: server.url, headers: token && { authorization: `Bearer ${token}` } });
    return {
      call: async (route, { params, query, body } = {}) =>
        (
          await http.request({
            method: route.method,
            url: fillPath(route, params),
            params: query,
            data: body ?? (route.method === 'GET' ? undefined : {}),
          })
        ).data,
      async send(command, payload) {
        const socket = io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true });
        const answer = await socket.emitWithAck(command.event, payload);
        socket.disconnect();
        if (!answer.ok) throw new Error(answer.error.message);
        return answer.data;
      },
    };
  }
  const signedIn = ({ user, accessToken }) => ({ ...user, accessToken, ...clientFor(accessToken) });

  async function signIn(email) {
    return signedIn(await clientFor().call(authRoutes.login, { body: { email, password: PASSWORD } }));
  }

  /** Someone who has replaced their temporary password with PASSWORD. */
  async function person(name, fields = {}) {
    const email = `${name.toLowerCase().replaceAll(' ', '.')}@example.test`;
    const { temporaryPassword: password } = await server.admin.call(accountAdminRoutes.create, {
      body: { name, email, ...fields },
    });
    const { ticket } = await clientFor().call(authRoutes.login, { body: { email, password } });
    return signedIn(await clientFor().call(authRoutes.continue, { body: { ticket, newPassword: PASSWORD } }));
  }

  beforeAll(async () => {
    const settings = { MUSTER_DATA_DIR: folder, MUSTER_PORT: '0', MUSTER_LOG_LEVEL: 'error', ...env };
    if (backup) execFileSync(process.execPath, [MUSTER, 'restore', backup], { env: settings });
    child = spawn(process.execPath, [MUSTER, 'serve'], { env: settings, stdio: ['ignore', 'pipe', 'inherit'] });
    while (!server.output.includes(backup ? '/app' : '#token=')) server.output += await once(child.stdout, 'data');
    server.url = /(http\S+)\/app/.exec(server.output)[1];
    if (backup) return;
    const [, token] = /#token=(\S+)/.exec(server.output);
    const body = {
      token,
      organisation: 'Northwind',
      name: 'Maya Okafor',
      email: 'maya@example.test',
      password: PASSWORD,
    };
    server.admin = signedIn(await clientFor().call(authRoutes.setup, { body }));
  });

  afterAll(async () => {
    child.kill('SIGKILL');
    await once(child, 'exit');
    rmSync(folder, { recursive: true });
  });

  return server;
}
