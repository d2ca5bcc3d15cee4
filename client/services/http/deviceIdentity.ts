import { DEVICE_HEADER } from '@muster/contract';
import { getRandomBytes } from 'expo-crypto';
import { isSharedComputer } from '@/services/storage/deviceStore';
import { storedValue } from '@/services/storage/storedValue';
import { deviceName } from './deviceName';

const DEVICE_KEY = 'device:key';

/** A random secret that is made on first use and kept under this key. */
export function keptSecret(key: string): string {
  const stored = storedValue<string>(key);
  const secret = stored.read() ?? Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
  stored.write(secret);
  return secret;
}

export const forgetDeviceKey = storedValue(DEVICE_KEY).remove;

export function deviceHeaders() {
  const device = { key: keptSecret(DEVICE_KEY), name: deviceName(), shared: isSharedComputer() ? '1' : '0' };
  return { [DEVICE_HEADER]: new URLSearchParams(device).toString() };
}
