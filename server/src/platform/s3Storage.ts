import type { Readable } from 'node:stream';
import { DeleteObjectCommand, GetObjectCommand, HeadBucketCommand, NoSuchKey, S3Client } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { OperatorError } from './errors';
import type { ByteRange, FileStorage } from './storage';

/** A download holds its connection until the person has it all, so the SDK's limit of 50 would make others wait. */
const AGENT = { keepAlive: true, maxSockets: Infinity };

/** The address is `https://KEY:SECRET@host/bucket?region=…`. Without a key, the SDK finds the machine's AWS role. */
export async function s3Storage(address: string): Promise<FileStorage> {
  const url = new URL(address);
  const Bucket = url.pathname.split('/')[1];
  const key = { accessKeyId: decodeURIComponent(url.username), secretAccessKey: decodeURIComponent(url.password) };
  const client = new S3Client({
    endpoint: url.origin,
    region: url.searchParams.get('region') ?? 'us-east-1',
    credentials: url.username ? key : undefined,
    forcePathStyle: true,
    defaultsMode: 'standard',
    requestHandler: { httpAgent: AGENT, httpsAgent: AGENT },
    // Many S3-compatible servers refuse the SDK's newer default checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  await client.send(new HeadBucketCommand({ Bucket })).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot use the bucket at MUSTER_S3_URL (${error.code ?? error.name}).`);
  });
  const get = (Key: string, range?: ByteRange) =>
    client.send(new GetObjectCommand({ Bucket, Key, Range: range && `bytes=${range.start}-${range.end}` })).then(
      ({ Body }) => Body,
      (error) => (error instanceof NoSuchKey ? undefined : Promise.reject(error)),
    );
  return {
    put: async (Key, Body) => void (await new Upload({ client, params: { Bucket, Key, Body } }).done()),
    stream: async (Key, range) => (await get(Key, range)) as Readable | undefined,
    async read(Key) {
      const bytes = await (await get(Key))?.transformToByteArray();
      return bytes && Buffer.from(bytes);
    },
    remove: async (Key) => void (await client.send(new DeleteObjectCommand({ Bucket, Key }))),
  };
}
