import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { authRoutes, chatRoutes, fileRoutes, trackingRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { restore } from '../../src/backup';
import { readArchive } from '../../src/backup/archive';
import { readConfig } from '../../src/platform/config';
import { emptyStore, testServer } from '../support/testServer';
import { KEPT, STORES_FOLDER } from '../fixtures/keptStore';

/** These hold passing state, which the server clears as it starts. */
const PASSING = ['jobs', 'accessChanges'];

test.each(readdirSync(STORES_FOLDER))('the store %s opens whole', async (name) => {
  const archive = join(STORES_FOLDER, name);
  const env = await emptyStore();
  await restore(readConfig(env), archive);
  const server = await testServer({ env, startAt: KEPT.madeAt });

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
