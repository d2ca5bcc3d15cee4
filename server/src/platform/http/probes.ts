import { setTimeout as sleep } from 'node:timers/promises';
import { platformRoutes, SECOND } from '@muster/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { notSignedIn, ApiError } from '../errors';
import type { Metrics } from '../metrics';
import { isSameSecret } from '../secrets';
import { onRoute } from './handlers';

const READY_TIMEOUT_MS = 3 * SECOND;

export const probeHandlers = [
  onRoute(platformRoutes.health, async () => ({ status: 'ok' as const })),
  onRoute(platformRoutes.ready, async ({ ctx }) => {
    const answered = ctx.db
      .selectFrom('migrations')
      .select('name')
      .limit(1)
      .execute()
      .then(
        () => true,
        () => false,
      );
    if (!(await Promise.race([answered, sleep(READY_TIMEOUT_MS, false, { ref: false })]))) {
      throw new ApiError(503, 'notReady', 'The database does not answer.');
    }
    return { status: 'ok' as const };
  }),
];

export function serveMetrics(app: FastifyInstance, { config }: Context, metrics: Metrics): void {
  app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    metrics.recordRequest(
      { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode },
      reply.elapsedTime,
    );
  });
  app.get('/metrics', async (request, reply) => {
    if (!isSameSecret(request.headers.authorization ?? '', `Bearer ${config.metricsToken}`)) {
      throw notSignedIn('Send MUSTER_METRICS_TOKEN as a bearer token.');
    }
    return reply.type(metrics.contentType).send(await metrics.render());
  });
}
