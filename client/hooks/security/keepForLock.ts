import { storedSiteSignIn } from '@/stores/siteDevice';

/** On a site device, lets this password open the lock that idling without a network brings. */
export async function keepForLock(password?: string): Promise<void> {
  if (password && storedSiteSignIn.read()) (await import('@/services/siteDevices')).lockWithPassword(password);
}
