import type { Redis } from 'ioredis';
import type { Context } from './context';
import { OperatorError } from './errors';

/** A connection that comes back by itself, and fails commands at once while it is away. */
export async function connectRedis({ config, log }: Context): Promise<Redis> {
  const { Redis } = await import('ioredis');
  const redis = new Redis(config.redisUrl!, {
    lazyConnect: true,
    enableOfflineQueue: false,
    enableAutoPipelining: true,
    // ioredis leaves a failure of its own resubscribing unhandled, which ends the process.
    autoResubscribe: false,
    commandTimeout: 2000,
    retryStrategy: () => 500,
  });
  let reason = '';
  redis.on('ready', () => (reason = ''));
  redis.on('error', ({ message }) => {
    if (message !== reason) log.warn({ reason: message }, 'Redis is not reachable');
    reason = message;
  });
  await redis.connect().catch(() => {
    redis.disconnect();
    throw new OperatorError(`Cannot use Redis at MUSTER_REDIS_URL: ${reason}.`);
  });
  return redis;
}
