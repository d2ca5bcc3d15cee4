import { HOUR } from '@muster/contract';
import type { Job } from '../platform';
import { thumbnailKey } from './thumbnails';

export const sweepJob: Job<null> = {
  kind: 'sweepFiles',
  label: 'Removing unused files',
  everyMs: HOUR,
  async perform(ctx, _payload, { signal }) {
    // Disowned first, so that a file cannot be attached while its bytes are being removed.
    const swept = await ctx.write((tx) =>
      tx.db.updateTable('files').set({ uploaderId: null }).where('sweepAt', '<=', tx.now()).returning('id').execute(),
    );
    for (const { id } of swept) {
      signal.throwIfAborted();
      await Promise.all([ctx.storage.remove(id), ctx.storage.remove(thumbnailKey(id))]);
      await ctx.write((tx) => tx.db.deleteFrom('files').where('id', '=', id).execute());
    }
  },
};
