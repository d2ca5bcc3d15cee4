import { publicationRoutes, rollUpRoutes, siteSignInRoutes, taskRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { startSession } from '../../../src/accounts';
import { offerDemoSiteDevice, seedOrganisation } from '../../../src/demo';
import { CAST } from '../../../src/demo/people';
import { findBySignInName } from '../../../src/directory';
import { testServer } from '../../support/testServer';
import { finish, START, tasksOf } from './support';

test(
  'the demo has a checklist with history, a recall and a policy, leaves the cast their part, and offers a site device',
  { timeout: 120_000 },
  async () => {
    const server = await testServer({ startAt: START });
    await seedOrganisation(server.ctx, { people: 560, seed: 1 });
    await server.advance();
    async function signIn({ email, employeeId }) {
      const user = await findBySignInName(server.ctx, email ?? employeeId);
      return server.withToken((await server.ctx.write((tx) => startSession(tx, user))).accessToken);
    }
    const [priya, omar] = [await signIn(CAST.priya), await signIn(CAST.omar)];
    const [recall, policy, checks] = await priya.all(publicationRoutes.list);
    const sites = (await priya.call(publicationRoutes.options)).siteCount;
    const { people } = await priya.call(publicationRoutes.preview, { body: policy });
    expect([recall, policy, checks].map(({ totals }) => totals.total)).toEqual([sites, people, sites]);
    const [leeds] = await priya.all(rollUpRoutes.groups, { params: checks, query: { q: 'Leeds', days: 7 } });
    expect(leeds.days).toHaveLength(7);
    expect(await priya.all(rollUpRoutes.photos, { params: recall })).not.toEqual([]);
    expect((await priya.all(taskRoutes.toCheck)).length).toBe(recall.totals.waiting);

    const published = (await tasksOf(omar)).filter((task) => task.publicationId);
    expect(published.map(({ title }) => title)).toEqual([checks.title, recall.title, policy.title]);
    await finish(omar, {}, published[2]);
    expect((await priya.call(publicationRoutes.get, { params: policy })).totals.done).toBe(policy.totals.done + 1);

    await offerDemoSiteDevice(server.ctx);
    const { code, pins } = await offerDemoSiteDevice(server.ctx);
    const { deviceToken } = await server.anonymous.call(siteSignInRoutes.enrol, { body: { code } });
    const names = [];
    for (const { name: username, pin } of pins)
      names.push(
        (await server.anonymous.call(siteSignInRoutes.signIn, { body: { deviceToken, username, pin } })).user.name,
      );
    expect(names).toEqual([CAST.omar.name, CAST.tomas.name, CAST.ana.name]);
  },
);
