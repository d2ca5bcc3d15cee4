import { SSO_APP_LINK } from '@muster/contract';

/** A mailed link or a slip is an address of the web client. */
const WEB_CLIENT = /^https:\/\/[^/]+\/app(?=\/)/;

/** Android also hands the end of a single sign-on to the router, although the sign-in screen is waiting for it. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.startsWith(SSO_APP_LINK)) return path.replace(WEB_CLIENT, '');
  return initial ? '/' : null;
}
