import { accountAdminRoutes, authRoutes, chatRoutes, ROLES, trackingRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { commandHandlers } from '../../src/platform/sockets/server';
import { dump } from '../support/dump';
import { testServer } from '../support/testServer';
import { BY_ROLE, nameOf, OPEN, privateCalls, PUBLIC } from './matrix';
import { privateRecords } from './world';

async function setting() {
  const server = await testServer();
  const owner = await server.person('Maya Okafor', { roles: [...ROLES], department: 'Board' });
  const [colleague, outsider, removed, disabled] = await Promise.all(
    ['Ana', 'Otto', 'Remy', 'Dee'].map((name) => server.person(name)),
  );
  const records = await privateRecords({ owner, colleague, members: [removed, disabled], now: server.now() });
  await Promise.all([outsider, removed, disabled].map((person) => person.token()));
  await owner.call(chatRoutes.removeMember, { params: { id: records.group.id, userId: removed.id } });
  await owner.call(accountAdminRoutes.update, { params: disabled, body: { status: 'disabled' } });
  const email = 'new@example.test';
  const { temporaryPassword: password } = await owner.call(accountAdminRoutes.create, {
    body: { email, name: 'New Admin', roles: [...ROLES] },
  });
  const { ticket } = await server.anonymous.call(authRoutes.login, { body: { email, password } });
  await server.advance();

  const routes = server.ctx.features.flatMap((feature) => feature.routes ?? []).map(({ route }) => route);
  const commands = commandHandlers(server.ctx).map(({ command }) => command);
  const calls = privateCalls(records);
  const anyParams = { params: new Proxy({}, { get: () => owner.id }) };

  /** Each one's status, or for an event its error code. */
  async function outcomes(client, definitions, live = undefined) {
    const results = {};
    for (const definition of definitions) {
      const name = nameOf(definition);
      results[name] = definition.event
        ? ((await live.attempt(definition, calls[name])).error?.code ?? 'ok')
        : (await client.attempt(definition, calls[name] ?? anyParams)).status;
    }
    return results;
  }
  const privates = Object.keys(calls).map((name) =>
    [...routes, ...commands].find((definition) => nameOf(definition) === name),
  );
  return {
    server,
    records,
    routes,
    commands,
    calls,
    privates,
    outcomes,
    outsider,
    removed,
    disabled,
    halfSignedIn: server.withToken(ticket),
  };
}

const except = (results, ...allowed) =>
  Object.fromEntries(Object.entries(results).filter(([, outcome]) => !allowed.includes(outcome)));
const needsRole = (route) => route.path?.startsWith('/admin/') || BY_ROLE.includes(nameOf(route));
/** Timed work moves on by itself. */
const stored = (server) => dump(server.ctx, ['jobs']);

test('every route and event has its place in the matrix', async () => {
  const { routes, commands, calls } = await setting();
  const placed = [...PUBLIC, ...OPEN, ...Object.keys(calls), ...routes.filter(needsRole).map(nameOf)];
  expect([...routes, ...commands].map(nameOf).sort()).toEqual(placed.sort());
  expect(
    routes
      .filter(({ access }) => access === 'public')
      .map(nameOf)
      .sort(),
  ).toEqual([...PUBLIC].sort());
});

test('someone anonymous, half signed in or disabled is refused everywhere, and changes nothing', async () => {
  const { server, routes, outcomes, disabled, halfSignedIn } = await setting();
  const closed = routes.filter((route) => !PUBLIC.includes(nameOf(route)));
  const before = await stored(server);
  for (const [client, status, code] of [
    [server.anonymous, 401, 'signedOut'],
    [halfSignedIn, 401, 'signedOut'],
    [disabled, 403, 'disabled'],
  ]) {
    expect(except(await outcomes(client, closed), status)).toEqual({});
    await expect(client.connect()).rejects.toMatchObject({ data: { code } });
  }
  expect(await stored(server)).toEqual(before);
});

test('an outsider or a removed member reaches no private record and no admin route, and changes nothing', async () => {
  const { server, routes, calls, privates, outcomes, outsider, removed } = await setting();
  const before = await stored(server);
  for (const person of [outsider, removed]) {
    const refusals = await outcomes(person, privates, await person.connect());
    expect(except(refusals, 404, 'notFound')).toEqual({
      // People and posts are visible to all, so these say "not allowed" rather than "not found".
      'PUT /people/:id/photo': 403,
      'DELETE /posts/:id': 403,
      // Here the group is a filter on the tasks that the caller may see, of which there are none.
      'GET /tasks/tracking': 200,
      'GET /tasks/tracking/people': 200,
    });
    expect((await person.call(trackingRoutes.figures, calls['GET /tasks/tracking'])).open).toBe(0);
    expect(await person.all(trackingRoutes.workloads, calls['GET /tasks/tracking/people'])).toEqual([]);
    expect(except(await outcomes(person, routes.filter(needsRole)), 403)).toEqual({});
    for (const route of routes.filter((it) => it.method === 'GET' && OPEN.includes(nameOf(it)))) {
      const { body } = await person.attempt(route, {
        params: { id: person.id },
        query: route.path.startsWith('/tasks') ? { filter: 'team' } : {},
      });
      expect(JSON.stringify(body), route.path).not.toContain('Private');
    }
  }
  expect(await stored(server)).toEqual(before);
});

test("the matrix's calls are valid: their owner is never told that one is malformed or not found", async () => {
  const { records, privates, outcomes } = await setting();
  const results = await outcomes(records.owner, privates, records.live);
  expect(except(results, 200, 201, 204, 403, 409, 'ok', 'forbidden', 'conflict')).toEqual({});
});
