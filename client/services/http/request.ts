import { errorSchema, fillPath, type Route, type RouteAnswer, type RouteInput } from '@muster/contract';
import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { deviceHeaders } from './deviceIdentity';
import { ApiError, noConnection, timedOut } from './errors';
import { serverAddress } from './serverAddress';

const TIMEOUT_MS = 15_000;
const RETRY_WAITS_MS = [400, 1200];

const http = create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

function asFailure(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
  if (!error.response) return error.code === 'ETIMEDOUT' ? timedOut() : noConnection();
  const answer = errorSchema.loose().safeParse(error.response.data);
  // An answer of another shape comes from a proxy in front of the server.
  const code = error.response.status >= 500 ? 'serverFault' : 'refused';
  return new ApiError(answer.data ?? { code, message: `The server answered with error ${error.response.status}.` });
}

/** One call of a route. A 5xx or a time-out is retried twice, with backoff. */
export async function request<R extends Route>(
  route: R,
  input: RouteInput<R>,
  config: AxiosRequestConfig = {},
): Promise<RouteAnswer<R>> {
  const { params, query, body } = input as { params?: Record<string, unknown>; query?: object; body?: unknown };
  const url = fillPath(route, params);
  const headers = { ...(route.method === 'POST' && url.startsWith('/auth/') && deviceHeaders()), ...config.headers };
  for (let attempt = 0; ; attempt++) {
    try {
      const data = body ?? (route.method === 'GET' || route.method === 'DELETE' ? undefined : {});
      return (
        await http.request({
          baseURL: serverAddress(),
          method: route.method,
          url,
          params: query,
          data,
          ...config,
          headers,
        })
      ).data;
    } catch (error) {
      const failure = asFailure(error);
      const wait = RETRY_WAITS_MS[attempt];
      if (!(failure instanceof ApiError && ['timeout', 'serverFault'].includes(failure.code)) || !wait) throw failure;
      await new Promise((resolve) => setTimeout(resolve, wait));
    }
  }
}
