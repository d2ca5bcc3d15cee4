import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import { API_TOKEN_PREFIX, MAX_FILE_BYTES, MAX_JSON_BYTES, type Route } from '@muster/contract';
import fastify, { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { version } from '../../../../package.json';
import type { Context, TokenActor, UserActor } from '../context';
import { toApiError, forbidden, notFound, parseInput, ApiError, tooLarge } from '../errors';
import type { Authenticator } from '../feature';
import { withRetryCheck } from '../idempotency';
import type { Metrics } from '../metrics';
import type { RequestLimits } from '../rateLimits';
import { acceptFormBodies } from './formBodies';
import { FILES_COOKIE, type RouteHandler } from './handlers';
import { describeApi } from './openapi';
import { probeHandlers, serveMetrics } from './probes';
import { sendSecurityHeaders } from './securityHeaders';

declare module 'fastify' {
  interface FastifyRequest {
    actor: UserActor | TokenActor | undefined;
  }
}

interface Parts {
  authenticator: Authenticator;
  authenticateApiToken(ctx: Context, token: string): Promise<TokenActor>;
  limits: RequestLimits;
  metrics?: Metrics;
}

export async function createHttpServer(ctx: Context, { authenticator, authenticateApiToken, limits, metrics }: Parts) {
  const handlers = [...probeHandlers, ...ctx.features.flatMap((feature) => feature.routes ?? [])];
  const app = fastify({
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: ctx.config.trustProxy,
    forceCloseConnections: 'idle',
    frameworkErrors: refuse,
  });
  app.decorateRequest('actor');

  function explain(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
    // Fastify's own refusals, such as of malformed JSON, carry a status code.
    const status = (error as FastifyError).statusCode ?? 500;
    if (status === 413) return tooLarge('This request is too large.');
    if (status < 500) return new ApiError(status, 'invalid', error.message);
    // The route's pattern, not the URL, which may hold search text or a token.
    return toApiError(error, ctx.log, { method: request.method, route: request.routeOptions.url });
  }

  function refuse(
    error: FastifyError | ApiError,
    request: FastifyRequest,
    reply: FastifyReply,
    protocol?: RouteHandler['protocol'],
  ) {
    const explained = explain(error, request);
    const { status, body, extra } = explained;
    if (extra.retryAfterSeconds) reply.header('retry-after', extra.retryAfterSeconds);
    void reply
      .status(status)
      .header('cache-control', 'no-store')
      .type(protocol?.contentType ?? 'application/json')
      .send(protocol?.errorBody(explained) ?? body);
  }

  async function admitApiToken({ tokenScope }: Route, token: string, request: FastifyRequest) {
    const actor = await authenticateApiToken(ctx, token);
    await limits.countApiToken(actor.id);
    if (!tokenScope || !actor.scopes.includes(tokenScope))
      throw forbidden("This API token's scopes do not allow this.");
    request.actor = actor;
  }

  /** Runs before the body is read, so a stranger cannot make the server parse or store anything. */
  async function checkCaller({ route, filesCookie }: RouteHandler, request: FastifyRequest) {
    for (const feature of ctx.features) feature.screenRequest?.(ctx, request.headers);
    if (route.access === 'public') return route.method === 'GET' ? undefined : limits.countAddress(request.ip);
    const bearer = request.headers.authorization?.replace(/^Bearer /i, '');
    if (bearer?.startsWith(API_TOKEN_PREFIX)) return admitApiToken(route, bearer, request);
    const actor = await (filesCookie && !bearer
      ? authenticator.byToken(ctx, request.cookies[FILES_COOKIE] ?? '', 'files')
      : authenticator.byToken(ctx, bearer ?? '', 'access'));
    await limits.countPerson(actor.id);
    if (route.access && !actor.roles.some((role) => route.access!.includes(role))) {
      throw forbidden('Your role does not allow this.');
    }
    request.actor = actor;
  }

  app.setErrorHandler((error: FastifyError, request, reply) => refuse(error, request, reply));
  app.setNotFoundHandler((request, reply) => refuse(notFound('address'), request, reply));
  sendSecurityHeaders(app);
  acceptFormBodies(
    app,
    handlers.map(({ route }) => route),
  );
  const parseJson = app.getDefaultJsonParser('error', 'error');
  // Identity providers name this type on a DELETE too, which has no body.
  app.addContentTypeParser('application/scim+json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, (body as string) || '{}', done),
  );
  if (metrics) serveMetrics(app, ctx, metrics);
  await app.register(cookie);
  await app.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10 } });

  for (const handler of handlers) {
    const { route, protocol } = handler;
    app.route({
      method: route.method,
      url: route.path,
      onRequest: (request) => checkCaller(handler, request),
      errorHandler: (error, request, reply) => refuse(error, request, reply, protocol),
      async handler(request, reply) {
        reply.header('cache-control', 'no-store').status(route.status ?? 200);
        const call = {
          actor: request.actor,
          params: route.params && parseInput(route.params, request.params),
          query: route.query && parseInput(route.query, request.query),
          body: route.body && parseInput(route.body, request.body ?? {}),
          request,
          reply,
        };
        const answer = await handler.run({ ...call, ctx: withRetryCheck(ctx, route, call) } as never);
        if (answer === undefined && reply.statusCode === 200) reply.status(204);
        else if (protocol) reply.type(protocol.contentType);
        return reply.send(answer);
      },
    });
  }

  let description: object | undefined;
  app.get(
    '/openapi.json',
    async () =>
      (description ??= describeApi(
        handlers.map(({ route }) => route),
        version,
      )),
  );
  return app;
}
