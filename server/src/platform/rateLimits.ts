import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from './config';
import { tooMany } from './errors';

const WINDOW_SECONDS = 10;
const REQUESTS_PER_PERSON = 600;

export type RequestLimits = ReturnType<typeof createRequestLimits>;

export function createRequestLimits(config: Config) {
  const perPerson = new RateLimiterMemory({
    points: REQUESTS_PER_PERSON * config.rateFactor,
    duration: WINDOW_SECONDS,
  });
  return {
    /** Counts HTTP requests and socket events together. */
    async countPerson(userId: string): Promise<void> {
      await perPerson.consume(userId).catch((refusal: unknown) => {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        throw tooMany('Too many requests. Wait a moment and try again.', Math.ceil(refusal.msBeforeNext / 1000));
      });
    },
  };
}
