import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { authRoutes, fileRoutes } from '@muster/contract';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { backUp, restore } from '../../src/backup';
import { openContext, openStore } from '../../src/context';
import { allMigrations } from '../../src/migrations';
import { format1 } from '../../src/migrations/format1';
import { seedOrganisation } from '../../src/demo';
import { readConfig } from '../../src/platform/config';
import { migrate } from '../../src/platform/database/migrations';
import { createLogger } from '../../src/platform/log';
import { STORES_FOLDER } from '../fixtures/keptStore';
import { muster } from '../support/cli';
import { dump } from '../support/dump';
import { emptyStore, scratchFolder, testServer } from '../support/testServer';

async function opened(env) {
  const ctx = await openContext(readConfig(env));
  onTestFinished(() => ctx.store.close());
  return ctx;
}

test('a backup made while serving brings back every row, file and sign-in, from SQLite into this engine and back', async () => {
  const source = await testServer({ env: { MUSTER_DATABASE_URL: '' } });
  await seedOrganisation(source.ctx, { people: 200, seed: 3 });
  const zoe = await source.person('Zoë Müller');
  const params = await zoe.call(fileRoutes.upload, { file: { name: 'notes.txt', content: 'ü'.repeat(100_000) } });
  await source.advance();
  const [first, second] = ['first', 'second'].map((name) => join(scratchFolder(), name));
  expect((await muster(['backup', first], source.settings)).code).toBe(0);
  expect(statSync(first).mode & 0o777).toBe(0o600);

  const target = await emptyStore();
  await opened(target);
  expect((await muster(['restore', first], target)).code).toBe(0);
  const restored = await opened(target);
  expect(await dump(restored, ['jobs'])).toEqual(await dump(source.ctx, ['jobs']));

  await backUp(restored, second);
  const embedded = { MUSTER_DATA_DIR: scratchFolder(), MUSTER_DATABASE_URL: '' };
  await restore(readConfig(embedded), second);
  expect(await dump(await opened(embedded))).toEqual(await dump(restored));
  const again = (await testServer({ env: embedded })).withToken(await zoe.token());
  expect((await again.call(authRoutes.me)).name).toBe('Zoë Müller');
  expect(await again.call(fileRoutes.download, { params })).toBe('ü'.repeat(100_000));
});

test('a damaged archive, or a store that is not empty, is refused untouched', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  await ana.call(fileRoutes.upload, { file: { name: 'notes.txt', content: 'Words in the file' } });
  const archive = join(scratchFolder(), 'backup');
  await backUp(server.ctx, archive);
  await server.stop();
  const [bytes, released] = [readFileSync(archive), readFileSync(join(STORES_FOLDER, '0.1.0.muster'))];
  const flipped = (whole, at) => Buffer.from(whole).fill(whole[at] ^ 1, at, at + 1);
  const damages = [
    bytes.subarray(0, -30),
    bytes.subarray(0, bytes.lastIndexOf('checksum')),
    flipped(bytes, bytes.indexOf('in the file')),
    flipped(bytes, bytes.indexOf('"key":') + 10),
    released.subarray(0, -30),
    flipped(released, released.length - 6),
  ];
  const MUSTER_DATA_DIR = join(scratchFolder(), 'new');
  for (const damaged of [...damages, Buffer.from('not an archive'), Buffer.alloc(0)]) {
    writeFileSync(`${archive}.bad`, damaged);
    await expect(restore(readConfig({ MUSTER_DATA_DIR }), `${archive}.bad`)).rejects.toThrow(/damaged/);
  }
  expect(existsSync(MUSTER_DATA_DIR)).toBe(false);

  const used = await opened(server.settings);
  const before = await dump(used);
  await expect(restore(readConfig(server.settings), archive)).rejects.toThrow(/not empty/);
  expect(await dump(used)).toEqual(before);
});

test('a backup names a file that storage has lost, but not one that was removed while it ran', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  const upload = async () => (await ana.call(fileRoutes.upload, { file: { name: 'a.txt', content: 'Notes' } })).fileId;
  const [lost, swept] = [await upload(), await upload()];
  const { ctx } = server;
  await ctx.storage.remove(lost);
  async function read(id) {
    if (id !== swept) return ctx.storage.read(id);
    await ctx.write((tx) => tx.db.deleteFrom('files').where('id', '=', id).execute());
  }
  expect(await backUp({ ...ctx, storage: { ...ctx.storage, read } }, join(scratchFolder(), 'backup'))).toEqual([lost]);
});

