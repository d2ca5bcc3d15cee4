import { spawn } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  CreateBucketCommand,
  ListObjectsV2Command,
  PutObjectCommand,
  DeleteObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { onTestFinished, vi } from 'vitest';
import { freePort } from './ports';
import { end } from './processes';
import { scratchFolder } from './testServer';

/** SeaweedFS's S3 gateway on loopback, with one empty bucket. */
export async function startS3() {
  const folder = scratchFolder();
  const [accessKey, secretKey, Bucket] = ['muster', 'only/for+tests', 'files'];
  const identities = [
    { name: 'muster', credentials: [{ accessKey, secretKey }], actions: ['Admin', 'Read', 'Write', 'List'] },
  ];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const name of [`${part}.port`, `${part}.port.grpc`]) ports[name] = await freePort();
  }
  const options = {
    ...ports,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    dir: folder,
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
  };
  const child = spawn('weed', ['server', ...Object.entries(options).map(([name, value]) => `-${name}=${value}`)], {
    cwd: folder,
    stdio: 'ignore',
  });
  onTestFinished(() => end(child));

  const host = `127.0.0.1:${ports['s3.port']}`;
  const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const client = new S3Client({
    endpoint: `http://${host}`,
    region: 'us-east-1',
    credentials,
    forcePathStyle: true,
    defaultsMode: 'standard',
  });
  const untilAccepted = (command) => vi.waitFor(() => client.send(command), { timeout: 90_000, interval: 300 });
  await untilAccepted(new CreateBucketCommand({ Bucket }));
  await untilAccepted(new PutObjectCommand({ Bucket, Key: 'probe', Body: 'x'.repeat(4096) }));
  await client.send(new DeleteObjectCommand({ Bucket, Key: 'probe' }));
  return {
    url: `http://${accessKey}:${encodeURIComponent(secretKey)}@${host}/${Bucket}`,
    keys: async () => (await client.send(new ListObjectsV2Command({ Bucket }))).Contents?.map(({ Key }) => Key) ?? [],
  };
}
