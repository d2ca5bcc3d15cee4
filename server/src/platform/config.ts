import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors';
import { mailSettingsSchema } from './mail/settings';

const urlWith = (protocol: RegExp, example: string) => z.url({ protocol, error: `must be a URL such as ${example}` });
const portError = 'must be a port number from 0 to 65535';

const settingsSchema = z.object({
  MUSTER_DATA_DIR: z.string().default('./data'),
  MUSTER_HOST: z.string().default('127.0.0.1'),
  MUSTER_PORT: z.coerce.number(portError).int(portError).min(0, portError).max(65535, portError).default(8080),
  MUSTER_PUBLIC_URL: urlWith(/^https?$/, 'https://team.example.com').optional(),
  MUSTER_DATABASE_URL: urlWith(/^postgres(ql)?$/, 'postgres://muster@db/muster').optional(),
  MUSTER_REDIS_URL: urlWith(/^rediss?$/, 'redis://cache:6379').optional(),
  MUSTER_S3_URL: urlWith(/^https?$/, 'https://KEY:SECRET@s3.example.com/bucket')
    .regex(
      /^[^/]+\/\/(.+:.+@)?[^/@]+\/[^/?]+\/?(\?|$)/,
      'must name a bucket, and give a key with its secret or neither',
    )
    .optional(),
  MUSTER_SECRET_KEY: z.string().min(32, 'must be at least 32 random characters').optional(),
  MUSTER_METRICS_TOKEN: z.string().min(16, 'must be at least 16 characters').optional(),
  MUSTER_TRUST_PROXY: z.string().optional(),
  MUSTER_RATE_FACTOR: z.coerce.number('must be a number').positive('must be above 0').default(1),
  MUSTER_LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

type Environment = Record<string, string | undefined>;
export type Config = ReturnType<typeof readConfig>;

/** Reads `MUSTER_…` settings; an empty one counts as unset. Features use it for settings of their own. */
export function readSettings<Schema extends z.ZodObject>(schema: Schema, env: Environment): z.output<Schema> {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  throw new OperatorError(parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join(' '));
}

export function readConfig(env: Environment) {
  const settings = readSettings(settingsSchema, env);
  return {
    env,
    dataDir: resolve(settings.MUSTER_DATA_DIR),
    host: settings.MUSTER_HOST,
    port: settings.MUSTER_PORT,
    publicUrl: settings.MUSTER_PUBLIC_URL?.replace(/\/+$/, '') ?? localUrl(settings.MUSTER_HOST, settings.MUSTER_PORT),
    databaseUrl: settings.MUSTER_DATABASE_URL,
    redisUrl: settings.MUSTER_REDIS_URL,
    s3Url: settings.MUSTER_S3_URL,
    secretKey: settings.MUSTER_SECRET_KEY,
    metricsToken: settings.MUSTER_METRICS_TOKEN,
    mail: readSettings(mailSettingsSchema, env),
    /** Addresses or ranges of the proxies whose forwarding headers count. */
    trustProxy: settings.MUSTER_TRUST_PROXY,
    rateFactor: settings.MUSTER_RATE_FACTOR,
    logLevel: settings.MUSTER_LOG_LEVEL,
  };
}

export function localUrl(host: string, port: number): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}
