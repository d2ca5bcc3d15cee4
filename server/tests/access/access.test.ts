import { accountAdminRoutes, authRoutes, groupRoutes, ROLES, trackingRoutes } from '@muster/contract';
import { pinRoutes, siteAdminRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { commandHandlers } from '../../src/platform/sockets/server';
import { enrolledDevice, PIN } from '../siteDevices/support';
import { dump } from '../support/dump';
import { PASSWORD, testServer } from '../support/testServer';
import { BY_ROLE, nameOf, OPEN, privateCalls, PUBLIC } from './matrix';
import { makeWorld } from './world';

async function setting() {
  const server = await testServer();
  const world = await makeWorld(server);
  const { owner, outsider, removed, disabled, group, socketOf } = world;
  const calls = await privateCalls(world);
  await Promise.all([outsider, removed, disabled].map((person) => person.token()));
  await owner.call(groupRoutes.removeMember, { params: { id: group.id, userId: removed.id } });
  await owner.call(accountAdminRoutes.update, { params: disabled, body: { status: 'disabled' } });
  const email = 'new@example.test';
  const { temporaryPassword: password } = await owner.call(accountAdminRoutes.create, {
    body: { email, name: 'New Admin', roles: [...ROLES] },
  });
  const { ticket } = await server.anonymous.call(authRoutes.login, { body: { email, password } });
  await server.advance();
  // A timer that fired meanwhile, such as a call's, would look like a change made by a refused request.
  await server.ctx.write((tx) => tx.db.deleteFrom('jobs').execute());

  const routes = server.ctx.features.flatMap((feature) => feature.routes ?? []).map(({ route }) => route);
  const commands = commandHandlers(server.ctx).map(({ command }) => command);
  const anyParams = { params: new Proxy({}, { get: () => owner.id }) };

  /** Each one's status, or for an event its error code. `callerOf` gets the person whom the call names, if any. */
  async function outcomes(callerOf, definitions) {
    const results = {};
    for (const definition of definitions) {
      const name = nameOf(definition);
      const { by, outsiderGets, ...input } = calls[name] ?? anyParams;
      const caller = callerOf(by);
      results[name] = definition.event
        ? ((await (await socketOf(caller)).attempt(definition, input)).error?.code ?? 'ok')
        : (await caller.attempt(definition, input)).status;
    }
    return results;
  }
  const privates = Object.keys(calls).map((name) =>
    [...routes, ...commands].find((definition) => nameOf(definition) === name),
  );
  return {
    server,
    owner,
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
    expect(except(await outcomes(() => client, closed), status)).toEqual({});
    await expect(client.connect()).rejects.toMatchObject({ data: { code } });
  }
  expect(await stored(server)).toEqual(before);
});

test('an outsider or a removed member reaches no private record and no admin route, and changes nothing', async () => {
  const { server, routes, calls, privates, outcomes, outsider, removed } = await setting();
  const before = await stored(server);
  const otherAnswers = Object.fromEntries(
    Object.entries(calls).flatMap(([name, { outsiderGets }]) => (outsiderGets ? [[name, outsiderGets]] : [])),
  );
  for (const person of [outsider, removed]) {
    expect(except(await outcomes(() => person, privates), 404, 'notFound')).toEqual(otherAnswers);
    expect((await person.call(trackingRoutes.figures, calls['GET /tasks/tracking'])).open).toBe(0);
    expect(await person.all(trackingRoutes.workloads, calls['GET /tasks/tracking/people'])).toEqual([]);
    expect(except(await outcomes(() => person, routes.filter(needsRole)), 403)).toEqual({});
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

test("a site lead reaches no admin route, nobody's private records and no other site", async () => {
  const { server, owner, routes, calls, privates, outcomes, outsider } = await setting();
  const site = await owner.call(siteAdminRoutes.create, { body: { name: 'Elsewhere' } });
  await owner.call(siteAdminRoutes.update, { params: site, body: { leadIds: [outsider.id] } });
  await server.advance();
  const before = await stored(server);
  const refusedAlready = privates.filter((call) => calls[nameOf(call)].outsiderGets !== 200);
  const results = await outcomes(() => outsider, [...refusedAlready, ...routes.filter(needsRole)]);
  expect(except(results, 400, 403, 404, 'notFound')).toEqual({});
  expect(await stored(server)).toEqual(before);
});

/** Each would add or change a way in, or prove identity. */
const WAYS_IN = {
  'PUT /me/pin': { pin: '739104' },
  'DELETE /me/pin': undefined,
  'POST /me/confirm': { password: PASSWORD },
  'POST /me/password': { currentPassword: PASSWORD, newPassword: 'harbour velvet acorn thunder' },
  'POST /me/second-factor/enrolment': {},
  'POST /me/second-factor': { ticket: 'ticket', code: '123456' },
  'DELETE /me/second-factor': undefined,
  'POST /me/second-factor/recovery-codes': {},
  'POST /me/passkeys/options': {},
  'DELETE /me/sessions': undefined,
};

test('the PIN sign-in of a lead who holds every role has no role, no power of a lead and no way to get more', async () => {
  const { server, owner, routes, calls, outcomes, outsider } = await setting();
  const { params: site, by: lead } = calls['GET /sites/:id/devices'];
  await owner.call(accountAdminRoutes.update, { params: owner, body: { siteId: site.id } });
  await owner.call(siteAdminRoutes.update, { params: site, body: { leadIds: [owner.id, lead.id] } });
  await owner.call(pinRoutes.set, { body: { pin: PIN } });
  await owner.call(trackingRoutes.createFeed);
  const byPin = await (await enrolledDevice(server, owner, site, 'Desk')).signIn({ username: owner.email });
  await server.advance();
  const before = await stored(server);

  expect([byPin.user.roles, (await byPin.call(authRoutes.me)).roles]).toEqual([[], []]);
  expect((await byPin.call(trackingRoutes.preferences)).feedUrl).toBeNull();
  const powers = routes.filter(({ path }) => /^\/(sites\/:id|sponsored\/:id\/)/.test(path));
  expect(except(await outcomes(() => byPin, [...routes.filter(needsRole), ...powers]), 403)).toEqual({});
  const others = [
    ...Object.entries(WAYS_IN).map(([name, body]) => [routes.find((route) => nameOf(route) === name), { body }]),
    [trackingRoutes.createFeed, {}],
    [groupRoutes.removeMember, { params: { id: site.id, userId: lead.id } }],
    [groupRoutes.addMembers, { params: site, body: { userIds: [outsider.id] } }],
  ];
  for (const [route, input] of others)
    expect((await byPin.attempt(route, input)).body.code, nameOf(route)).toBe('pinSignIn');
  expect(await stored(server)).toEqual(before);
});

test('every private call succeeds for someone who may make it', async () => {
  const { owner, privates, outcomes } = await setting();
  const results = await outcomes((by = owner) => by, privates);
  expect(except(results, 200, 201, 202, 204, 'ok')).toEqual({});
});
