import { deviceStore } from './deviceStore';

let isWiped = false;

/** After a wipe and until the next sign-in, an answer that arrives late must not put the person's data back. */
export const markWiped = (wiped: boolean) => void (isWiped = wiped);

/**
 * A JSON value on the device. Keys under `device:` outlive a sign-out; all others belong to the signed-in person.
 * Keys under `cache:` can be fetched again, so they give way when the browser's storage is full.
 */
export function storedValue<Value>(key: string) {
  return {
    read(): Value | undefined {
      const text = deviceStore.getString(key);
      return text === undefined ? undefined : JSON.parse(text);
    },
    write(value: Value): void {
      if (isWiped && /^(session|cache|draft|outbox):/.test(key)) return;
      const text = JSON.stringify(value);
      try {
        deviceStore.set(key, text);
      } catch {
        removeStored((other) => other.startsWith('cache:'));
        if (!key.startsWith('cache:')) deviceStore.set(key, text);
      }
    },
    /** In characters. */
    size: () => deviceStore.getString(key)?.length ?? 0,
    remove: () => void deviceStore.remove(key),
  };
}

export const storedKeys = (prefix: string) => deviceStore.getAllKeys().filter((key) => key.startsWith(prefix));

export function removeStored(matches: (key: string) => boolean): void {
  for (const key of deviceStore.getAllKeys().filter(matches)) deviceStore.remove(key);
}