test('a restore that fails removes the files that it added, and leaves those that were there', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  const upload = async () => (await ana.call(fileRoutes.upload, { file: { name: 'a.txt', content: 'Notes' } })).fileId;
  const [shared, added] = [await upload(), await upload()];
  const archive = join(scratchFolder(), 'backup');
  await backUp(server.ctx, archive);
  const target = await emptyStore();
  const { storage } = await opened(target);
  await storage.put(shared, await server.ctx.storage.stream(shared));
  // The key is written last, and cannot replace a folder.
  const keyFile = join(target.MUSTER_DATA_DIR, 'secret.key');
  rmSync(keyFile);
  mkdirSync(keyFile);
  await expect(restore(readConfig(target), archive)).rejects.toThrow(/secret\.key/);
  expect([String(await storage.read(shared)), await storage.read(added)]).toEqual(['Notes', undefined]);
});

test('a migration is atomic and follows a copy of the embedded store, and a newer store is refused', async () => {
  const env = await emptyStore();
  const ctx = await opened(env);
  const before = await dump(ctx);
  const addTable = (db) => sql`create table later (id integer)`.execute(db);
  const failing = { ...allMigrations, 'later/1': addTable, 'later/2': () => Promise.reject(new Error('halfway')) };
  await expect(migrate(ctx.store, failing)).rejects.toThrow('halfway');
  expect(await dump(ctx)).toEqual(before);
  const copies = readdirSync(env.MUSTER_DATA_DIR).filter((name) => /before-migration-\d+$/.test(name));
  expect(copies).toHaveLength(ctx.store.engine === 'sqlite' ? 1 : 0);

  await migrate(ctx.store, { ...allMigrations, 'later/1': addTable });
  await expect(openContext(readConfig(env))).rejects.toThrow(/newer release/);
});

test('a backup leaves an older store as it is, and refuses an empty one', async () => {
  const env = await emptyStore();
  const archive = join(scratchFolder(), 'backup');
  expect((await muster(['backup', archive], env)).stderr).toMatch(/no (Muster )?store/);
  const store = await openStore(readConfig(env), createLogger(readConfig(env)));
  onTestFinished(() => store.close());
  await migrate(store, format1);
  expect((await muster(['backup', archive], env)).code).toBe(0);
  expect(await store.db.selectFrom('migrations').selectAll().execute()).toHaveLength(Object.keys(format1).length);
  await restore(readConfig(await emptyStore()), archive);
});

test('a transaction that locks several names holds each of them to its end', async () => {
  const ctx = await opened(await emptyStore());
  const names = ['first', 'with "quotes", {braces} and \\', 'last'];
  const steps = [];
  const holding = (locked, work) =>
    ctx.write(async (tx) => {
      await tx.lock(...locked);
      await sql`select 1`.execute(tx.db);
      await work();
    });
  let others;
  await holding(names, async () => {
    others = names.map((name) => holding([name], () => steps.push('other')));
    await sleep(200);
    steps.push('holder');
  });
  await Promise.all(others);
  expect(steps).toEqual(['holder', 'other', 'other', 'other']);
});

test('a write that fails leaves nothing behind and spares those beside it, wherever it stands', async () => {
  const ctx = await opened(await emptyStore());
  const write = (id) =>
    ctx.write(async ({ db }) => {
      await db.insertInto('streams').values({ id, seq: 1 }).execute();
      if (id.startsWith('bad')) throw new Error(id);
      return id;
    });
  const ids = ['bad first', 'good one', 'bad between', 'good two', 'bad last'];
  expect(await Promise.all(ids.map((id) => write(id).catch((error) => `${error.message} failed`)))).toEqual(
    ids.map((id) => (id.startsWith('bad') ? `${id} failed` : id)),
  );
  const stored = await ctx.db.selectFrom('streams').select('id').orderBy('id').execute();
  expect(stored).toEqual([{ id: 'good one' }, { id: 'good two' }]);
});

test('each write that comes after the store has closed is refused', async () => {
  const ctx = await openContext(readConfig(await emptyStore()));
  await ctx.store.close();
  for (let attempt = 0; attempt < 2; attempt++) await expect(ctx.write(async () => {})).rejects.toThrow();
});

test('the data folder is private, and a store is not opened with another key', async () => {
  const env = await emptyStore();
  await opened(env);
  expect(
    [env.MUSTER_DATA_DIR, join(env.MUSTER_DATA_DIR, 'secret.key')].map((path) => statSync(path).mode & 0o777),
  ).toEqual([0o700, 0o600]);
  await expect(openContext(readConfig({ ...env, MUSTER_SECRET_KEY: 'x'.repeat(32) }))).rejects.toThrow(/another key/);
});

test('metrics are off by default, and need their token', async () => {
  const token = 'a-long-metrics-token';
  const [plain, measured] = [await testServer(), await testServer({ env: { MUSTER_METRICS_TOKEN: token } })];
  const scrape = (server, bearer) => fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${bearer}` } });
  expect([(await scrape(plain, token)).status, (await scrape(measured, 'guess')).status]).toEqual([404, 401]);
  await (await measured.person('Ana')).connect();
  const report = await (await scrape(measured, token)).text();
  expect(report).toContain('\nmuster_sockets 1\n');
  expect(report).toMatch(/\nmuster_timed_work_delay_seconds [\d.]+\n/);
});
