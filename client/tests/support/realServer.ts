import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accountAdminRoutes, authRoutes, fillPath } from '@muster/contract';
import { create } from 'axios';
import { io } from 'socket.io-client';

export const PASSWORD = 'lantern orbit pickle meadow';

/** The built server on loopback, with an admin, for the tests of one file. */
export function realServer(env = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'muster-phone-'));
  const server = {
    url: '',
    admin: undefined,
    person,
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
    child = spawn(process.execPath, [join(__dirname, '../../../dist/server/muster.js'), 'serve'], {
      env: { MUSTER_DATA_DIR: folder, MUSTER_PORT: '0', MUSTER_LOG_LEVEL: 'error', ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    while (!server.output.includes('#token=')) server.output += await once(child.stdout, 'data');
    const [, url, token] = /(http\S+)\/app\/setup#token=(\S+)/.exec(server.output);
    server.url = url;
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
