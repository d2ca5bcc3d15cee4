import * as z from 'zod';

export const TOKEN_SCOPES = ['scim', 'staffImport', 'tasks'] as const;
export type TokenScope = (typeof TOKEN_SCOPES)[number];
/** Tells an API token from a sign-in's token, and lets scanners find one that has leaked. */
export const API_TOKEN_PREFIX = 'muster_';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Omitted means any signed-in person. A list means someone who holds one of those roles. */
  access?: 'public' | readonly string[];
  /** An API token with this scope may call it too. */
  tokenScope?: TokenScope;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Posting an id again changes its record, so the handler decides what counts as a retry. */
  upsert?: true;
  /** The request is multipart, with one part named `file`, which an optional `name` may precede. */
  upload?: true;
  /** The body may also come as a URL-encoded form, where a protocol asks for that. */
  form?: true;
  /** Omitted means no JSON answer: 204, or bytes. */
  response?: z.ZodType;
  status?: number;
}

export const defineRoutes = <const Table extends Record<string, Route>>(table: Table): Table => table;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };
/** What a handler receives, after defaults and trimming. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };
export type RouteAnswer<R extends Route> = R extends { response: z.ZodType } ? z.output<R['response']> : void;

export function fillPath(route: Route, params: Record<string, unknown> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}

export const platformRoutes = defineRoutes({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers while the process runs',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  ready: {
    method: 'GET',
    path: '/ready',
    summary: 'Answers 503 while the database is away or the process is stopping',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
});
