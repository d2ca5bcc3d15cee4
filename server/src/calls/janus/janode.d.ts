// janode ships no types. These cover the part that Muster uses.
declare module 'janode/handle' {
  import { EventEmitter } from 'node:events';

  export default class Handle extends EventEmitter {
    sendRequest(request: object, timeoutMs: number): Promise<unknown>;
    closeTransactionWithSuccess(transaction: string | undefined, answer: unknown): void;
    closeTransactionWithError(transaction: string | undefined, error: Error): void;
  }
}

declare module 'janode' {
  import type { EventEmitter } from 'node:events';

  export interface Session extends EventEmitter {
    attach<Handle>(plugin: { id: string; Handle: new () => Handle }): Promise<Handle>;
    destroy(): Promise<void>;
  }
  export interface Connection extends EventEmitter {
    create(keepAliveSeconds: number): Promise<Session>;
    close(): Promise<void>;
  }
  const janode: {
    connect(config: { address: { url: string; apisecret?: string }; max_retries: number }): Promise<Connection>;
    Logger: { setLevel(level: 'none'): void };
    EVENT: Record<'CONNECTION_ERROR' | 'SESSION_DESTROYED' | 'HANDLE_HANGUP', string>;
  };
  export default janode;
}
