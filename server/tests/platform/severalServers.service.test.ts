import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  accountAdminRoutes,
  chatCommands,
  fileRoutes,
  groupRoutes,
  MAX_FILE_BYTES,
  platformRoutes,
  taskRoutes,
} from '@muster/contract';
import { expect, onTestFinished, test } from 'vitest';
import { queueMail } from '../../src/platform';
import { cluster } from '../support/cluster';
import { createGroup } from '../support/groups';
import { mailbox } from '../support/mailbox';
import { startMixedWrites } from '../support/mixedWrites';
import { createDatabase, startPostgres } from '../support/postgres';
import { end } from '../support/processes';
import { startS3 } from '../support/s3';

const say = (live, group, body) => live.send(chatCommands.send, { conversationId: group.id, clientId: body, body });

test('messages, task updates and revocation cross processes, and timed work runs once', async () => {
  const box = await mailbox();
  const { home, others, via } = await cluster(box.env);
  const [maya, ana, wei] = [await home.admin(), await home.person('Ana Ribeiro'), await home.person('Wei Chen')];
  const [anaLive, weiLive] = [await via(ana, others[0]).connect(), await via(wei, others[1]).connect()];
  const group = await createGroup(maya, [ana, wei]);
  await expect.poll(() => weiLive.records('conversation:update')).not.toEqual([]);
  await weiLive.catchUp();
  const message = await say(anaLive, group, 'Across');
  await expect.poll(() => weiLive.records('message:new')).toEqual([message]);
  await via(ana, others[0]).call(taskRoutes.create, { body: { title: 'Order gloves', assigneeUserId: wei.id } });
  await expect.poll(() => weiLive.records('task:update')).toMatchObject([{ title: 'Order gloves' }]);
  await maya.call(accountAdminRoutes.update, { params: wei, body: { status: 'disabled' } });
  await expect.poll(() => weiLive.socket.connected).toBe(false);

  const subjects = Array.from({ length: 60 }, (_, number) => `Timed ${number}`);
  await home.ctx.write(async (tx) => {
    for (const subject of subjects)
      await queueMail({ ...tx, now: () => tx.now() + 1000 }, { to: ana.email, subject, text: '' });
  });
  await expect
    .poll(() => home.ctx.db.selectFrom('jobs').selectAll().where('kind', '=', 'mail').execute(), { timeout: 30_000 })
    .toEqual([]);
  expect(
    box.messages
      .map(({ subject }) => subject)
      .filter((subject) => subject.startsWith('Timed'))
      .sort(),
  ).toEqual(subjects.sort());
});

test('while Redis is away access is still taken away, and afterwards clients are told to catch up', async () => {
  const { redis, home, others, via } = await cluster();
  const [maya, ana, wei, sam] = [
    await home.admin(),
    await home.person('Ana'),
    await home.person('Wei'),
    await home.person('Sam'),
  ];
  const group = await createGroup(maya, [ana, wei, sam]);
  const [anaLive, weiLive, samLive] = await Promise.all(
    [ana, wei, sam].map((person) => via(person, others[0]).connect()),
  );
  await redis.stop();
  await maya.call(groupRoutes.removeMember, { params: { id: group.id, userId: wei.id } });
  await maya.call(accountAdminRoutes.update, { params: sam, body: { status: 'disabled' } });
  await expect.poll(() => samLive.records('session:end')).toEqual([{ code: 'disabled' }]);
  const leaked = [];
  weiLive.socket.on('message:new', (message) => leaked.push(message));
  await sleep(200);
  await say(anaLive, group, 'Same server');
  await say(await maya.connect(), group, 'Other server');

  anaLive.received.length = 0;
  await redis.start();
  await expect.poll(() => anaLive.records('sync:needed')).not.toEqual([]);
  await anaLive.catchUp();
  expect(anaLive.records('message:new').map(({ body }) => body)).toContain('Other server');
  expect(leaked).toEqual([]);
});

test(
  'stopping or killing a server, or restarting Redis or PostgreSQL, loses nothing acknowledged',
  { timeout: 180_000 },
  async () => {
    const postgres = await startPostgres({ fsync: 'on' });
    onTestFinished(postgres.stop);
    const { redis, home, others, another } = await cluster({ MUSTER_DATABASE_URL: await createDatabase(postgres.url) });
    const people = await Promise.all(['Ana', 'Wei', 'Sam', 'Tomas'].map((name) => home.person(name)));
    const writes = await startMixedWrites(people, () => others.map(({ url }) => url));
    const readiness = async () => (await home.anonymous.attempt(platformRoutes.ready)).status;

    for (const [at, signal] of ['SIGTERM', 'SIGKILL'].entries()) {
      await writes.progress();
      await end(others[at].child, signal);
      expect(others[at].child.exitCode).toBe(signal === 'SIGTERM' ? 0 : null);
      others[at] = await another();
    }
    await redis.stop();
    await writes.progress();
    await redis.start();
    postgres.halt();
    expect(await readiness()).toBe(503);
    postgres.start();
    await writes.progress();
    expect(await readiness()).toBe(200);
    await writes.finish();
  },
);

test(
  'a file stored in S3 through one server is read through another, and a refused one leaves nothing',
  { timeout: 180_000 },
  async () => {
    const s3 = await startS3();
    const { home, others, via } = await cluster({ MUSTER_S3_URL: s3.url });
    const ana = await home.person('Ana Ribeiro');
    const content = randomBytes(4 * 2 ** 20).toString('hex');
    const params = await via(ana, others[0]).call(fileRoutes.upload, { file: { name: 'large.txt', content } });
    expect((await via(ana, others[1]).call(fileRoutes.download, { params })) === content).toBe(true);
    expect(
      (await ana.attempt(fileRoutes.upload, { file: { name: 'big', content: Buffer.alloc(MAX_FILE_BYTES + 1) } }))
        .status,
    ).toBe(413);
    expect(await s3.keys()).toEqual([params.fileId]);
  },
);
