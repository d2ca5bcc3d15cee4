import type { Route, RouteAnswer, RouteInput } from '@muster/contract';
import type { AxiosRequestConfig } from 'axios';
import { endSessionIfRefused, obtainAccessToken, watchPerson } from '@/services/session/session';
import { askForPassword } from './confirmation';
import { ApiError, noConnection } from '@/services/http/errors';
import { request } from '@/services/http/request';

export { ApiError, messageOf } from '@/services/http/errors';

export const hasCode = (error: unknown, code: string) => error instanceof ApiError && error.code === code;

/** Calls a route as the signed-in person. It renews their token, or asks for their password, when the server wants it. */
export async function api<R extends Route>(
  route: R,
  input: RouteInput<R>,
  config: AxiosRequestConfig = {},
): Promise<RouteAnswer<R>> {
  if (route.access === 'public') return request(route, input, config);
  const isSamePerson = watchPerson();
  /** To whoever asked it is as if the connection had dropped, so nothing of theirs goes on under the next person. */
  function requireSamePerson() {
    if (!isSamePerson()) throw noConnection();
  }
  function send(token: string) {
    requireSamePerson();
    const headers = { ...config.headers, authorization: `Bearer ${token}` };
    return request(route, input, { ...config, headers }).finally(requireSamePerson);
  }
  async function sendSignedIn() {
    const token = await obtainAccessToken();
    return send(token).catch(async (error) => {
      if (!hasCode(error, 'tokenExpired')) throw error;
      return send(await obtainAccessToken(token));
    });
  }
  try {
    return await sendSignedIn().catch(async (error) => {
      if (!(hasCode(error, 'confirmPassword') && (await askForPassword()))) throw error;
      return sendSignedIn();
    });
  } catch (error) {
    if (isSamePerson()) endSessionIfRefused(error);
    throw error;
  }
}
