import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

const KEY_NAME = 'storeKey';
const KEY_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

function storeKey(): string {
  const stored = SecureStore.getItem(KEY_NAME);
  if (stored) return stored;
  // MMKV takes its key as a string of at most 32 bytes.
  const key = Array.from(getRandomBytes(32), (byte) => KEY_ALPHABET[byte % KEY_ALPHABET.length]).join('');
  SecureStore.setItem(KEY_NAME, key, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
  return key;
}

export const deviceStore = createMMKV({ id: 'muster', encryptionKey: storeKey(), encryptionType: 'AES-256' });

/** A phone runs one copy of the app, so nothing else writes to the store or competes for work. */
export const onChangeInOtherTab = (_listener: () => void) => () => {};
export const aloneAmongTabs = <Result>(_name: string, work: () => Promise<Result>) => work();

/** Only a browser can be marked as shared. */
export const isSharedComputer = () => false;
export function clearTabStore(): void {}
export function setSharedComputer(_isShared: boolean): void {}
