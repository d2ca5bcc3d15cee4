import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { seededRandom } from '../../src/demo/random';
import { startMixedWrites } from '../support/mixedWrites';
import { end, serveProcess } from '../support/processes';
import { testServer } from '../support/testServer';

/** `KILLS=100` runs the full suite. */
const KILLS = Number(process.env.KILLS ?? 4);

test(
  `killing the server ${KILLS} times under mixed writes loses and doubles nothing`,
  { timeout: 60_000 + KILLS * 15_000 },
  async () => {
    const prepared = await testServer();
    const people = await Promise.all(['Ana', 'Wei', 'Sam', 'Tomas'].map((name) => prepared.person(name)));
    await Promise.all(people.map((person) => person.token()));
    await prepared.stop();

    let running = await serveProcess(prepared.settings);
    onTestFinished(() => end(running.child));
    const writes = await startMixedWrites(people, () => [running.url]);
    const random = seededRandom(7);
    for (let kill = 0; kill < KILLS; kill++) {
      await writes.progress();
      await sleep(random.below(60));
      await end(running.child);
      running = await serveProcess(prepared.settings);
    }
    expect(await writes.finish()).toBeGreaterThan(KILLS * people.length);
  },
);

test('an upload that breaks off leaves nothing behind', async () => {
  const server = await testServer();
  const headers = {
    authorization: `Bearer ${await (await server.person('Ana')).token()}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const filesOnDisk = () =>
    readdirSync(join(server.settings.MUSTER_DATA_DIR, 'files'), { recursive: true, withFileTypes: true }).filter(
      (entry) => entry.isFile(),
    );
  const upload = request(`${server.url}/files`, { method: 'POST', headers }).on('error', () => {});
  upload.write(`--b\r\nContent-Disposition: form-data; name="file"; filename="a.bin"\r\n\r\n${'x'.repeat(200_000)}`);
  await expect.poll(filesOnDisk).toHaveLength(1);
  upload.destroy();
  await expect.poll(filesOnDisk).toHaveLength(0);
  expect(await server.ctx.db.selectFrom('files').selectAll().execute()).toEqual([]);
});
