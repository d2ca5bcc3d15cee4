import { randomUUID } from 'node:crypto';
import {
  DAY,
  formRoutes,
  hubRoutes,
  postRoutes,
  ROLES,
  siteAdminRoutes,
  submissionRoutes,
  taskRoutes,
  taskTemplateRoutes,
} from '@muster/contract';
import { expect, test } from 'vitest';
import { mergeEdit, requireSameContent } from '../../src/platform';
import { nameOf } from '../access/matrix';
import { dump } from '../support/dump';
import { createGroup } from '../support/groups';
import { mailbox } from '../support/mailbox';
import { testServer } from '../support/testServer';

/** For every create that takes an id: a valid call, and a correction of its body or else of its path. */
async function creates(maya, ana) {
  const group = await createGroup(maya, [ana]);
  const task = await maya.call(taskRoutes.create, { body: { title: 'Count' } });
  const hub = await maya.call(hubRoutes.create, { body: { name: 'Drivers' } });
  const post = await maya.call(postRoutes.create, { params: hub, body: { type: 'content', body: 'Hello' } });
  const fields = [{ key: 'amount', label: 'Amount', type: 'number' }];
  const design = { title: 'Claim', fields, steps: [ana.id] };
  const form = await maya.call(formRoutes.create, { body: design });
  const site = await maya.call(siteAdminRoutes.create, { body: { name: 'Leeds Depot' } });
  const saveDraft = () => maya.call(submissionRoutes.save, { body: { templateId: form.id, answers: {}, draft: true } });
  return {
    'POST /sites/:id/devices': [{ params: site, body: { name: 'Bay tablet' } }, { name: 'Gate tablet' }],
    'POST /admin/users': [{ body: { name: 'Wei', email: 'wei@example.test' } }, { name: 'Wei Chen' }],
    'POST /admin/invitations': [{ body: { name: 'Sam', email: 'sam@example.test' } }, { name: 'Sam Idowu' }],
    'POST /admin/api-tokens': [{ body: { name: 'HR feed', scopes: ['scim'] } }, { scopes: ['tasks'] }],
    'POST /announcements': [{ body: { title: 'Gate 3 closed', body: 'Ice' } }, { title: 'Gate 4 closed' }],
    'POST /conversations': [{ body: { kind: 'group', name: 'Yard', memberIds: [] } }, { memberIds: [ana.id] }],
    'POST /conversations/:id/topics': [{ params: group, body: { name: 'Budget' } }, { name: 'Rota' }],
    'POST /forms': [{ body: design }, { sharedWith: ['all'] }],
    'POST /submissions': [{ body: { templateId: form.id, answers: { amount: 100 } } }, { answers: { amount: 1000 } }],
    'POST /submissions/:id/copy': [{ params: await saveDraft() }, {}, await saveDraft()],
    'POST /hubs': [{ body: { name: 'Yard' } }, { description: 'All about it' }],
    'POST /hubs/:id/posts': [{ params: hub, body: { type: 'content', body: 'Five' } }, { body: 'Six' }],
    'POST /posts/:id/replies': [{ params: post, body: { body: 'Yes' } }, { body: 'No' }],
    'POST /tasks': [{ body: { title: 'Sweep' } }, { priority: 'high' }],
    'POST /tasks/:id/comments': [{ params: task, body: { body: 'Done' } }, { body: 'Not done' }],
    'POST /publications': [{ body: { title: 'Recall', audience: { groupIds: [group.id] } } }, { title: 'Lot 2291' }],
    'POST /task-templates': [{ body: { title: 'Open up' } }, { title: 'Close down' }],
  };
}

const takesId = (schema) => !!schema && (!!schema.shape?.id || !!schema.options?.some(takesId));

