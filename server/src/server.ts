import type { AddressInfo } from 'node:net';
import { authenticator } from './accounts';
import { authenticateApiToken } from './apiTokens';
import { openContext } from './context';
import { features } from './features';
import { localUrl, type Config } from './platform/config';
import { claimDataFolder, prepareDataFolder } from './platform/dataFolder';
import { OperatorError } from './platform/errors';
import { createHttpServer } from './platform/http/server';
import { serveWebClient } from './platform/http/webClient';
import { startJobs } from './platform/jobs/runner';
import { createMetrics } from './platform/metrics';
import { createRequestLimits } from './platform/rateLimits';
import { connectRedis } from './platform/redis';
import { attachSockets } from './platform/sockets/server';

/** How long requests under way get to finish when the server stops. */
const DRAIN_MS = 10_000;
/** After a fail-over, old connections may stay silent for many minutes. */
const QUERY_TIMEOUT_MS = 15_000;

function explainListenError(error: NodeJS.ErrnoException, { host, port }: Config): never {
  if (error.code === 'EADDRINUSE') throw new OperatorError(`Port ${port} is in use. Free it, or set MUSTER_PORT.`);
  throw new OperatorError(`Cannot listen on ${host}:${port} (${error.code}). Check MUSTER_HOST and MUSTER_PORT.`);
}

export async function startServer(config: Config, { now, webFolder }: { now?: () => number; webFolder?: string } = {}) {
  const cleanUps: (() => unknown)[] = [];
  async function stop() {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  }

  try {
    prepareDataFolder(config.dataDir);
    const isAlone = !config.databaseUrl;
    if (isAlone) cleanUps.push(claimDataFolder(config.dataDir));
    const ctx = await openContext(config, { now, isAlone, queryTimeoutMs: QUERY_TIMEOUT_MS });
    cleanUps.push(() => ctx.store.close());
    for (const feature of features) cleanUps.push((await feature.start?.(ctx)) ?? (() => {}));
    const redis = config.redisUrl ? await connectRedis(ctx) : undefined;
    cleanUps.push(() => redis?.disconnect());

    const metrics = config.metricsToken ? await createMetrics() : undefined;
    const parts = { authenticator, authenticateApiToken, redis, metrics, limits: createRequestLimits(config, redis) };
    const http = await createHttpServer(ctx, parts);
    if (webFolder) await serveWebClient(http, webFolder);
    const sockets = await attachSockets(http.server, ctx, parts);
    cleanUps.push(sockets.stopRelay);
    const jobs = await startJobs(ctx);
    metrics?.watchTimedWorkWith(jobs.delayMs);
    cleanUps.push(jobs.stop, async () => {
      const deadline = setTimeout(() => http.server.closeAllConnections(), DRAIN_MS);
      const idleSweep = setInterval(() => http.server.closeIdleConnections(), 50);
      await Promise.all([http.close(), sockets.drain()]);
      clearTimeout(deadline);
      clearInterval(idleSweep);
    });

    await http
      .listen({ host: config.host, port: config.port, backlog: 4096 })
      .catch((error) => explainListenError(error, config));
    const url = localUrl(config.host, (http.server.address() as AddressInfo).port);
    // With port 0 the system chooses, so the default is known only now.
    if (!config.env.MUSTER_PUBLIC_URL) config.publicUrl = url;
    return { ctx, url, stop, jobsSettled: jobs.settled };
  } catch (error) {
    await stop();
    throw error;
  }
}
