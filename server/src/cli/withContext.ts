import type { Context } from '../platform';
import { readConfig } from '../platform/config';
import { openContext, type ContextOptions } from '../context';

/** Opens the store for one command. A server may be running on it meanwhile. */
export async function withContext<Result>(
  work: (ctx: Context) => Promise<Result>,
  config = readConfig(process.env),
  options?: ContextOptions,
) {
  const ctx = await openContext(config, options);
  try {
    return await work(ctx);
  } finally {
    await ctx.store.close();
  }
}
