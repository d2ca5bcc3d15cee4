import { execFileSync } from 'node:child_process';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileRoutes, taskRoutes, trackingRoutes } from '@muster/contract';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder, testServer } from '../support/testServer';

test('a full disk gives a clear error, leaves no debris, and all works again once there is room', async () => {
  const disk = scratchFolder();
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=16m', 'tmpfs', disk]);
  onTestFinished(() => void execFileSync('umount', [disk]));
  const server = await testServer({
    env: { MUSTER_DATA_DIR: disk, MUSTER_DATABASE_URL: '', MUSTER_LOG_LEVEL: 'silent' },
  });
  const ana = await server.person('Ana Ribeiro');
  const create = (title) => ana.attempt(taskRoutes.create, { body: { title } });
  await create('Before');

  expect(() => writeFileSync(join(disk, 'filler'), Buffer.alloc(16 * 2 ** 20))).toThrow(/ENOSPC/);
  const outOfSpace = { status: 507, body: { message: expect.stringContaining('out of disk space') } };
  expect(await create('During')).toMatchObject(outOfSpace);
  expect(
    await ana.attempt(fileRoutes.upload, { file: { name: 'a.bin', content: Buffer.alloc(50_000) } }),
  ).toMatchObject(outOfSpace);
  expect(readdirSync(join(disk, 'files'), { recursive: true })).toEqual(['incoming']);

  rmSync(join(disk, 'filler'));
  await create('After');
  expect((await ana.all(trackingRoutes.list)).map(({ title }) => title).sort()).toEqual(['After', 'Before']);
});
