import {
  chatCommands,
  formRoutes,
  LDAP_PRESETS,
  ROLES,
  siteAdminRoutes,
  siteDeviceRoutes,
  taskTemplateRoutes,
} from '@muster/contract';
import { expect, test } from 'vitest';
import { nameOf } from '../access/matrix';
import { createGroup } from '../support/groups';
import { storedPasskey } from '../support/storedPasskey';
import { testServer } from '../support/testServer';

/**
 * These carry no form that could be stale: each is sent by a switch or a choice, with only the value that was touched.
 * A step's replaced answer stays in the task's timeline.
 */
const LAST_ONE_WINS = [
  'PATCH /admin/groups/:id',
  'PATCH /conversations/:id',
  'PATCH /conversations/:id/members/:userId',
  'PATCH /conversations/:id/topics/:topicId',
  'PATCH /me/notifications',
  'PATCH /tasks/:id/checklist/:itemId',
  'PUT /admin/directory-settings',
  'PUT /admin/ldap/sync/schedule',
  'PUT /me/pin',
  'PUT /me/task-summary',
  'PUT /me/task-time-zone',
  'PUT /people/:id/photo',
  'PUT /posts/:id/vote',
  'PUT /publications/:id/shares/:userId',
  'PUT /tasks/:id/excused/:userId',
];
const SPEAKS_SCIM = /\/scim\/v2\//;

/** For every edit that takes a `base`: its call, a field, and three values that the field can have. */
async function edits(server, maya, ana, wei) {
  const group = await createGroup(maya, [ana]);
  const draft = { conversationId: group.id, clientId: 'first', body: 'Gate 3' };
  const message = await (await maya.connect()).send(chatCommands.send, draft);
  const design = { title: 'Claim', fields: [{ key: 'amount', label: 'Amount', type: 'number' }], steps: [ana.id] };
  const form = await maya.call(formRoutes.create, { body: design });
  const template = await maya.call(taskTemplateRoutes.create, { body: { title: 'Open up' } });
  const site = await maya.call(siteAdminRoutes.create, { body: { name: 'Leeds Depot', region: 'North' } });
  const [region] = await maya.all(siteAdminRoutes.regions);
  const device = await maya.call(siteDeviceRoutes.create, { params: site, body: { name: 'Bay tablet' } });
  const passkey = await storedPasskey(server, maya);
  const sso = {
    ...{ enabled: false, issuer: 'http://127.0.0.1:1', clientId: 'muster', clientSecret: 'sesame', secretIn: 'body' },
    ...{ scopes: 'openid', employeeIdClaim: '', emailClaim: 'email' },
  };
  const ldap = {
    ...LDAP_PRESETS.openLdap,
    ...{ enabled: false, url: 'ldaps://127.0.0.1:1', caCertificate: '', trustEmail: false, signInMethod: 'ldap' },
    ...{ bindDn: 'cn=muster', bindPassword: 'sesame', baseDn: 'dc=example' },
  };
  const words = ['One', 'Two', 'Three'];
  return {
    'PATCH /admin/regions/:id': [{ params: region }, 'leadIds', [[maya.id], [ana.id], [wei.id]]],
    'PATCH /admin/sites/:id': [{ params: site }, 'name', words],
    'PATCH /admin/users/:id': [{ params: ana }, 'title', words],
    'PATCH /groups/:id': [{ params: group }, 'name', words],
    'PATCH /messages/:id': [{ params: message }, 'body', words],
    'PATCH /me/passkeys/:id': [{ params: passkey }, 'name', words],
    'PATCH /sites/:id/devices/:deviceId': [{ params: { id: site.id, deviceId: device.id } }, 'name', words],
    'PUT /admin/organisation': [{}, 'name', words],
    'PUT /admin/ldap': [{ body: ldap }, 'passwordHelp', words],
    'PUT /admin/scim': [{}, 'siteAttribute', words],
    'PUT /admin/sign-in-policy': [{}, 'siteDeviceIdleMinutes', [10, 20, 30]],
    'PUT /admin/sso': [{ body: sso }, 'label', words],
    'PUT /forms/:id': [{ params: form, body: design }, 'title', words],
    'PUT /task-templates/:id': [{ params: template }, 'title', words],
  };
}

test('no edit from a stale form undoes a newer change', async () => {
  const server = await testServer();
  const maya = await server.person('Maya Okafor', { roles: [...ROLES] });
  const examples = await edits(server, maya, await server.person('Ana Ribeiro'), await server.person('Wei Chen'));
  // Tasks and publications have versions instead, and tests of their own.
  const routes = server.ctx.features
    .flatMap((feature) => feature.routes ?? [])
    .map(({ route }) => route)
    .filter(({ method, body, path }) => ['PUT', 'PATCH'].includes(method) && body && !SPEAKS_SCIM.test(path))
    .filter(({ body }) => !body.shape?.baseVersion);
  expect(routes.map(nameOf).sort()).toEqual([...Object.keys(examples), ...LAST_ONE_WINS].sort());

  for (const route of routes.filter((it) => nameOf(it) in examples)) {
    const [{ params, body }, field, [opened, newer, mine]] = examples[nameOf(route)];
    const save = (value, base) => maya.attempt(route, { params, body: { ...body, [field]: value, base } });
    const base = { [field]: opened };
    // The last of these is the stale form, saved with this field untouched.
    for (const answer of [await save(opened, undefined), await save(newer, base), await save(opened, base)])
      expect(answer.status, `${nameOf(route)}: ${answer.body?.message}`).toBeLessThan(300);
    expect(await save(mine, base), nameOf(route)).toMatchObject({
      status: 409,
      body: { code: 'staleEdit', current: { [field]: newer } },
    });
  }
});
