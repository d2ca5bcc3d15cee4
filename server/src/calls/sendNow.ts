import type { Context, hint } from '../platform';

/** Negotiation stores nothing, so it needs no transaction. */
export const sendNow = (ctx: Context, signal: ReturnType<typeof hint>) =>
  ctx.signalListeners.forEach((listener) => listener([signal]));
