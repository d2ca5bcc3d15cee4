import { DEVICE_HEADER } from '@muster/contract';
import { getRandomBytes } from 'expo-crypto';
import { isSharedComputer } from '@/services/storage/deviceStore';
import { storedValue } from '@/services/storage/storedValue';
import { useSiteDevice } from '@/stores/siteDevice';
import { deviceName } from './deviceName';

const DEVICE_KEY = 'device:key';

export const randomSecret = () => Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');

/** Names this load of the page, so that the server knows when a shared computer's last tab has closed. */
export const TAB = randomSecret();

/** A random secret that is made on first use and kept under this key. */
export function keptSecret(key: string): string {
  const stored = storedValue<string>(key);
  const secret = stored.read() ?? randomSecret();
  stored.write(secret);
  return secret;
}

export const forgetDeviceKey = storedValue(DEVICE_KEY).remove;

export function deviceHeaders() {
  const site = useSiteDevice.getState().device?.deviceToken;
  const device = {
    ...(site && { site }),
    key: keptSecret(DEVICE_KEY),
    name: deviceName(),
    zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...(isSharedComputer() && { shared: '1', tab: TAB }),
  };
  return { [DEVICE_HEADER]: new URLSearchParams(device).toString() };
}
