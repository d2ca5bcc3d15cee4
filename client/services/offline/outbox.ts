import type { LeftItem } from '@muster/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { ApiError, messageOf } from '@/services/api';
import { aloneAmongTabs, onChangeInOtherTab } from '@/services/storage/deviceStore';
import { storedKeys, storedValue } from '@/services/storage/storedValue';
import { toast } from '@/services/toast';
import { useConnection } from '@/stores/connection';

const PREFIX = 'outbox:';
/** Unsent work cannot be fetched again: a release that raises this must convert the older entries. */
const FORMAT = 1;
const MAX_FAILURES = 3;
const RETRY_WAIT_MS = 1000;

export interface OutboxEntry<Payload = unknown> {
  /** Sorts in sending order. Each entry has a key of its own, so two tabs never overwrite each other's. */
  key: string;
  format: number;
  kind: string;
  payload: Payload;
  queuedAt: string;
  failures: number;
  /** Set once it has been given up on. It then waits for the person to retry or discard it. */
  problem: { code: string; message: string } | null;
}

export const useOutbox = create<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

/** How the server can send an entry by itself, once its author has left a site device. */
type Description = Omit<LeftItem, 'stored'>;

const kinds = new Map<string, { send(payload: never): Promise<unknown>; describe(payload: never): Description }>();

export const describeEntry = ({ kind, payload }: OutboxEntry) => kinds.get(kind)!.describe(payload as never);

const isOnline = () => useConnection.getState().state === 'online';

export function reloadOutbox(): OutboxEntry[] {
  const stored = storedKeys(PREFIX)
    .sort()
    .flatMap((key) => storedValue<OutboxEntry>(key).read() ?? [])
    // A newer release in another tab sends its own.
    .filter((entry) => entry.format <= FORMAT);
  // Unchanged entries stay the same objects, so that only what a change concerns is drawn again.
  const entries = replaceEqualDeep(useOutbox.getState().entries, stored);
  if (entries !== useOutbox.getState().entries) useOutbox.setState({ entries });
  return entries;
}

function save(entry: OutboxEntry) {
  storedValue(entry.key).write(entry);
  reloadOutbox();
}

export function discardEntry(entry: OutboxEntry): void {
  storedValue(entry.key).remove();
  reloadOutbox();
}

export function retryEntry(entry: OutboxEntry): void {
  save({ ...entry, failures: 0, problem: null });
  flushOutbox();
}

async function attempt(entry: OutboxEntry): Promise<void> {
  try {
    await kinds.get(entry.kind)!.send(entry.payload as never);
    discardEntry(entry);
  } catch (error) {
    const failure = error instanceof ApiError ? error : undefined;
    // Waiting for a connection is not a failure.
    const failures = entry.failures + (failure?.code === 'noConnection' ? 0 : 1);
    const givesUp = !failure?.isTemporary || failures >= MAX_FAILURES;
    const problem = givesUp ? { ...failure?.body, code: failure?.code ?? 'unknown', message: messageOf(error) } : null;
    const endsWithSession = failure?.code === 'sessionExpired';
    if (storedValue(entry.key).read() && !endsWithSession) save({ ...entry, failures, problem });
    if (!givesUp && isOnline())
      await new Promise((resolve) => setTimeout(resolve, RETRY_WAIT_MS * Math.max(1, failures)));
  }
}

async function drain() {
  while (isOnline()) {
    const next = reloadOutbox().find((entry) => !entry.problem);
    if (!next) return;
    await attempt(next);
  }
}

let flushing = Promise.resolve();

/** Sends what waits, one at a time and in order. */
export function flushOutbox(): void {
  flushing = flushing.then(() => aloneAmongTabs('outbox', drain)).catch(toast.problem);
}

/** Declares a kind of change that can wait. `send` must be safe to repeat, and puts the answer in the cache. */
export function outboxKind<Payload>(
  kind: string,
  send: (payload: Payload) => Promise<unknown>,
  describe: (payload: Payload) => Description,
) {
  kinds.set(kind, { send, describe });
  return {
    enqueue(payload: Payload): void {
      const lastPlace = Number(reloadOutbox().at(-1)?.key.split(':')[1] ?? 0);
      const key = `${PREFIX}${String(lastPlace + 1).padStart(10, '0')}:${randomUUID()}`;
      save({ key, format: FORMAT, kind, payload, queuedAt: new Date().toISOString(), failures: 0, problem: null });
      flushOutbox();
    },
    among: (entries: OutboxEntry[]) => entries.filter((entry) => entry.kind === kind) as OutboxEntry<Payload>[],
  };
}

onChangeInOtherTab(reloadOutbox);
