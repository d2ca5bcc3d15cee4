import { ssoRoutes, type SignInAnswer } from '@muster/contract';
import { api } from '@/services/api';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import { visitProvider, type Returned } from './providerVisit';

async function leave() {
  const { url, attempt } = await api(ssoRoutes.start, { body: { client: CLIENT_KIND } });
  return visitProvider(url, attempt);
}

/** Starts a single sign-on, or finishes the one that this page has `returned` from. */
export async function signInWithProvider(returned?: Returned): Promise<SignInAnswer | undefined> {
  const visit = returned ?? (await leave());
  if (!visit) return undefined;
  const answer = new URLSearchParams(visit.address.split('#')[1]).get('sso') ?? '';
  return api(ssoRoutes.finish, { body: { attempt: visit.attempt, answer, client: CLIENT_KIND } });
}
