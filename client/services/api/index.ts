import type { Route, RouteAnswer, RouteInput } from '@muster/contract';
import type { AxiosRequestConfig } from 'axios';
import { endSessionIfRefused, obtainAccessToken } from '@/services/session/session';
import { ApiFailure } from './failure';
import { request } from './request';

export { ApiFailure, messageOf } from './failure';

/** Calls a route of the contract as the signed-in person, renewing their access token when it has run out. */
export async function api<R extends Route>(
  route: R,
  input: RouteInput<R>,
  config: AxiosRequestConfig = {},
): Promise<RouteAnswer<R>> {
  if (route.access === 'public') return request(route, input, config);
  const send = (token: string) =>
    request(route, input, { ...config, headers: { ...config.headers, authorization: `Bearer ${token}` } });
  try {
    const token = await obtainAccessToken();
    return await send(token).catch(async (error) => {
      if (!(error instanceof ApiFailure && error.code === 'tokenExpired')) throw error;
      return send(await obtainAccessToken(token));
    });
  } catch (error) {
    endSessionIfRefused(error);
    throw error;
  }
}
