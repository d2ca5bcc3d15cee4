import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import type { Config } from './config';
import { tooMany } from './errors';

const WINDOW_SECONDS = 10;
const REQUESTS_PER_PERSON = 600;
/** High, because thousands of staff may share one address. */
const PUBLIC_REQUESTS_PER_ADDRESS = 10_000;

export type RequestLimits = ReturnType<typeof createRequestLimits>;

/** With Redis the counts are shared between processes. While it is away, each process counts by itself. */
export function createRequestLimits(config: Config, redis?: Redis) {
  function counter(keyPrefix: string, points: number) {
    const options = { keyPrefix, points: points * config.rateFactor, duration: WINDOW_SECONDS };
    const local = new RateLimiterMemory(options);
    const limiter: RateLimiterAbstract = redis
      ? new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter: local })
      : local;
    return async (key: string): Promise<void> => {
      await limiter.consume(key).catch((refusal: unknown) => {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        throw tooMany('Too many requests. Wait a moment and try again.', Math.ceil(refusal.msBeforeNext / 1000) || 1);
      });
    };
  }
  return {
    /** Counts HTTP requests and socket events together. */
    countPerson: counter('muster:person', REQUESTS_PER_PERSON),
    countAddress: counter('muster:address', PUBLIC_REQUESTS_PER_ADDRESS),
  };
}
