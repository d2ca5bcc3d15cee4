import { randomUUID } from 'node:crypto';
import type { Role, StreamPosition, TokenScope } from '@muster/contract';
import type { Logger } from 'pino';
import { storeChanges, type PendingChange } from './changeLog';
import type { Config } from './config';
import type { Db, Store, WriteOptions } from './database/store';
import type { Feature } from './feature';
import type { Secrets } from './secrets';
import { storeAccessChanges } from './sockets/accessChanges';
import type { Signal } from './sockets/signals';
import type { FileStorage } from './storage';

/** The signed-in person behind a request, as the database has them now. */
export interface UserActor {
  kind: 'user';
  id: string;
  sessionId: string;
  name: string;
  department: string;
  roles: Role[];
}

/** Another system, which calls with an API token. */
export interface TokenActor {
  kind: 'token';
  id: string;
  name: string;
  scopes: TokenScope[];
  /** The groups that it may give tasks to. */
  groupIds: string[];
}

/** Muster itself, as in timed work and on the command line. */
export const SYSTEM = { kind: 'system', id: null, name: 'Muster' } as const;

/** Whoever a change is made by. */
export type Actor = UserActor | TokenActor | typeof SYSTEM;

/** Enough of an actor to put on record. A person needs no sign-in for it, as while they are signing in. */
export type ActorRef = Pick<UserActor, 'kind' | 'id'> | Pick<TokenActor, 'kind' | 'id' | 'name'> | typeof SYSTEM;

/** What a read needs. Both `Context` and `Tx` are one. */
export interface Scope {
  db: Db;
  now(): number;
  config: Config;
  secrets: Secrets;
  features: Feature[];
  /** In a transaction, waits for others that locked any of these names. Outside one it does nothing. */
  lock(...names: string[]): Promise<void>;
}

export interface Tx extends Scope {
  /** Sent to sockets once the transaction has committed, and never otherwise. */
  signal(signal: Signal): void;
  /** Adds to a stream's log. The position has its number once the transaction has committed. */
  logChange(stream: string, event: string, recordId: string): StreamPosition;
  afterCommit(effect: () => void): void;
}

export interface Context extends Scope {
  processId: string;
  store: Store;
  storage: FileStorage;
  log: Logger;
  /** Where committed signals go. A command that serves no sockets has no listeners. */
  signalListeners: Set<(signals: Signal[]) => void>;
  /** Runs work in one transaction. It may run more than once, so other effects belong in `afterCommit`. */
  write<Result>(work: (tx: Tx) => Promise<Result>, options?: WriteOptions): Promise<Result>;
}

type Parts = Omit<Context, 'processId' | 'db' | 'lock' | 'write' | 'signalListeners'>;

export function createContext(parts: Parts): Context {
  const { store, config, secrets, features } = parts;
  const signalListeners: Context['signalListeners'] = new Set();
  const processId = randomUUID();
  return {
    ...parts,
    processId,
    db: store.db,
    lock: async () => {},
    signalListeners,
    async write(work, options) {
      const { result, signals, effects } = await store.transact(async (db) => {
        const signals: Signal[] = [];
        const changes: PendingChange[] = [];
        const effects: (() => void)[] = [];
        const startedAt = parts.now();
        const result = await work({
          db,
          config,
          secrets,
          features,
          now: () => startedAt,
          lock: (...names) => store.lock(db, ...names),
          signal: (signal) => void signals.push(signal),
          logChange(stream, event, recordId) {
            const position = { stream, seq: 0 };
            changes.push({ position, event, recordId });
            return position;
          },
          afterCommit: (effect) => void effects.push(effect),
        });
        await storeAccessChanges(db, signals, processId, parts.now());
        await storeChanges(db, changes);
        return { result, signals, effects };
      }, options);
      if (signals.length > 0) signalListeners.forEach((listener) => listener(signals));
      effects.forEach((effect) => effect());
      return result;
    },
  };
}
