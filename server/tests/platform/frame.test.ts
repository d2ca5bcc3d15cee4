import { authRoutes, HOUR, taskRoutes, trackingRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { queueMail } from '../../src/platform';
import { muster } from '../support/cli';
import { mailbox } from '../support/mailbox';
import { emptyStore, PASSWORD, scratchFolder, testServer } from '../support/testServer';

test('the API describes itself and sends security headers', async () => {
  const response = await fetch(`${(await testServer()).url}/openapi.json`);
  const { paths } = await response.json();
  expect(paths['/tasks'].post.requestBody.content['application/json'].schema.required).toEqual(['title']);
  expect(response.headers.get('content-security-policy')).toContain("script-src 'self';");
});

test('bad input gets a clear error', async () => {
  const ana = await (await testServer()).person('Ana Ribeiro');
  expect((await ana.attempt(taskRoutes.create, { body: { title: 'a\0b' } })).body.fields).toEqual({
    title: 'Contains a character that cannot be stored',
  });
  expect((await ana.attempt(trackingRoutes.list, { query: { cursor: 'nonsense' } })).status).toBe(400);
  expect((await ana.attempt(taskRoutes.create, { body: { title: 'x'.repeat(2 ** 20) } })).status).toBe(413);
});

test('a failed write loses only itself, and sends nothing', async () => {
  const { ctx } = await testServer();
  const signals = [];
  ctx.signalListeners.add((sent) => signals.push(...sent));
  const write = (name) =>
    ctx.write(async (tx) => {
      await tx.db.insertInto('settings').values({ name, value: 'probe' }).execute();
      tx.signal({ type: 'refollow', userIds: [name] });
      if (name === 'b') throw new Error('refused');
    });
  await Promise.allSettled(['a', 'b', 'c'].map(write));
  const stored = await ctx.db
    .selectFrom('settings')
    .select('name')
    .where('value', '=', 'probe')
    .orderBy('name')
    .execute();
  expect(stored).toEqual([{ name: 'a' }, { name: 'c' }]);
  expect(signals.flatMap((signal) => signal.userIds).sort()).toEqual(['a', 'c']);
});

test('timed work is retried across a restart and then runs once', async () => {
  const box = await mailbox();
  const server = await testServer({ env: { ...box.env, MUSTER_LOG_LEVEL: 'silent' } });
  box.refusing = true;
  await server.ctx.write((tx) =>
    queueMail(tx, { to: 'ana@example.test', subject: 'Hello\r\nBcc: x@example.test', text: 'Zoë' }),
  );
  await server.advance();
  await server.restart();
  box.refusing = false;
  await server.advance(HOUR);
  await server.advance(HOUR);
  expect(box.messages).toEqual([{ to: 'ana@example.test', subject: 'Hello Bcc: x@example.test', text: 'Zoë\n' }]);
});

test('a bad setting, a busy port and a data folder in use each get one line', async () => {
  const server = await testServer({ env: { MUSTER_DATABASE_URL: '' } });
  const outcomes = await Promise.all([
    muster(['serve'], { MUSTER_PORT: 'eighty' }),
    muster(['serve'], { MUSTER_DATA_DIR: scratchFolder(), MUSTER_PORT: server.settings.MUSTER_PORT }),
    muster(['serve'], { ...server.settings, MUSTER_PORT: '0' }),
  ]);
  expect(outcomes.map(({ code, stderr }) => [code, stderr])).toEqual([
    [1, 'muster: MUSTER_PORT must be a port number from 0 to 65535.\n'],
    [1, `muster: Port ${server.settings.MUSTER_PORT} is in use. Free it, or set MUSTER_PORT.\n`],
    [
      1,
      `muster: Another Muster server is using ${server.settings.MUSTER_DATA_DIR}. Stop it, or set MUSTER_DATA_DIR.\n`,
    ],
  ]);
});

test('muster admin create makes an admin who can sign in', async () => {
  const env = await emptyStore();
  expect(
    (await muster(['admin', 'create', '--email', 'Maya@example.test', '--name', 'Maya'], env, `${PASSWORD}\n`)).code,
  ).toBe(0);
  const server = await testServer({ env });
  const { user } = await server.anonymous.call(authRoutes.login, {
    body: { email: 'maya@example.test', password: PASSWORD },
  });
  expect(user.roles).toEqual(['directoryAdmin']);
});
