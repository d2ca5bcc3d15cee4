import { z } from 'zod';
import type { Context } from './context';
import { OperatorError } from './errors';
import { KEY_FILE } from './secrets';
import { defineSetting } from './settings';

const keySetting = defineSetting('key', z.object({ fingerprint: z.string().optional() }));

/** With another key than the store's, sign-ins would fail at random and sealed secrets would not open. */
export async function requireSameKey(ctx: Context): Promise<void> {
  const fingerprint = ctx.secrets.sign('fingerprint', '');
  await ctx.write(async (tx) => {
    await tx.lock('key');
    const stored = (await keySetting.read(tx)).fingerprint;
    if (!stored) return keySetting.write(tx, { fingerprint });
    if (stored !== fingerprint) {
      throw new OperatorError(
        `This store was made with another key. Put its ${KEY_FILE} in the data folder, or set MUSTER_SECRET_KEY to it.`,
      );
    }
  });
}
