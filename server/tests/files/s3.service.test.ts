import { once } from 'node:events';
import { createServer, get } from 'node:http';
import { join } from 'node:path';
import { fileRoutes } from '@muster/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { backUp } from '../../src/backup';
import { startS3 } from '../support/s3';
import { scratchFolder, testServer } from '../support/testServer';

/** Hands out credentials on loopback, as a container's role does on AWS. */
async function assumeRole(AccessKeyId, SecretAccessKey) {
  const credentials = { AccessKeyId, SecretAccessKey, Token: '', Expiration: '2099-01-01T00:00:00Z' };
  const role = createServer((_, response) => response.end(JSON.stringify(credentials))).listen(0, '127.0.0.1');
  await once(role, 'listening');
  vi.stubEnv('AWS_EC2_METADATA_DISABLED', 'true');
  vi.stubEnv('AWS_CONTAINER_CREDENTIALS_FULL_URI', `http://127.0.0.1:${role.address().port}/`);
  onTestFinished(() => void (role.close(), vi.unstubAllEnvs()));
}

test(
  'S3 works by a role, serves ranges, and lets nobody wait for 60 slow downloads',
  { timeout: 150_000 },
  async () => {
    const s3 = await startS3();
    const { origin, pathname, username, password } = new URL(s3.url);
    await assumeRole(username, decodeURIComponent(password));
    const server = await testServer({ env: { MUSTER_S3_URL: origin + pathname } });
    const ana = await server.person('Ana Ribeiro');
    const large = await ana.call(fileRoutes.upload, { file: { name: 'video.bin', content: Buffer.alloc(16_000_000) } });
    const small = await ana.call(fileRoutes.upload, { file: { name: 'notes.txt', content: '0123456789' } });

    const headers = { authorization: `Bearer ${await ana.token()}` };
    const unread = await Promise.all(
      Array.from({ length: 60 }, () => new Promise((resolve) => get(server.url + large.url, { headers }, resolve))),
    );
    expect(await ana.call(fileRoutes.download, { params: small, headers: { range: 'bytes=7-' } })).toBe('789');
    expect(new Set(unread.map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
    unread.forEach((download) => download.destroy());

    await server.ctx.storage.remove(small.fileId);
    expect(await backUp(server.ctx, join(scratchFolder(), 'backup'))).toEqual([small.fileId]);
  },
);
