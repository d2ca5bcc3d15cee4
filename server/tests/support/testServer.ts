import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE } from '@muster/contract';
import { inject, onTestFinished } from 'vitest';
import { startSession } from '../../src/accounts';
import { readConfig } from '../../src/platform/config';
import { startServer } from '../../src/server';
import { apiClient } from './apiClient';
import { createPerson } from './people';
import { freePort } from './ports';
import { createDatabase, MIGRATED } from './postgres';

export { PASSWORD } from './people';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'muster-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings for an empty store, on PostgreSQL when the suite runs there. */
export async function emptyStore(template = undefined) {
  const postgresUrl = inject('postgresUrl');
  return {
    MUSTER_DATA_DIR: scratchFolder(),
    MUSTER_DATABASE_URL: postgresUrl && (await createDatabase(postgresUrl, { template })),
    MUSTER_PORT: '0',
    MUSTER_LOG_LEVEL: 'error',
    MUSTER_RATE_FACTOR: '100',
  };
}

/** A real server on loopback with a clock that the test can move. It stops when the test ends. */
export async function testServer({ env = {}, webFolder = undefined, startAt = undefined } = {}) {
  const settings = { ...(await emptyStore(MIGRATED)), MUSTER_PORT: String(await freePort()), ...env };
  let offset = startAt ? Date.parse(startAt) - Date.now() : 0;
  const now = () => Date.now() + offset;
  const start = () => startServer(readConfig(settings), { now, webFolder });
  let running = await start();
  settings.MUSTER_PORT = new URL(running.url).port;
  onTestFinished(() => running.stop());
  const { url } = running;

  /** Someone who can sign in with PASSWORD. Their client signs in again by itself when the clock has moved far. */
  async function person(name, fields = {}) {
    const user = await createPerson(running.ctx, name, fields);
    let grant;
    let renewAt = 0;
    function token() {
      if (now() >= renewAt) [grant, renewAt] = [running.ctx.write((tx) => startSession(tx, user)), now() + 5 * MINUTE];
      return grant.then(({ accessToken }) => accessToken);
    }
    return { id: user.id, name, email: user.email, ...apiClient(() => url, token) };
  }

  return {
    url,
    settings,
    now,
    person,
    admin: (name = 'Maya Okafor') => person(name, { roles: ['directoryAdmin'] }),
    anonymous: apiClient(() => url),
    withToken: (token) =>
      apiClient(
        () => url,
        async () => token,
      ),
    get ctx() {
      return running.ctx;
    },
    /** Moves the clock and runs the timed work that is then due. */
    async advance(ms = 0) {
      offset += ms;
      await running.jobsSettled();
    },
    stop: () => running.stop(),
    /** Starts again on the same store and port, after `downtimeMs` on its clock. */
    async restart(downtimeMs = 0) {
      await running.stop();
      offset += downtimeMs;
      running = await start();
    },
  };
}
