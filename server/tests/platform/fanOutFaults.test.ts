import { randomUUID } from 'node:crypto';
import { accountAdminRoutes, chatRoutes, groupRoutes, MINUTE } from '@muster/contract';
import { publicationRoutes, rollUpRoutes, taskRoutes, trackingRoutes } from '@muster/contract';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openContext } from '../../src/context';
import { createPeople } from '../../src/directory';
import { readConfig } from '../../src/platform/config';
import { end, serveProcess } from '../support/processes';
import { testServer } from '../support/testServer';

/** Several batches of each kind. */
const PEOPLE = 600;
/** Records are prepared this far in the past, so that a timer is due when the server that will be killed starts. */
const BEHIND_MS = 3 * MINUTE;

/** Makes the transaction that notifies this person hang, so that the kill surely lands inside the fan-out. */
async function hangAt(ctx, userId) {
  const when = sql`when (new."userId" = ${sql.lit(userId)})`;
  const run = (statement) => ctx.write((tx) => statement.execute(tx.db));
  if (ctx.store.engine === 'sqlite') {
    await run(sql`create trigger hang before insert on notifications ${when}
      begin select count(*) from users a, users b, users c, users d, users e; end`);
    return () => run(sql`drop trigger hang`);
  }
  await run(
    sql`create function hang() returns trigger language plpgsql as $$ begin perform pg_sleep(600); return new; end $$`,
  );
  await run(sql`create trigger hang before insert on notifications for each row ${when} execute function hang()`);
  return async () => {
    // PostgreSQL notices that the server has died only when the sleep ends.
    await run(sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event = 'PgSleep'`);
    await run(sql`drop trigger hang on notifications`);
  };
}

const notified = async ({ db }) =>
  (await db.selectFrom('notifications').select('userId').where('kind', '=', 'task').execute()).map(
    ({ userId }) => userId,
  );
const countOf = async (query) => (await query.select('id').execute()).length;

const createGroup = (owner, people) =>
  owner.call(chatRoutes.create, { body: { kind: 'group', name: 'Depots', memberIds: people.map(({ id }) => id) } });
const forEveryone = (group, fields) => ({
  title: 'Read this',
  assigneeGroupId: group.id,
  groupMode: 'everyone',
  ...fields,
});
const assign = (owner, group, fields) => owner.call(taskRoutes.create, { body: forEveryone(group, fields) });
async function publishToAll(owner, id) {
  const body = { id, title: 'Read this', audience: { all: true }, groupMode: 'everyone' };
  return owner.call(publicationRoutes.create, { body });
}
const makePublisher = (owner) =>
  owner.call(accountAdminRoutes.update, { params: owner, body: { roles: ['directoryAdmin', 'publisher'] } });
const taskFile = (people) => ({
  name: 'tasks.csv',
  content: ['title,assignee', ...people.map(({ email }, at) => `Return radio ${at},${email}`)].join('\n'),
});

/**
 * Each prepares its records and gives the request that fans out, which is repeated after the kill as the app would.
 * It may also say who must be notified, and what shows that the work has begun.
 */
const FAN_OUTS = {
  async 'assigning a task to everyone in a group'({ owner, people }) {
    const [group, id] = [await createGroup(owner, people), randomUUID()];
    return { request: () => assign(owner, group, { id }) };
  },
  async 'adding people to a group with open tasks'({ owner, people }) {
    const group = await createGroup(owner, people.slice(0, 1));
    for (let number = 0; number < 8; number++) await assign(owner, group);
    const body = { userIds: people.map(({ id }) => id) };
    return {
      request: () => owner.call(groupRoutes.addMembers, { params: { id: group.id }, body }),
      audience: people.slice(1),
    };
  },
  async 'reminding those who are not done'({ owner, people }) {
    const params = await assign(owner, await createGroup(owner, people));
    return { request: () => owner.attempt(trackingRoutes.nudge, { params }) };
  },
  async 'a task falling due'({ owner, people }) {
    await assign(owner, await createGroup(owner, people), { dueAt: new Date().toISOString() });
    return { request: async () => {} };
  },
  async 'publishing a task to everyone'({ owner }) {
    const id = randomUUID();
    await makePublisher(owner);
    return { request: () => publishToAll(owner, id) };
  },
  async 'reminding everyone of a published task'({ owner }) {
    await makePublisher(owner);
    const params = await publishToAll(owner);
    return { request: () => owner.attempt(rollUpRoutes.remind, { params }) };
  },
  async 'importing tasks'({ owner, people }) {
    const input = { query: { id: randomUUID() }, file: taskFile(people) };
    return { request: () => owner.call(trackingRoutes.importTasks, input) };
  },
  async 'changing many tasks'({ owner, people }) {
    const audience = people.slice(0, 100);
    await owner.call(trackingRoutes.importTasks, { file: taskFile(audience) });
    const ids = (await owner.all(trackingRoutes.list, { query: { filter: 'created' } })).map(({ id }) => id);
    const body = { ids, change: { dueDate: '2099-01-02', timeZone: 'UTC' } };
    return {
      request: () => owner.call(trackingRoutes.changeMany, { body }),
      audience,
      hasBegun: async ({ db }) => (await countOf(db.selectFrom('tasks').where('dueDate', '=', '2099-01-02'))) > 0,
    };
  },
};

test.each(Object.keys(FAN_OUTS))(
  'killing the server during %s leaves everyone notified exactly once',
  { timeout: 120_000 },
  async (name) => {
    const server = await testServer({ startAt: new Date(Date.now() - BEHIND_MS).toISOString() });
    const owner = await server.admin();
    await owner.token();
    const fields = Array.from({ length: PEOPLE }, (_, at) => ({ name: `Person ${at}`, email: `p${at}@example.test` }));
    const people = (await server.ctx.write((tx) => createPeople(tx, fields))).sort((a, b) => (a.id < b.id ? -1 : 1));
    const hasNotified = async (ctx) => (await notified(ctx)).length > 0;
    const { request, audience = people, hasBegun = hasNotified } = await FAN_OUTS[name]({ owner, people });
    await server.advance();
    await server.ctx.write((tx) => tx.db.deleteFrom('notifications').execute());
    await server.stop();

    const ctx = await openContext(readConfig(server.settings));
    onTestFinished(() => ctx.store.close());
    const release = await hangAt(ctx, audience.at(-1).id);
    const { child } = await serveProcess(server.settings);
    onTestFinished(() => end(child));
    const interrupted = request().catch((error) => (error.status ? Promise.reject(error) : undefined));
    await expect.poll(() => hasBegun(ctx), { timeout: 60_000 }).toBe(true);
    await end(child);
    await Promise.all([interrupted, release()]);
    expect((await notified(ctx)).length).toBeLessThan(audience.length);

    await server.restart(BEHIND_MS);
    await request();
    await server.advance(MINUTE);
    const others = (await notified(ctx)).filter((id) => id !== owner.id);
    expect(others.sort()).toEqual(audience.map(({ id }) => id));
  },
);
