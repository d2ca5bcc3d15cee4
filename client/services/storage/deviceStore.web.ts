import { createMMKV } from 'react-native-mmkv';

export const deviceStore = createMMKV({ id: 'muster' });

export function onChangeInOtherTab(listener: () => void): void {
  window.addEventListener('storage', listener);
}

/** Browsers offer locks only over HTTPS and on loopback. Elsewhere tabs may repeat a request, which is harmless. */
export const aloneAmongTabs = async (name: string, work: () => Promise<void>) =>
  navigator.locks ? await navigator.locks.request(name, work) : work();
