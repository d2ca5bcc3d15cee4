import { groupRoutes, siteAdminRoutes } from '@muster/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { activeMembers } from '../../src/groups';
import { OFFICE, scimClient } from '../apiTokens/support';
import { withSites } from './support';

export const PEOPLE = 14;
const SITE_NAMES = [
  'Leeds Depot',
  'leeds depot ',
  'Boston Store',
  ...Array.from({ length: 12 }, (_, at) => `Store ${at}`),
];

const person = fc.nat(PEOPLE - 1);
const site = fc.nat();
export const line = fc.record({
  site: fc.constantFrom('', ...SITE_NAMES),
  status: fc.constantFrom('', 'Active', 'Active', 'Leave of Absence', 'Voluntarily Terminated'),
  manager: person,
  isListed: fc.boolean(),
});

/** Each way in which people and sites change: its random input, and what it does. */
export const STEPS = {
  file: [
    fc.array(line, { minLength: PEOPLE, maxLength: PEOPLE }),
    ({ attempt }, lines) =>
      attempt([
        'Employee ID,Name,Site,Status,Manager',
        ...lines.flatMap((it, at) => (it.isListed ? `E${at},Worker ${at},${it.site},${it.status},E${it.manager}` : [])),
      ]),
  ],
  scimPatch: [
    fc.tuple(person, fc.constantFrom(...SITE_NAMES), fc.constantFrom('True', 'False')),
    ({ scim, userAt }, [who, siteName, active]) =>
      scim.patch(
        userAt(who),
        { op: 'Add', path: OFFICE, value: siteName },
        { op: 'Replace', path: 'active', value: active },
      ),
  ],
  scimDelete: [person, ({ scim, userAt }, who) => scim.send('DELETE', `Users/${userAt(who).id}`)],
  move: [
    fc.tuple(person, fc.option(site)),
    ({ edit, userAt, siteAt }, [who, to]) => edit(userAt(who), { siteId: to === null ? null : siteAt(to).id }),
  ],
  setStatus: [
    fc.tuple(person, fc.constantFrom('active', 'disabled')),
    ({ edit, userAt }, [who, status]) => edit(userAt(who), { status }),
  ],
  setExternal: [
    fc.tuple(person, fc.boolean()),
    ({ edit, userAt, maya }, [who, isExternal]) =>
      edit(userAt(who), { isExternal, sponsorId: isExternal ? maya.id : undefined }),
  ],
  rename: [
    fc.tuple(site, fc.nat(3)),
    ({ editSite, siteAt }, [at, name]) => editSite(siteAt(at), { name: `Renamed ${name}` }),
  ],
  setClosed: [fc.tuple(site, fc.boolean()), ({ editSite, siteAt }, [at, closed]) => editSite(siteAt(at), { closed })],
  addGuest: [
    fc.tuple(site, person),
    ({ asLead, guests, userAt }, [at, who]) =>
      asLead(at, async (lead, id) => {
        const answer = await lead.attempt(groupRoutes.addMembers, {
          params: { id },
          body: { userIds: [userAt(who).id] },
        });
        if (answer.body.added === 1) guests.add(`${id} ${userAt(who).id}`);
        return answer;
      }),
  ],
  removeMember: [
    fc.tuple(site, person),
    ({ asLead, guests, userAt }, [at, who]) =>
      asLead(at, (lead, id) => {
        guests.delete(`${id} ${userAt(who).id}`);
        return lead.attempt(groupRoutes.removeMember, { params: { id, userId: userAt(who).id } });
      }),
  ],
  appointLeads: [
    fc.constant(null),
    async ({ maya }) => {
      const { items } = await maya.call(siteAdminRoutes.suggestedLeads);
      const leads = items.map(({ siteId, person }) => ({ siteId, userId: person.id }));
      return maya.attempt(siteAdminRoutes.acceptLeads, { body: { leads } });
    },
  ],
};

export async function organisation() {
  const setting = await withSites();
  const { server, load, editSite, siteNow } = setting;
  await load(['Employee ID,Name', ...Array.from({ length: PEOPLE / 2 }, (_, at) => `E${at},Worker ${at}`)]);
  const visitor = await server.person('Visiting Lead');
  const guests = new Set();
  let users, sites;
  const siteAt = (at) => sites[at % sites.length];

  /** Makes someone from elsewhere a lead for the length of one call. A closed site refuses that. */
  async function asLead(at, call) {
    const { id, leadIds } = await siteNow(siteAt(at));
    const granted = await editSite({ id }, { leadIds: [...leadIds, visitor.id] });
    if (granted.status !== 200) return granted;
    const answer = await call(visitor, id);
    await editSite({ id }, { leadIds });
    return answer;
  }

  async function expectGroupsToFollowStaff(message) {
    const { db } = server.ctx;
    users = await db
      .selectFrom('users')
      .selectAll()
      .where('employeeId', 'is not', null)
      .orderBy('employeeId')
      .execute();
    sites = await db.selectFrom('sites').select('id').orderBy('nameKey').execute();
    for (const { id } of sites) {
      const isStaff = (user) => user.siteId === id && !user.isExternal;
      // A guest who moves in is staff from then on.
      for (const user of users.filter(isStaff)) guests.delete(`${id} ${user.id}`);
      const expected = users.filter(
        (user) => user.status === 'active' && (isStaff(user) || guests.has(`${id} ${user.id}`)),
      );
      const members = await activeMembers(server.ctx, id).select(['userId', 'role']).orderBy('userId').execute();
      const { memberCount, leadIds } = await siteNow({ id });
      expect(
        members.map(({ userId }) => userId),
        message,
      ).toEqual(expected.map((user) => user.id).sort());
      expect(memberCount, message).toBe(expected.length);
      expect(
        members.filter(({ role }) => role === 'admin').map(({ userId }) => userId),
        message,
      ).toEqual(leadIds);
    }
  }
  await expectGroupsToFollowStaff('at the start');
  const scim = await scimClient(server, setting.maya);
  return {
    ...setting,
    scim,
    guests,
    asLead,
    siteAt,
    userAt: (at) => users[at % users.length],
    expectGroupsToFollowStaff,
  };
}

/** Plays random steps, and checks every site's group after each. */
export async function play(world, steps, { seed, numRuns }) {
  const step = fc.oneof(
    ...Object.entries(steps).map(([name, [input]]) => ({
      arbitrary: fc.tuple(fc.constant(name), input),
      weight: name === 'file' || name === 'sync' ? 3 : 1,
    })),
  );
  let accepted = 0;
  for (const [at, [name, input]] of fc.sample(step, { seed, numRuns }).entries()) {
    const { status } = await steps[name][1](world, input);
    expect(status).toBeLessThan(500);
    if (status < 400) accepted++;
    // Checked without waiting for jobs, since membership must be right from the commit.
    await world.expectGroupsToFollowStaff(`after step ${at}: ${name} ${JSON.stringify(input)}`);
  }
  await world.server.advance();
  await world.expectGroupsToFollowStaff('after all jobs');
  expect(accepted).toBeGreaterThan(35);
  expect((await world.maya.all(siteAdminRoutes.list)).length).toBeGreaterThan(5);
}
