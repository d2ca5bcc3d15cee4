import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from './config';
import { tooMany } from './errors';

const WINDOW_SECONDS = 10;
const REQUESTS_PER_PERSON = 600;
/** An identity provider's first run sends everyone. */
const REQUESTS_PER_API_TOKEN = 5000;
/** High, because thousands of staff may share one address. */
const PUBLIC_REQUESTS_PER_ADDRESS = 10_000;
const SHARE_COUNTED_LOCALLY = 0.05;

export type RequestLimits = ReturnType<typeof createRequestLimits>;

/** With Redis the counts are shared between processes. While it is away, each process counts by itself. */
export function createRequestLimits(config: Config, redis?: Redis) {
  function counter(keyPrefix: string, points: number) {
    const options = { keyPrefix, points: points * config.rateFactor, duration: WINDOW_SECONDS };
    const local = new RateLimiterMemory(options);
    const shared = redis && new RateLimiterRedis({ ...options, storeClient: redis });
    async function consume(key: string) {
      const { consumedPoints } = await local.consume(key);
      // Ordinary use never gets this far, which spares most requests a trip to Redis.
      if (consumedPoints > options.points * SHARE_COUNTED_LOCALLY) await shared?.consume(key);
    }
    return (key: string): Promise<void> =>
      consume(key).catch((refusal: unknown) => {
        // Anything else means that Redis is away, and the local count stands.
        if (!(refusal instanceof RateLimiterRes)) return;
        throw tooMany('Too many requests. Wait a moment and try again.', Math.ceil(refusal.msBeforeNext / 1000) || 1);
      });
  }
  return {
    /** Counts HTTP requests and socket events together. */
    countPerson: counter('muster:person', REQUESTS_PER_PERSON),
    countApiToken: counter('muster:token', REQUESTS_PER_API_TOKEN),
    countAddress: counter('muster:address', PUBLIC_REQUESTS_PER_ADDRESS),
  };
}
