import { randomUUID } from 'node:crypto';
import { fillPath, platformRoutes } from '@muster/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startSession } from '../../src/accounts';
import { seedOrganisation } from '../../src/demo';
import { CAST } from '../../src/demo/people';
import { commandHandlers } from '../../src/platform/sockets/server';
import { junk, nearlyValid } from '../support/oddInput';
import { testServer } from '../support/testServer';

const RUNS = Number(process.env.RUNS ?? 25);
const SEED = Number(process.env.SEED ?? 11);
const UPLOADS = ['', '\0\0\0', 'email,name\n"unclosed', 'PK\x03\x04broken', 'title,email\n\0,\ud800', '\xff\xfe\x00'];

/** The demo organisation, its admin, and ids of the records that she is likely to reach, by a field's or route's name. */
async function populated() {
  const server = await testServer({ env: { MUSTER_RATE_FACTOR: '1000' } });
  const { ctx } = server;
  await seedOrganisation(ctx, { people: 100, seed: 1 });
  const maya = await ctx.db.selectFrom('users').selectAll().where('email', '=', CAST.maya.email).executeTakeFirst();
  const idsByTable = await ctx.store.snapshot(async ({ tables, rowsOf }) => {
    const found = {};
    for (const table of tables) {
      for await (const rows of rowsOf(table))
        found[table] ??= rows
          .map(({ id }) => id)
          .filter((id) => /^[\da-f-]{36}$/.test(id) && id !== maya.id)
          .slice(0, 6);
    }
    return found;
  });
  const TABLES = {
    user: 'users',
    people: 'users',
    member: 'users',
    mention: 'users',
    step: 'users',
    group: 'conversations',
    form: 'formTemplates',
    template: 'formTemplates',
  };
  function idsFor(name) {
    const stem = (table) => table.toLowerCase().replace(/s$/, '');
    const matching = [
      ...Object.entries(TABLES),
      ...Object.keys(idsByTable).map((table) => [stem(table), table]),
    ].filter(([word]) => name.toLowerCase().includes(word));
    return [randomUUID(), ...matching.flatMap(([, table]) => idsByTable[table] ?? [])];
  }
  // Signed in afresh for each route, since some routes sign her out.
  const signIn = async () => server.withToken((await ctx.write((tx) => startSession(tx, maya))).accessToken);
  return { server, idsFor, signIn };
}

const sample = (arbitrary) => fc.sample(arbitrary, { seed: SEED, numRuns: RUNS });
const briefly = (input) => JSON.stringify(input).slice(0, 300);

test('no malformed, oversized, nested or odd input to any route gives a 5xx', { timeout: 600_000 }, async () => {
  const { server, idsFor, signIn } = await populated();
  const routes = server.ctx.features.flatMap((feature) => feature.routes ?? []).map(({ route }) => route);
  const faults = new Map();
  // Deletions go last, so that the other routes still find their records.
  for (const route of routes.sort((a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'))) {
    const authorization = `Bearer ${await (await signIn()).token()}`;
    const part = (schema) =>
      schema
        ? nearlyValid(schema, (name) => idsFor(name === 'id' ? route.path.split('/:')[0] : name))
        : fc.constant({});
    const body = fc.oneof({ weight: 6, arbitrary: part(route.body) }, { weight: 1, arbitrary: junk });
    for (const input of sample(
      fc.record({ params: part(route.params), query: part(route.query), body, upload: fc.constantFrom(...UPLOADS) }),
    )) {
      const asText = (values) =>
        Object.fromEntries(
          Object.entries(values).map(([key, value]) => [
            key,
            (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 3000).toWellFormed(),
          ]),
        );
      const form = new FormData();
      form.append('file', new Blob([input.upload]), 'odd\u202e.csv');
      const response = await fetch(
        `${server.url}${fillPath(route, asText(input.params))}?${new URLSearchParams(asText(input.query))}`,
        {
          method: route.method,
          redirect: 'manual',
          headers: { authorization, ...(!route.upload && { 'content-type': 'application/json' }) },
          body: route.method === 'GET' ? undefined : route.upload ? form : JSON.stringify(input.body),
        },
      );
      await response.arrayBuffer();
      if (response.status >= 500) faults.set(`${route.method} ${route.path}`, briefly(input));
    }
  }
  expect(Object.fromEntries(faults)).toEqual({});
  await server.advance();
  expect(await server.ctx.db.selectFrom('jobs').select('kind').where('attempts', '>', 0).execute()).toEqual([]);
});

test('no such input to any socket event is a server fault', { timeout: 600_000 }, async () => {
  const { server, idsFor, signIn } = await populated();
  const live = await (await signIn()).connect();
  const faults = new Map();
  for (const { command } of commandHandlers(server.ctx)) {
    for (const payload of [...sample(nearlyValid(command.payload, idsFor)), ...sample(junk)]) {
      const answer = await live.attempt(command, payload);
      if (answer.error?.code === 'serverFault') faults.set(command.event, briefly(payload));
    }
  }
  expect(Object.fromEntries(faults)).toEqual({});
  live.socket.emit('message:send', 'x'.repeat(2 ** 21));
  await expect.poll(() => live.socket.connected).toBe(false);
  expect(await server.anonymous.call(platformRoutes.health)).toEqual({ status: 'ok' });
});
