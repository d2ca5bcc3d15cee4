import { accountAdminRoutes, leftWorkRoutes, pinRoutes, siteAdminRoutes } from '@muster/contract';
import { enrolledDevice, PIN } from '../../siteDevices/support';

export const PUBLIC = `
  POST /auth/site-device, POST /auth/site-device/status, POST /auth/pin, POST /auth/pin/prompt, POST /auth/pin/first
  POST /auth/site-sign-ins/:id/end, POST /auth/site-sign-ins/:id/files/:partId, POST /auth/site-sign-ins/:id/items/:partId
`;

export const OPEN = 'GET /me/pin, PUT /me/pin, DELETE /me/pin, GET /me/left-work';

/** Everyone can see that a site exists, so an outsider gets 403. The calls are made by a lead who holds no role. */
export async function privateCalls({ server, owner }) {
  const site = await owner.call(siteAdminRoutes.create, { body: { name: 'Quay Yard' } });
  const lead = await server.person('Lee Lead', { siteId: site.id });
  const worker = await server.person('Wes Worker', { siteId: site.id, email: null, username: 'wes' });
  await owner.call(siteAdminRoutes.update, { params: site, body: { leadIds: [lead.id] } });
  await owner.call(accountAdminRoutes.setPolicy, { body: { leadsCanHelp: true } });

  const tablet = await enrolledDevice(server, lead, site);
  await lead.call(pinRoutes.set, { body: { pin: PIN } });
  const { siteSignIn } = await tablet.signIn({ username: lead.email });
  await tablet.handIn(siteSignIn, { stored: { key: 'draft:chat', value: 'Private' } });
  const [draft] = (await lead.call(leftWorkRoutes.returned)).items;

  const byLead = (more = {}, body = undefined) => ({
    params: { id: site.id, ...more },
    body,
    by: lead,
    outsiderGets: 403,
  });
  return {
    'GET /sites/:id/devices': byLead(),
    'POST /sites/:id/devices': byLead({}, { name: 'Gate phone' }),
    'PATCH /sites/:id/devices/:deviceId': byLead(tablet.params, { name: 'Bay 2' }),
    'DELETE /sites/:id/devices/:deviceId': byLead(tablet.params),
    'GET /sites/:id/people': byLead(),
    'POST /sites/:id/people/:userId/unlock': byLead({ userId: worker.id }),
    'POST /sites/:id/people/:userId/credentials': byLead({ userId: worker.id }),
    'POST /sites/:id/people/:userId/badge': byLead({ userId: worker.id }),
    'DELETE /me/left-work/:id': { params: { id: draft.id }, by: lead },
  };
}
