import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { authenticator } from './accounts';
import { features } from './features';
import { localUrl, type Config } from './platform/config';
import { createContext, type Context } from './platform/context';
import { migrate } from './platform/database/migrations';
import { openPostgres } from './platform/database/postgres';
import { openSqlite } from './platform/database/sqlite';
import { claimDataFolder, FILES_FOLDER, prepareDataFolder, STORE_FILE } from './platform/dataFolder';
import { OperatorError } from './platform/errors';
import { createHttpServer } from './platform/http/server';
import { serveWebClient } from './platform/http/webClient';
import { startJobs } from './platform/jobs';
import { createLogger } from './platform/log';
import { mailJob } from './platform/mail';
import { createRequestLimits } from './platform/rateLimits';
import { loadSecrets } from './platform/secrets';
import { attachSockets } from './platform/sockets/server';
import { folderStorage } from './platform/storage';
import { pruneChangesJob } from './platform/streams';
import { platformMigrations } from './platform/tables';

/** Opens and migrates the store. Close it with `ctx.store.close()`. */
export async function openContext(config: Config, now = Date.now): Promise<Context> {
  prepareDataFolder(config.dataDir);
  const log = createLogger(config);
  const store = config.databaseUrl
    ? await openPostgres(config.databaseUrl, log)
    : openSqlite(join(config.dataDir, STORE_FILE));
  try {
    await migrate(store, Object.assign({}, platformMigrations, ...features.map((feature) => feature.migrations)));
  } catch (error) {
    await store.close();
    throw error;
  }
  const storage = folderStorage(join(config.dataDir, FILES_FOLDER));
  return createContext({ config, log, store, storage, features, now, secrets: loadSecrets(config.dataDir) });
}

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
    if (!config.databaseUrl) cleanUps.push(claimDataFolder(config.dataDir));
    const ctx = await openContext(config, now);
    cleanUps.push(() => ctx.store.close());
    for (const feature of features) cleanUps.push((await feature.start?.(ctx)) ?? (() => {}));

    const limits = createRequestLimits(config);
    const http = await createHttpServer(ctx, authenticator, limits);
    if (webFolder) await serveWebClient(http, webFolder);
    const io = attachSockets(http.server, ctx, authenticator, limits);
    const jobs = await startJobs(ctx, [mailJob, pruneChangesJob, ...features.flatMap((feature) => feature.jobs ?? [])]);
    cleanUps.push(
      jobs.stop,
      () => http.close(),
      () => io.engine.close(),
    );

    await http.listen({ host: config.host, port: config.port }).catch((error) => explainListenError(error, config));
    const url = localUrl(config.host, (http.server.address() as AddressInfo).port);
    // With port 0 the system chooses, so the default is known only now.
    if (!config.env.MUSTER_PUBLIC_URL) config.publicUrl = url;
    return { ctx, url, stop, jobsSettled: jobs.settled };
  } catch (error) {
    await stop();
    throw error;
  }
}
