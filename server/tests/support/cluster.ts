import { randomBytes } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { apiClient } from './apiClient';
import { end, serveProcess } from './processes';
import { startRedis } from './redis';
import { emptyStore, scratchFolder, testServer } from './testServer';

/** Three servers started at once on an empty database, each with a data folder of its own. One runs in this process. */
export async function cluster(more = {}) {
  const redis = await startRedis();
  onTestFinished(redis.stop);
  const env = {
    ...(await emptyStore()),
    MUSTER_REDIS_URL: redis.url,
    MUSTER_SECRET_KEY: randomBytes(32).toString('hex'),
    MUSTER_LOG_LEVEL: 'silent',
    ...more,
  };
  async function another() {
    const served = await serveProcess({ ...env, MUSTER_DATA_DIR: scratchFolder() });
    onTestFinished(() => end(served.child));
    return served;
  }
  const [home, ...others] = await Promise.all([testServer({ env }), another(), another()]);
  const via = (person, { url }) => apiClient(() => url, person.token);
  return { redis, home, others, another, via };
}
