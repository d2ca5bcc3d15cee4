import { createMMKV } from 'react-native-mmkv';

const SHARED_MARK = 'device:shared';

const lasting = createMMKV({ id: 'muster' });
const forThisTab = {
  getString: (key: string) => sessionStorage.getItem(key) ?? undefined,
  set: (key: string, text: string) => sessionStorage.setItem(key, text),
  remove: (key: string) => sessionStorage.removeItem(key),
};

const isDeviceKey = (key: string) => key.startsWith('device:');
/** Keys under `muster:` belong to a sign-in that is under way. */
const keysOfTab = () => Object.keys(sessionStorage).filter((key) => !key.startsWith('muster:'));

/** It holds for every tab, and for the next person. */
export const isSharedComputer = () => lasting.getString(SHARED_MARK) !== undefined;

export function setSharedComputer(isShared: boolean): void {
  if (isShared) lasting.set(SHARED_MARK, 'true');
  else lasting.remove(SHARED_MARK);
}

export const clearTabStore = () => keysOfTab().forEach(forThisTab.remove);

/** On a shared computer a person's data is kept in the tab's own storage, which no later tab can read. */
const storeOf = (key: string) => (isSharedComputer() && !isDeviceKey(key) ? forThisTab : lasting);

export const deviceStore = {
  getString: (key: string) => storeOf(key).getString(key),
  set: (key: string, text: string) => storeOf(key).set(key, text),
  remove: (key: string) => storeOf(key).remove(key),
  getAllKeys: () =>
    isSharedComputer() ? [...keysOfTab(), ...lasting.getAllKeys().filter(isDeviceKey)] : lasting.getAllKeys(),
};

/** Returns how to stop. */
export function onChangeInOtherTab(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** Browsers offer locks only over HTTPS and on loopback. Elsewhere tabs may repeat a request, which is harmless. */
export const aloneAmongTabs = async <Result>(name: string, work: () => Promise<Result>): Promise<Result> =>
  navigator.locks ? await navigator.locks.request(name, work) : work();
