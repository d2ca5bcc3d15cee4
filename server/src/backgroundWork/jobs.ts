import type { WorkAction } from '@muster/contract';
import { defineBatchJob, NEVER, retryNow } from '../platform';
import { failingJobs, isUseful } from './queries';

const BATCH_SIZE = 500;

/** Work that is still retried by itself cannot be dismissed, since a schedule may depend on it. */
export const resolveFailuresJob = defineBatchJob<WorkAction & { personId?: string }>({
  kind: 'resolveFailures',
  label: 'Retrying or dismissing failed work',
  async runBatch(tx, { kind, action, personId }, cursor) {
    const rows = await failingJobs(tx, personId)
      .select('key')
      .where('kind', '=', kind)
      .where('key', '>', cursor)
      .where((row) => (action === 'retry' ? isUseful(tx) : row('runAt', '=', NEVER)))
      .orderBy('key')
      .limit(BATCH_SIZE)
      .execute();
    const keys = rows.map(({ key }) => key);
    if (keys.length === 0) return null;
    if (action === 'retry') await retryNow(tx, kind, keys);
    else await tx.db.deleteFrom('jobs').where('kind', '=', kind).where('key', 'in', keys).execute();
    return keys.length < BATCH_SIZE ? null : { cursor: keys.at(-1)!, done: keys.length };
  },
});
