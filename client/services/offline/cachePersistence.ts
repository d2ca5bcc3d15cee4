import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';
import { removeStored, storedKeys, storedValue } from '@/services/storage/storedValue';
import { NEVER_EXPIRES, queryClient } from './cache';

/** Raise it when a cached record changes shape. Format 1 is upgraded; any other is dropped, and fetched again. */
const FORMAT = 2;
const storedFormat = storedValue<number>('cache:format');
const PREFIX = 'cache:query:';
/** In characters. A browser allows about 5 million in all, and the outbox must always fit beside this. */
const BUDGET = 1_500_000;
const SAVE_DELAY_MS = 300;
const SAVED_PAGES = 2;

interface SavedQuery {
  queryKey: QueryKey;
  data: unknown;
  savedAt: number;
}

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;
// MMKV's web build refuses a backslash in a key.
const keyFor = (query: Query) => PREFIX + query.queryHash.replaceAll('\\', '/');

/** Returns a route's cached answer in today's shape, or undefined to drop it. */
type Upgrade = (path: unknown, data: unknown) => unknown;
const upgrades: Upgrade[] = [];

/** Unsent changes are drawn over the cache, so it must still open when the app is updated without a connection. */
export const upgradeFormat1With = (upgrade: Upgrade) => void upgrades.push(upgrade);

function upgradeFormat1(): void {
  for (const stored of storedKeys(PREFIX).map(storedValue<SavedQuery>)) {
    const saved = stored.read();
    const data = saved && upgrades.reduce((old, upgrade) => upgrade(saved.queryKey[0], old), saved.data);
    if (saved && data !== undefined) stored.write({ ...saved, data });
    else stored.remove();
  }
}

/** Restores queries marked `keep`, and saves each under its own key as it changes. Returns how to stop. */
export function persistCache(): () => void {
  /** Sizes by key, least recently saved first. */
  const sizes = new Map<string, number>();
  const unsaved = new Set<Query>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  if (storedFormat.read() === 1) upgradeFormat1();
  else if (storedFormat.read() !== FORMAT) removeStored((key) => key.startsWith('cache:'));
  storedFormat.write(FORMAT);
  const restored = storedKeys(PREFIX).flatMap((key) =>
    [storedValue<SavedQuery>(key).read() ?? []].flat().map((saved) => ({ key, saved })),
  );
  for (const { key, saved } of restored.sort((a, b) => a.saved.savedAt - b.saved.savedAt)) {
    queryClient.getQueryCache().build(queryClient, { queryKey: saved.queryKey, ...NEVER_EXPIRES });
    // Shown at once, but stale, so it is fetched again when it comes on screen.
    queryClient.setQueryData(saved.queryKey, saved.data, { updatedAt: 1 });
    sizes.set(key, storedValue(key).size());
  }

  function drop(key: string) {
    storedValue(key).remove();
    sizes.delete(key);
  }

  function save() {
    timer = undefined;
    for (const query of unsaved) {
      const { data } = query.state;
      drop(keyFor(query));
      if (data === undefined) continue;
      const kept = isPaged(data)
        ? { pages: data.pages.slice(0, SAVED_PAGES), pageParams: data.pageParams.slice(0, SAVED_PAGES) }
        : data;
      const stored = storedValue<SavedQuery>(keyFor(query));
      stored.write({ queryKey: query.queryKey, data: kept, savedAt: Date.now() });
      sizes.set(keyFor(query), stored.size());
    }
    unsaved.clear();
    let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    // What is in use goes last, since it may have been saved long ago and not have changed since.
    const inUse = new Set(total > BUDGET ? queryClient.getQueryCache().findAll({ type: 'active' }).map(keyFor) : []);
    for (const [key, size] of [...sizes].sort(([a], [b]) => Number(inUse.has(a)) - Number(inUse.has(b)))) {
      if (total <= BUDGET) break;
      total -= size;
      drop(key);
    }
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const { type, query } = event;
    const isSaved = sizes.has(keyFor(query));
    if (!query.meta?.keep && !isSaved) return;
    const hasNewData = event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
    if (type === 'removed') {
      unsaved.delete(query);
      drop(keyFor(query));
    } else if (hasNewData || (type === 'observerAdded' && !isSaved)) {
      unsaved.add(query);
      timer ??= setTimeout(save, SAVE_DELAY_MS);
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
    queryClient.clear();
  };
}
