import { publicationRoutes, rollUpRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { dump } from '../support/dump';
import { organisation } from '../tasks/publications/support';
import { nameOf } from './matrix';

const OK = 'ok';
const CALLERS = ['a publisher', 'a region lead', 'a site lead', 'a manager', 'a worker'];

/**
 * What each of `CALLERS` gets, where the publisher has sent a task to everyone in the region. What each may then see is
 * in tests/tasks/publications/sight.test.ts.
 */
const ANSWERS = {
  'GET /publications/options': [OK, OK, OK, OK, OK],
  'GET /publications': [OK, OK, OK, OK, OK],
  'POST /publications/preview': [OK, OK, 403, 403, 403],
  'POST /publications': [OK, OK, OK, 403, 403],
  'GET /publications/:id': [OK, OK, OK, OK, 404],
  'GET /publications/:id/regions': [OK, OK, OK, OK, 404],
  'GET /publications/:id/groups': [OK, OK, OK, OK, 404],
  'GET /publications/:id/people': [OK, OK, OK, OK, 404],
  'GET /publications/:id/photos': [OK, OK, OK, OK, 404],
  'GET /publications/:id/export.csv': [OK, OK, OK, OK, 404],
  'GET /publications/:id/remind': [OK, OK, OK, OK, 404],
  'POST /publications/:id/remind': [OK, OK, OK, 403, 404],
  'PATCH /publications/:id': [OK, 403, 403, 403, 404],
  'PUT /publications/:id/shares/:userId': [OK, 403, 403, 403, 404],
  'DELETE /publications/:id': [OK, 403, 403, 403, 404],
  'POST /publications/:id/hand-over': [OK, 403, 403, 403, 404],
};

const routes = new Map(
  [...Object.values(publicationRoutes), ...Object.values(rollUpRoutes)].map((route) => [nameOf(route), route]),
);

test('every route of published tasks has its answers', () => {
  expect(Object.keys(ANSWERS).sort()).toEqual([...routes.keys()].sort());
});

test.each(CALLERS)('%s may make exactly their calls on published tasks, and a refusal changes nothing', async (who) => {
  const { server, priya, iris, ana, mo, omar, leeds, publish } = await organisation();
  const deputy = await server.person('Pia', { roles: ['publisher'] });
  const toRegion = { groupMode: 'everyone', audience: { regions: ['North'] } };
  const [policy, another] = [await publish(toRegion), await publish(toRegion)];
  const inputs = {
    'POST /publications/preview': { body: toRegion },
    'POST /publications': { body: { title: 'Mine', audience: { siteIds: [leeds.id] } } },
    'PATCH /publications/:id': { body: { title: 'Changed', baseVersion: policy.version } },
    'PUT /publications/:id/shares/:userId': { params: { id: policy.id, userId: deputy.id }, body: { shared: true } },
    'POST /publications/:id/hand-over': { params: another, body: { userId: deputy.id } },
  };
  const column = CALLERS.indexOf(who);
  const caller = [priya, iris, ana, mo, omar][column];
  await caller.token();

  for (const [name, answers] of Object.entries(ANSWERS)) {
    await server.advance();
    const before = answers[column] !== OK && (await dump(server.ctx, ['jobs']));
    const { status } = await caller.attempt(routes.get(name), { params: policy, ...inputs[name] });
    expect(status < 300 ? OK : status, name).toBe(answers[column]);
    if (before) expect(await dump(server.ctx, ['jobs']), name).toEqual(before);
  }
});
