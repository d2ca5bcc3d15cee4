import { MINUTE } from '@muster/contract';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openContext } from '../../src/context';
import { readConfig } from '../../src/platform/config';
import { mailbox } from '../support/mailbox';
import { end, serveProcess } from '../support/processes';
import { testServer } from '../support/testServer';
import { addPeople, FAN_OUTS, MAIL_FAN_OUTS } from './fanOuts';

/** Several batches of each kind. */
const PEOPLE = 600;
/** Records are prepared this far in the past, so that a timer is due when the server that will be killed starts. */
const BEHIND_MS = 3 * MINUTE;
const UNSEEN_MS = 10 * MINUTE;

/** Makes the transaction that tells this person hang, so that the kill surely lands inside the fan-out. */
async function hangAt(ctx, [table, column], userId) {
  const when = sql`when (new.${sql.id(column)} = ${sql.lit(userId)})`;
  const run = (statement) => ctx.write((tx) => statement.execute(tx.db));
  if (ctx.store.engine === 'sqlite') {
    await run(sql`create trigger hang before insert on ${sql.id(table)} ${when}
      begin select count(*) from users a, users b, users c, users d, users e; end`);
    return () => run(sql`drop trigger hang`);
  }
  await run(
    sql`create function hang() returns trigger language plpgsql as $$ begin perform pg_sleep(600); return new; end $$`,
  );
  await run(sql`create trigger hang before insert on ${sql.id(table)} for each row ${when} execute function hang()`);
  return async () => {
    // PostgreSQL notices that the server has died only when the sleep ends.
    await run(sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event = 'PgSleep'`);
    await run(sql`drop trigger hang on ${sql.id(table)}`);
  };
}

const notified = async ({ db }) =>
  (await db.selectFrom('notifications').select('userId').where('kind', '=', 'task').execute()).map(
    ({ userId }) => userId,
  );
const queuedMail = async ({ db }) =>
  (await db.selectFrom('jobs').select('subjectId').where('subjectId', 'is not', null).execute()).map(
    ({ subjectId }) => subjectId,
  );

async function prepare(fanOut, behindMs, env = {}) {
  const server = await testServer({ env, startAt: new Date(Date.now() - behindMs).toISOString() });
  const owner = await server.admin();
  await owner.token();
  const people = await addPeople(server.ctx, PEOPLE);
  const prepared = await fanOut({ ctx: server.ctx, owner, people });
  await server.advance();
  return { server, owner, audience: people, ...prepared };
}

/** Kills a server process after the work has begun, and before it has stored what tells the last person. */
async function killHalfway({ server, request, audience, hasBegun }, told, record) {
  await server.stop();
  const ctx = await openContext(readConfig(server.settings));
  onTestFinished(() => ctx.store.close());
  const release = await hangAt(ctx, record, audience.at(-1).id);
  const { child } = await serveProcess(server.settings);
  onTestFinished(() => end(child));
  const interrupted = request().catch((error) => (error.status ? Promise.reject(error) : undefined));
  await expect.poll(async () => hasBegun?.(ctx) ?? (await told(ctx)).length > 0, { timeout: 60_000 }).toBe(true);
  await end(child);
  await Promise.all([interrupted, release()]);
  expect((await told(ctx)).length).toBeLessThan(audience.length);
}

test.each(Object.keys(FAN_OUTS))(
  'killing the server during %s leaves everyone notified exactly once',
  { timeout: 120_000 },
  async (name) => {
    const prepared = await prepare(FAN_OUTS[name], BEHIND_MS);
    const { server, owner, request, audience } = prepared;
    await server.ctx.write((tx) => tx.db.deleteFrom('notifications').execute());
    await killHalfway(prepared, notified, ['notifications', 'userId']);

    await server.restart(BEHIND_MS);
    await request();
    await server.advance(MINUTE);
    const others = (await notified(server.ctx)).filter((id) => id !== owner.id);
    expect(others.sort()).toEqual(audience.map(({ id }) => id));
  },
);

test.each(Object.keys(MAIL_FAN_OUTS))(
  'killing the server during %s leaves everyone mailed exactly once',
  { timeout: 120_000 },
  async (name) => {
    const box = await mailbox();
    const behindMs = UNSEEN_MS + BEHIND_MS;
    const prepared = await prepare(MAIL_FAN_OUTS[name], behindMs, { ...box.env, MUSTER_LOG_LEVEL: 'silent' });
    const { server, audience } = prepared;
    // A mail that is being handed over at the kill may arrive twice, which no sender can prevent.
    box.refusing = true;
    await killHalfway(prepared, queuedMail, ['jobs', 'subjectId']);

    box.refusing = false;
    await server.restart(behindMs + BEHIND_MS);
    await server.advance(MINUTE);
    expect(box.messages.map(({ to }) => to).sort()).toEqual(audience.map(({ email }) => email).sort());
  },
);
