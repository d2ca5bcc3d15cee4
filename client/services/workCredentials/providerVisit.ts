import { SSO_APP_LINK } from '@muster/contract';
import { openAuthSessionAsync } from 'expo-web-browser';
import { duringSystemScreen } from '@/services/systemScreen';

export interface Returned {
  attempt: string;
  /** The address at which the provider's answer came back. */
  address: string;
}

/** Opens the provider's page in the system browser. Resolves to nothing if the person closes it. */
export async function visitProvider(url: string, attempt: string): Promise<Returned | undefined> {
  const result = await duringSystemScreen(() => openAuthSessionAsync(url, SSO_APP_LINK));
  return result.type === 'success' ? { attempt, address: result.url } : undefined;
}

/** Only a browser leaves the app for the visit and starts afresh after it. */
export const takeReturnedVisit = (): Returned | undefined => undefined;
