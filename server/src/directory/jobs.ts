import { MINUTE } from '@muster/contract';
import { sql } from 'kysely';
import { defineBatchJob, SYSTEM, type Job } from '../platform';
import { applyStaffChanges } from './import/changes';

const LEAVERS_PER_BATCH = 50;

const disableLeaversJob = defineBatchJob<null>({
  kind: 'disableLeavers',
  label: 'Disabling people whose leaving date has passed',
  async runBatch(tx, _, cursor) {
    await tx.lock('admins');
    const leavers = await tx.db
      .selectFrom('users')
      .select(['id', 'leavingSource'])
      .where('status', '=', sql.lit('active'))
      .where('leavesAt', '<=', tx.now())
      .where(sql`id || ''`, '>', cursor)
      // As an expression, so that the few leavers are found by their date and not by walking everyone's id.
      .orderBy(sql`id || ''`)
      .limit(LEAVERS_PER_BATCH)
      .execute();
    for (const source of new Set(leavers.map(({ leavingSource }) => leavingSource!))) {
      const changes = leavers
        .filter(({ leavingSource }) => leavingSource === source)
        .map(({ id }) => ({ kind: 'update', id, fields: { status: 'disabled' } }) as const);
      await applyStaffChanges(tx, changes, { source, actor: SYSTEM });
    }
    return leavers.length < LEAVERS_PER_BATCH ? null : { cursor: leavers.at(-1)!.id, done: leavers.length };
  },
});

const checkLeavingDatesJob: Job<null> = {
  kind: 'checkLeavingDates',
  label: 'Checking leaving dates',
  everyMs: MINUTE,
  run: (tx) => disableLeaversJob.start(tx, { key: 'all', payload: null }),
};

export const leavingJobs = [checkLeavingDatesJob, disableLeaversJob];
