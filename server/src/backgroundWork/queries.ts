import { SECOND, type WorkSummary } from '@muster/contract';
import { sql } from 'kysely';
import { allJobs, canMail, NEVER, queueOf, type Scope } from '../platform';

const MAX_CAUSES = 50;
/** Work that has only just fallen due is not worth an admin's attention. */
const USUAL_DELAY_MS = 5 * SECOND;

const jobsOf = ({ db }: Scope, personId?: string) =>
  db.selectFrom('jobs').$if(personId !== undefined, (all) => all.where('jobs.subjectId', '=', personId!));

/** A literal, so that the partial index serves it. */
export const failingJobs = (scope: Scope, personId?: string) =>
  jobsOf(scope, personId).where('attempts', '>', sql.lit(0));

export const isUseful = ({ now }: Scope) => sql<boolean>`(jobs."expiresAt" is null or jobs."expiresAt" > ${now()})`;

async function summariseFailures(scope: Scope, state: 'failed' | 'retrying', personId?: string) {
  const jobs = failingJobs(scope, personId).where('runAt', state === 'failed' ? '=' : '<', NEVER);
  const kinds = await jobs
    .select(({ fn }) => [
      'kind',
      fn.countAll<number>().as('count'),
      fn.countAll<number>().filterWhere(isUseful(scope)).as('useful'),
    ])
    .groupBy('kind')
    .orderBy('kind')
    .execute();
  return Promise.all(
    kinds.map(async ({ kind, count, useful }) => {
      const first = await jobs
        .leftJoin('users', 'users.id', 'jobs.subjectId')
        .select(['lastError', 'users.id', 'users.name'])
        .where('kind', '=', kind)
        .orderBy('key')
        .limit(MAX_CAUSES)
        .execute();
      const causes = first.map(({ lastError, id, name }) => ({
        message: lastError ?? 'It is being tried again now.',
        person: id && name ? { id, name } : null,
      }));
      return { kind, state, count, causes, progress: null, can: { retry: useful > 0, dismiss: state === 'failed' } };
    }),
  );
}

async function summariseWaiting(scope: Scope, personId?: string) {
  const queues = [...new Set(allJobs(scope).map(queueOf))];
  const kinds = await jobsOf(scope, personId)
    .select(({ fn }) => [
      'kind',
      fn.countAll<number>().as('count'),
      fn.sum<number | null>('done').filterWhere('total', 'is not', null).as('done'),
      fn.sum<number | null>('total').as('total'),
    ])
    .$if(personId === undefined, (all) =>
      all
        .where('queue', 'in', queues)
        .where((row) => row('runAt', '<', scope.now() - USUAL_DELAY_MS).or('done', '>', 0)),
    )
    .where('runAt', '<=', scope.now())
    .where('attempts', '=', 0)
    .groupBy('kind')
    .orderBy('kind')
    .execute();
  return kinds.map(({ kind, count, done, total }) => ({
    kind,
    state: 'waiting' as const,
    count,
    causes: [],
    progress: total ? { done: done ?? 0, total } : null,
    can: { retry: false, dismiss: false },
  }));
}

export async function listWork(scope: Scope, personId?: string) {
  const labels = new Map(allJobs(scope).map(({ kind, label }) => [kind, label]));
  const items: WorkSummary[] = [
    ...(await summariseFailures(scope, 'failed', personId)),
    ...(await summariseFailures(scope, 'retrying', personId)),
    ...(await summariseWaiting(scope, personId)),
  ].map((summary) => ({ ...summary, label: labels.get(summary.kind) ?? summary.kind }));
  return { items, canMail: canMail(scope) };
}
