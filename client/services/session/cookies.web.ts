import { forgetDeviceKey } from '@/services/http/deviceIdentity';

/** Leaves a site device's browser with nothing that reads as the last person, without asking the server. */
export function disarmCookies(): void {
  document.cookie = 'muster_files=; path=/files; max-age=0';
  // Scripts cannot remove the refresh cookie, but without this key it opens nothing.
  forgetDeviceKey();
}
