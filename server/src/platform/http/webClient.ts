import { sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the exported web client at `/app`, compressed ahead of time by the build. */
export async function serveWebClient(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });
  app.get('/', (_, reply) => reply.redirect('/app'));
  for (const path of ['/app', '/app/*']) {
    app.get<{ Params: { '*'?: string } }>(path, (request, reply) => {
      const wanted = request.params['*'] ?? '';
      // These folders hold files named by their content.
      const isLasting = /^(_expo|assets)\//.test(wanted);
      const isFile = isLasting || /^[\w-]+\.(ico|js|json|png)$/.test(wanted);
      // Without this the worker would cover `/app/`, but not `/app`.
      if (wanted === 'worker.js') reply.header('service-worker-allowed', '/app');
      return reply
        .header('cache-control', isLasting ? 'public, max-age=31536000, immutable' : 'no-cache')
        .header('vary', 'accept-encoding')
        .sendFile(isFile ? wanted.replaceAll('/', sep) : 'index.html');
    });
  }
}
