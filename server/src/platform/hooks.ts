import type { Tx } from './context';

export interface HookListener {
  hook: unknown;
  run(tx: Tx, payload: never): Promise<void>;
}

/** Lets features that depend on this one act inside its transaction, without an import back to them. */
export function defineHook<Payload>() {
  const hook = {
    listen: (run: (tx: Tx, payload: Payload) => Promise<void>): HookListener => ({ hook, run }),
    async fire(tx: Tx, payload: Payload): Promise<void> {
      for (const listener of tx.features.flatMap((feature) => feature.listeners ?? [])) {
        if (listener.hook === hook) await listener.run(tx, payload as never);
      }
    },
  };
  return hook;
}