test('every create with an id makes one record when repeated, and refuses that id with other content', async () => {
  const server = await testServer({ env: (await mailbox()).env });
  const [maya, ana] = [await server.person('Maya Okafor', { roles: [...ROLES] }), await server.person('Ana Ribeiro')];
  const examples = await creates(maya, ana);
  const routes = server.ctx.features
    .flatMap((feature) => feature.routes ?? [])
    .map(({ route }) => route)
    .filter((route) => route.method === 'POST' && takesId(route.body));
  expect(Object.keys(examples).sort()).toEqual(routes.map(nameOf).sort());

  for (const route of routes) {
    const [{ params, body }, correction, otherParams] = examples[nameOf(route)];
    const id = randomUUID();
    const send = (changes = {}, at = params) => maya.attempt(route, { params: at, body: { ...body, id, ...changes } });
    for (const answer of await Promise.all([send(), send()]))
      expect(answer.body.id ?? answer.body.user?.id, `${nameOf(route)}: ${answer.body.message}`).toBe(id);
    await server.advance();
    const before = await dump(server.ctx, ['jobs']);
    expect(await send(correction, otherParams), nameOf(route)).toMatchObject({
      status: 409,
      body: { code: 'alreadySent' },
    });
    expect(await dump(server.ctx, ['jobs'])).toEqual(before);
  }
});

test('a refused create leaves its id free, and a repeat is recognised after the record was edited', async () => {
  const ana = await (await testServer()).person('Ana Ribeiro');
  const body = { id: randomUUID(), title: 'Sweep' };
  const refused = await ana.attempt(taskRoutes.create, { body: { ...body, assigneeUserId: randomUUID() } });
  expect(refused.status).toBe(400);
  const task = await ana.call(taskRoutes.create, { body });
  await ana.call(taskRoutes.update, { params: task, body: { title: 'Mop', baseVersion: task.version } });
  expect(await ana.call(taskRoutes.create, { body: { title: ' Sweep ', id: body.id } })).toMatchObject({
    title: 'Mop',
  });
});

test('a stale edit of a task template keeps the newer change', async () => {
  const ana = await (await testServer()).person('Ana Ribeiro');
  const base = { title: 'Open up', priority: 'normal' };
  const params = await ana.call(taskTemplateRoutes.create, { body: base });
  const edit = (changes) => ana.attempt(taskTemplateRoutes.replace, { params, body: { ...base, ...changes, base } });
  await edit({ priority: 'high' });
  expect((await edit({ title: 'Unlock' })).body).toMatchObject({ title: 'Unlock', priority: 'high' });
  expect((await edit({ title: 'Open' })).body.code).toBe('staleEdit');
});

test.each([
  ['only this edit changed it', 'a', 'a', 'b', 'b'],
  ['only someone else changed it', 'a', 'b', 'a', 'b'],
  ['the edit is repeated', 'a', 'b', 'b', 'b'],
  ['blank is written in two ways', '', null, 'b', 'b'],
  ['keys are in another order', { x: 1, y: 2 }, { y: 2, x: 1 }, null, null],
])('an edit is merged when %s', (_, base, current, sent, merged) => {
  expect(mergeEdit({ field: current }, { field: sent, base: { field: base } })).toEqual({ field: merged });
});

test('digests are forgotten after 90 days, and a retry after that still makes no second record', async () => {
  const server = await testServer();
  const ana = await server.person('Ana Ribeiro');
  const send = (id, title) => ana.attempt(taskRoutes.create, { body: { id, title } });
  const [old, recent] = [randomUUID(), randomUUID()];
  await send(old, 'Count');
  await server.ctx.write(async (tx) => {
    for (let at = 0; at < 1500; at++) await requireSameContent(tx, ana, randomUUID(), at);
  });
  await server.advance(2 * DAY);
  await send(recent, 'Sweep');
  await server.advance(89 * DAY);
  expect(await server.ctx.db.selectFrom('createRequests').select('id').execute()).toEqual([{ id: recent }]);
  expect((await send(recent, 'Mop')).body.code).toBe('alreadySent');
  expect((await send(old, 'Count')).body).toMatchObject({ id: old, title: 'Count' });
  expect(await server.ctx.db.selectFrom('tasks').select('id').execute()).toHaveLength(2);
});
