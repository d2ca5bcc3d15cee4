import type { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, HeadBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { OperatorError } from './errors';
import type { FileStorage } from './storage';

/** The address is `https://KEY:SECRET@host/bucket?region=…`. Credentials come only from it, so the SDK looks nowhere else. */
export async function s3Storage(address: string): Promise<FileStorage> {
  const url = new URL(address);
  const Bucket = url.pathname.split('/')[1];
  const client = new S3Client({
    endpoint: url.origin,
    region: url.searchParams.get('region') ?? 'us-east-1',
    credentials: { accessKeyId: decodeURIComponent(url.username), secretAccessKey: decodeURIComponent(url.password) },
    forcePathStyle: true,
    defaultsMode: 'standard',
    // Many S3-compatible servers refuse the SDK's newer default checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  await client.send(new HeadBucketCommand({ Bucket })).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot use the bucket at MUSTER_S3_URL (${error.code ?? error.name}).`);
  });
  return {
    put: async (Key, Body) => void (await new Upload({ client, params: { Bucket, Key, Body } }).done()),
    get: async (Key) => (await client.send(new GetObjectCommand({ Bucket, Key }))).Body as Readable,
    remove: async (Key) => void (await client.send(new DeleteObjectCommand({ Bucket, Key }))),
  };
}
