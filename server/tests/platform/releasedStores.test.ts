import { join } from 'node:path';
import {
  authRoutes,
  chatRoutes,
  DAY,
  fileRoutes,
  publicationRoutes,
  siteSignInRoutes,
  trackingRoutes,
} from '@muster/contract';
import { expect, test } from 'vitest';
import { restore } from '../../src/backup';
import { readArchive } from '../../src/backup/archive';
import { readConfig } from '../../src/platform/config';
import { emptyStore, testServer } from '../support/testServer';
import { credentialsOf, fetchJson, KEPT, readKept, RELEASES, STORES_FOLDER } from '../fixtures/keptStore';

/** These hold passing state, which the server clears as it starts. */
const PASSING = ['jobs', 'accessChanges'];

async function restored(release) {
  const archive = join(STORES_FOLDER, `${release}.muster`);
  const env = await emptyStore();
  await restore(readConfig(env), archive);
  return { archive, server: await testServer({ env, startAt: KEPT.madeAt }) };
}

test.each(RELEASES)('the store of %s opens whole', async (release) => {
  const { archive, server } = await restored(release);
  const kept = {};
  for await (const { type, table, rows } of readArchive(archive)) {
    if (type === 'rows' && !PASSING.includes(table)) kept[table] = (kept[table] ?? 0) + rows.length;
  }
  for (const [table, count] of Object.entries(kept)) {
    expect((await server.ctx.db.selectFrom(table).selectAll().execute()).length, table).toBeGreaterThanOrEqual(count);
  }

  const { accessToken } = await server.anonymous.call(authRoutes.login, { body: KEPT.signIn });
  const ana = server.withToken(accessToken);
  const lists = server.ctx.features.flatMap((feature) => feature.routes ?? []).map(({ route }) => route);
  for (const route of lists.filter((it) => it.method === 'GET' && !it.params && !it.access && it.response?.shape?.next))
    await ana.all(route);
  expect((await ana.all(trackingRoutes.list)).map(({ title }) => title)).toContain(KEPT.text);
  const { lastMessage } = (await ana.all(chatRoutes.list)).find((chat) => chat.lastMessage?.body === KEPT.text);
  expect(await ana.call(fileRoutes.download, { params: lastMessage.attachments[0] })).toBe(KEPT.text);
});

test.each(RELEASES.filter((release) => release !== '0.1.0'))(
  'the store of %s keeps its sites, devices, tokens, answers, series and publications',
  async (release) => {
    const { server } = await restored(release);
    const { deviceToken, badge, apiToken, seriesId, answers } = readKept(release, 'answers');
    const signIn = async (name) =>
      (await server.anonymous.call(authRoutes.login, { body: credentialsOf(name) })).accessToken;
    const tokens = {};
    for (const { reader, path, answer } of answers)
      expect(await fetchJson(server.url, (tokens[reader] ??= await signIn(reader)), path), path).toMatchObject(answer);

    const { user } = await server.anonymous.call(siteSignInRoutes.signIn, {
      body: { deviceToken, badge, pin: KEPT.pin },
    });
    expect(user).toMatchObject({ name: 'Omar Said', email: null });
    const otherSystem = server.withToken(apiToken);
    expect(await otherSystem.all(trackingRoutes.list)).toMatchObject([{ title: 'From another system' }]);
    const found = await fetchJson(server.url, apiToken, `/scim/v2/Users/${user.id}`);
    expect(found.displayName).toBe('Omar Said');

    await server.advance(DAY);
    const [maya, priya] = [await signIn(KEPT.admin), await signIn(KEPT.publisher)].map(server.withToken);
    const open = await maya.all(trackingRoutes.list, { query: { filter: 'created' } });
    expect(open).toContainEqual(expect.objectContaining({ seriesId, dueDate: '2027-01-07' }));
    const daily = (await priya.all(publicationRoutes.list)).find(({ repeat }) => repeat);
    expect(daily.day).toBe('2027-01-07');
  },
);
