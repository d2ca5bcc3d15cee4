import { MINUTE, type EnrolledDevice, type SignedIn } from '@muster/contract';
import { create } from 'zustand';
import { onChangeInOtherTab } from '@/services/storage/deviceStore';
import { storedValue } from '@/services/storage/storedValue';

export type SiteSignIn = NonNullable<SignedIn['siteSignIn']>;
export type ThisDevice = EnrolledDevice & { deviceToken: string };

const storedDevice = storedValue<ThisDevice>('device:site');
/** It outlasts the sign-in until the person's unsent work has been sealed with its key. */
export const storedSiteSignIn = storedValue<SiteSignIn>('session:siteSignIn');
/** In any tab. It is 0 while the screen is locked, so that setting the clock back does not unlock it. */
export const storedLastUse = storedValue<number>('session:usedAt');

export function hasIdledOut(): boolean {
  const idleMs = (storedDevice.read()?.idleMinutes ?? 0) * MINUTE;
  return !!storedSiteSignIn.read() && Date.now() - (storedLastUse.read() ?? 0) >= idleMs;
}

interface SiteDeviceState {
  /** Null unless this device is enrolled at a site. */
  device: ThisDevice | null;
  /** Known before the first screen is drawn, so that a restart shows nothing of someone who has left. */
  isLocked: boolean;
}

export const useSiteDevice = create<SiteDeviceState>(() => ({
  device: storedDevice.read() ?? null,
  isLocked: hasIdledOut(),
}));

export const useIsSiteDevice = () => useSiteDevice((state) => state.device !== null);

export const deviceToken = () => useSiteDevice.getState().device?.deviceToken ?? '';

export function keepSiteDevice(device: ThisDevice | null): void {
  if (device) storedDevice.write(device);
  else storedDevice.remove();
  useSiteDevice.setState({ device });
}

onChangeInOtherTab(() => {
  const device = storedDevice.read() ?? null;
  if (device?.deviceToken !== useSiteDevice.getState().device?.deviceToken) useSiteDevice.setState({ device });
});
