import { HOUR } from '@muster/contract';
import type { Tx } from '../context';
import { REPEAT_KEY, schedule, type Job, type JobSettings } from './schedule';

const ROWS_PER_RUN = 1000;

/** Deletes old rows every hour, in short transactions. `deleteSome` returns how many it deleted, up to `limit`. */
export function definePruningJob(
  settings: Pick<JobSettings, 'kind' | 'label'>,
  deleteSome: (tx: Tx, limit: number) => Promise<number>,
): Job<null> {
  const job: Job<null> = {
    ...settings,
    priority: 'bulk',
    everyMs: HOUR,
    async run(tx) {
      const hasMore = (await deleteSome(tx, ROWS_PER_RUN)) >= ROWS_PER_RUN;
      if (hasMore) await schedule(tx, job, { key: REPEAT_KEY, payload: null });
    },
  };
  return job;
}
