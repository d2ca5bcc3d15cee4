import { createMMKV } from 'react-native-mmkv';

const SHARED_MARK = 'device:shared';

const lasting = createMMKV({ id: 'muster' });
const forThisTab = {
  getString: (key: string) => sessionStorage.getItem(key) ?? undefined,
  set: (key: string, text: string) => sessionStorage.setItem(key, text),
  remove: (key: string) => sessionStorage.removeItem(key),
  getAllKeys: () => Object.keys(sessionStorage),
};

export const isSharedComputer = () => sessionStorage.getItem(SHARED_MARK) !== null;

/** On a shared computer everything is kept in the tab's own storage, which goes when the tab does. */
export function setSharedComputer(isShared: boolean): void {
  if (isShared) sessionStorage.setItem(SHARED_MARK, 'true');
  else sessionStorage.removeItem(SHARED_MARK);
}

const current = () => (isSharedComputer() ? forThisTab : lasting);

export const deviceStore = {
  getString: (key: string) => current().getString(key),
  set: (key: string, text: string) => current().set(key, text),
  remove: (key: string) => current().remove(key),
  getAllKeys: () => current().getAllKeys(),
};

export function onChangeInOtherTab(listener: () => void): void {
  window.addEventListener('storage', listener);
}

/** Browsers offer locks only over HTTPS and on loopback. Elsewhere tabs may repeat a request, which is harmless. */
export const aloneAmongTabs = async <Result>(name: string, work: () => Promise<Result>): Promise<Result> =>
  navigator.locks ? await navigator.locks.request(name, work) : work();
