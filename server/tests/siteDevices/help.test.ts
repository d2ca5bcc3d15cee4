import { auditRoutes, authRoutes, siteHelpRoutes, siteSignInRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { enrolled, titlesFor } from '../accounts/support';
import { withTablet, WRONG_PIN } from './support';

const HELP = [siteHelpRoutes.unlock, siteHelpRoutes.issueSlip, siteHelpRoutes.issueBadge];

async function withLead() {
  const setting = await withTablet();
  const { leeds, worker, editSite } = setting;
  const ana = await worker('Ana Ribeiro');
  await editSite(leeds, { leadIds: [ana.id] });
  const help = (route, { id: userId }, site = leeds) => ana.attempt(route, { params: { id: site.id, userId } });
  return { ...setting, ana, help };
}

test('once the policy allows it, a lead is asked, unlocks, and issues a slip and a badge, all on record', async () => {
  const { server, maya, ana, omar, leeds, tablet, help, setPolicy } = await withLead();
  for (const route of HELP) expect((await help(route, omar)).status).toBe(403);
  await setPolicy({ leadsCanHelp: true });

  const { username } = omar;
  for (let tries = 0; tries < 5; tries++) await tablet.tryPin({ username }, WRONG_PIN);
  await server.anonymous.call(authRoutes.forgot, { body: { username } });
  await server.advance();
  expect(await titlesFor(ana)).toContain('Omar Haddad cannot sign in');
  expect(await titlesFor(maya)).not.toContain('Omar Haddad cannot sign in');
  for (const q of ['', 'hadd', username]) {
    expect(await ana.all(siteHelpRoutes.list, { params: leeds, query: { q } })).toMatchObject([
      { id: omar.id, isLocked: true, hasPin: true, askedAt: expect.any(String) },
    ]);
  }

  await help(siteHelpRoutes.unlock, omar);
  await tablet.signIn(omar);
  const { temporaryPassword: password } = (await help(siteHelpRoutes.issueSlip, omar)).body;
  const { badge } = (await help(siteHelpRoutes.issueBadge, omar)).body;
  await tablet.post(siteSignInRoutes.firstPin, { username, password, pin: '739104' });
  const back = server.withToken((await tablet.tryPin({ badge }, '739104')).body.accessToken);
  expect(await titlesFor(back)).toEqual(
    expect.arrayContaining(
      ['unlocked your account', 'issued you a temporary password', 'issued you a badge'].map(
        (what) => `Ana Ribeiro ${what}`,
      ),
    ),
  );
  const entries = await maya.all(auditRoutes.list, { query: { action: 'credentials', personId: ana.id } });
  expect(entries.map(({ action, subject }) => [action, subject.id]).sort()).toEqual(
    ['badgeIssued', 'issued', 'unlocked'].map((action) => [`credentials.${action}`, omar.id]),
  );
});

test('a lead cannot help anyone who has another way back in, or power over others', async () => {
  const { server, ana, omar, leeds, boston, staff, worker, change, editSite, help, setPolicy } = await withLead();
  await setPolicy({ leadsCanHelp: true, linkedStaffPins: true });
  const beyond = {
    address: await staff('Has Address', leeds),
    workCredentials: await worker('Is Linked', leeds, { signInMethod: 'ldap' }),
    secondFactor: await worker('Has Factor'),
    role: await worker('Has Role', leeds, { roles: ['moderator'] }),
    reports: await worker('Has Reports'),
    lead: await worker('Leads Boston'),
    otherSite: await worker('Works Elsewhere', boston),
    leaver: await worker('Has Left'),
    self: ana,
  };
  await enrolled(server, beyond.secondFactor);
  await change(omar, { managerId: beyond.reports.id });
  await editSite(boston, { leadIds: [beyond.lead.id] });
  await change(beyond.leaver, { status: 'disabled' });
  for (const route of HELP) {
    for (const [why, person] of Object.entries(beyond)) expect((await help(route, person)).status, why).toBe(403);
    expect((await help(route, beyond.otherSite, boston)).status).toBe(403);
  }
  expect(await ana.all(siteHelpRoutes.list, { params: leeds })).toMatchObject([{ id: omar.id }]);
});
