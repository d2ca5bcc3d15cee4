import { once } from 'node:events';
import { chmodSync, chownSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { authRoutes, platformRoutes, taskRoutes } from '@muster/contract';
import pg from 'pg';
import { expect, inject, onTestFinished, test } from 'vitest';
import { backUp } from '../../src/backup';
import { muster } from '../support/cli';
import { startMixedWrites } from '../support/mixedWrites';
import { startPgBouncer } from '../support/pgbouncer';
import { createDatabase, MIGRATED, postgresUser, startPostgres } from '../support/postgres';
import { PASSWORD, scratchFolder, testServer } from '../support/testServer';
import { issueCertificate } from '../workCredentials/support/certificates';

test('two servers migrate, sign people in, take mixed writes and back up behind PgBouncer', async () => {
  const MUSTER_DATABASE_URL = await startPgBouncer(await createDatabase(inject('postgresUrl')));
  const env = { MUSTER_DATABASE_URL, MUSTER_DATA_DIR: scratchFolder() };
  const servers = await Promise.all([testServer({ env }), testServer({ env })]);
  const people = await Promise.all(['Ana', 'Wei', 'Sam', 'Tomas'].map((name) => servers[0].person(name)));
  const signIns = servers.flatMap(({ anonymous }) =>
    people.map(({ email }) => anonymous.attempt(authRoutes.login, { body: { email, password: PASSWORD } })),
  );
  expect((await Promise.all(signIns)).map(({ status }) => status)).toEqual(Array(8).fill(200));

  // The writers try again after a 500, so the log is what shows that there was none.
  const errors = [];
  for (const { ctx } of servers) ctx.log.error = (entry) => errors.push(entry);
  const writes = await startMixedWrites(people, () => servers.map(({ url }) => url));
  await writes.progress();
  await backUp(servers[1].ctx, join(scratchFolder(), 'backup'));
  await writes.progress();
  await writes.finish();
  expect(errors).toEqual([]);
});

async function listenOnLoopback(onConnection) {
  const server = createServer(onConnection);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

test(
  'when a fail-over leaves every connection silent, it says so, times out and reconnects',
  { timeout: 90_000 },
  async () => {
    const url = new URL(await createDatabase(inject('postgresUrl'), { template: MIGRATED }));
    const [databasePort, sockets] = [Number(url.port), []];
    let isSilent = false;
    url.port = await listenOnLoopback((client) => {
      const pair = isSilent ? [client] : [client, connect(databasePort, '127.0.0.1')];
      sockets.push(...pair.map((socket) => socket.on('error', () => {})));
      if (!isSilent) client.pipe(pair[1]).pipe(client);
    });
    const server = await testServer({ env: { MUSTER_DATABASE_URL: url.href, MUSTER_LOG_LEVEL: 'silent' } });
    onTestFinished(() => sockets.forEach((socket) => socket.destroy()));
    const ana = await server.person('Ana');
    const create = async () => (await ana.attempt(taskRoutes.create, { body: { title: 'Order gloves' } })).status;
    const readiness = async () => (await server.anonymous.attempt(platformRoutes.ready)).status;
    const [created] = await Promise.all(Array.from({ length: 10 }, create));
    expect(created).toBeLessThan(300);

    // The old connection of this transaction still holds its lock on the database's side.
    const interrupted = server.ctx.write(async (tx) => {
      await tx.lock('held');
      isSilent = true;
      for (const socket of sockets) socket.unpipe().pause();
    });
    const outcome = interrupted.catch((error) => error.message);
    await expect.poll(() => isSilent).toBe(true);
    const during = create();
    expect(await readiness()).toBe(503);
    isSilent = false;
    expect([await during, await outcome]).toEqual([500, 'Query read timeout']);
    await expect.poll(readiness, { timeout: 30_000 }).toBe(200);
    await expect.poll(create, { timeout: 30_000 }).toBe(created);
    await server.ctx.write((tx) => tx.lock('held'));
  },
);

test('a wrong sslmode and a role without rights each get one line', async () => {
  const url = new URL(await createDatabase(inject('postgresUrl')));
  const refusal = async (MUSTER_DATABASE_URL) =>
    (await muster(['serve'], { MUSTER_DATABASE_URL, MUSTER_DATA_DIR: scratchFolder(), MUSTER_PORT: '0' })).stderr;
  expect(await refusal(`${url}?sslmode=require`)).toMatch(/^muster: .*use sslmode=disable\.\n$/);

  const folder = scratchFolder();
  const { certificateFile, keyFile } = issueCertificate(folder);
  const { uid, gid } = postgresUser();
  if (uid) for (const path of [folder, keyFile]) chownSync(path, uid, gid);
  chmodSync(keyFile, 0o600);
  const secure = await startPostgres({
    fsync: 'off',
    ssl: 'on',
    ssl_cert_file: certificateFile,
    ssl_key_file: keyFile,
  });
  onTestFinished(secure.stop);
  expect(await refusal(`${secure.url}?sslmode=require`)).toMatch(/^muster: .*Add sslrootcert=FILE.*\n$/);

  const owner = new pg.Client(secure.url);
  await owner.connect();
  await owner.query('create role guest login');
  await owner.end();
  const asGuest = `${secure.url.replace('muster@', 'guest@')}?sslmode=require&sslrootcert=${join(folder, 'ca.pem')}`;
  expect(await refusal(asGuest)).toMatch(/^muster: The role in MUSTER_DATABASE_URL lacks rights.*\n$/);
});
