import { accountAdminRoutes, groupRoutes, siteAdminRoutes } from '@muster/contract';
import { withAdmin } from '../directory/support';

/** A server with an admin and two sites in two regions. */
export async function withSites() {
  const setting = await withAdmin();
  const { server, maya } = setting;
  const addSite = (name, region = undefined) => maya.call(siteAdminRoutes.create, { body: { name, region } });
  return {
    ...setting,
    addSite,
    leeds: await addSite('Leeds Depot', 'North'),
    boston: await addSite('Boston Store', 'US East'),
    staff: (name, site, fields = {}) => server.person(name, { siteId: site.id, ...fields }),
    change: ({ id }, body) => maya.call(accountAdminRoutes.update, { params: { id }, body }),
    editSite: ({ id }, body) => maya.attempt(siteAdminRoutes.update, { params: { id }, body }),
    siteNow: ({ id }) => maya.call(siteAdminRoutes.get, { params: { id } }),
  };
}

/** Each member's name with "admin", "guest" or "staff". */
export async function membersOf(viewer, { groupId }) {
  const members = await viewer.all(groupRoutes.members, { params: { id: groupId } });
  return Object.fromEntries(
    members.map(({ person, role, isGuest }) => [person.name, role === 'admin' ? role : isGuest ? 'guest' : 'staff']),
  );
}
