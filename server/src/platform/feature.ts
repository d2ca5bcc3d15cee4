import type { IncomingHttpHeaders } from 'node:http';
import type { UserActor, Context, Scope } from './context';
import type { HookListener } from './hooks';
import type { RouteHandler } from './http/handlers';
import type { Job } from './jobs/schedule';
import type { CommandHandler } from './sockets/commands';
import type { Feeds } from './streams';

/** Everything that a feature folder gives the platform. `features.ts` lists them. */
export interface Feature {
  routes?: RouteHandler[];
  commands?: CommandHandler[];
  jobs?: Job<never>[];
  listeners?: HookListener[];
  /** How to load the records behind this feature's stored events. */
  feeds?: Feeds;
  /** Streams that a person follows, besides their own. */
  streamsOf?(scope: Scope, actor: UserActor): Promise<string[]>;
  /** For each type of record that holds files: whether this person may see that record. */
  fileHolders?: Record<string, (scope: Scope, actor: UserActor, recordId: string) => Promise<boolean>>;
  /** Sees every request and socket handshake first, and may throw an `ApiError`. */
  screenRequest?(scope: Scope, headers: IncomingHttpHeaders): void;
  /** Runs before the server listens. It may return what to do at shutdown. */
  start?(ctx: Context): Promise<void | (() => Promise<void>)>;
}

/** How the platform learns who is calling. Each method throws an `ApiError` for anyone who may not continue. */
export interface Authenticator {
  /** `files` is the browser's cookie, which opens downloads and nothing else. */
  byToken(scope: Scope, token: string, purpose: 'access' | 'files'): Promise<UserActor>;
  bySession(scope: Scope, sessionId: string): Promise<UserActor>;
}
