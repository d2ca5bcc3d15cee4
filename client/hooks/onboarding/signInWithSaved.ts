import { authRoutes, type SignInAnswer } from '@muster/contract';
import { api, hasCode } from '@/services/api';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import { toast } from '@/services/toast';

/** Signs in with a password that has just been saved. If an earlier try saved another, it says so instead. */
export async function signInWithSaved(username: string, password: string): Promise<SignInAnswer | undefined> {
  try {
    return await api(authRoutes.login, { body: { username, password, client: CLIENT_KIND } });
  } catch (error) {
    const isAnother = hasCode(error, 'wrongCredentials');
    toast.notice(`${isAnother ? 'The password from your first try' : 'Your password'} is saved. Sign in with it.`);
    return undefined;
  }
}
