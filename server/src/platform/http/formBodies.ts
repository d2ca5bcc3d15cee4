import type { Route } from '@muster/contract';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../errors';

/** Only for routes marked `form`: any site can make a browser post a form, but not JSON. */
export function acceptFormBodies(app: FastifyInstance, routes: Route[]): void {
  const paths = routes.filter(({ form }) => form).map(({ path }) => path);
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (request, body, done) => {
    if (!paths.includes(request.routeOptions.url ?? '')) return done(new ApiError(415, 'invalid', 'Send JSON.'));
    done(null, Object.fromEntries(new URLSearchParams(body as string)));
  });
}
