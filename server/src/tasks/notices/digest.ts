import { SECOND } from '@muster/contract';
import { sql } from 'kysely';
import { notify } from '../../notifications';
import { defineBatchJob, groupBy, newId, precompileForRows, schedule, type Context, type Tx } from '../../platform';
import type { TaskDigestRow } from '../tables';

/** How long notices wait if the work that makes them never ends, as when the server is killed. */
const MAX_WAIT_MS = 10 * SECOND;
const PEOPLE_PER_BATCH = 100;
const MAX_BODY_LENGTH = 200;

export type Notice = Parameters<typeof notify>[2] & {
  /** For several of these at once, with `# tasks` for their number. Without it, "a task" in the title is replaced. */
  plural?: string;
};

const digestOf = new WeakMap<Tx, string>();

export const currentDigestId = (tx: Tx) => digestOf.get(tx);

/** Stores the notices that `work` makes, to be sent with the digest's others. */
export async function inDigest<Result>(tx: Tx, digestId: string, work: () => Promise<Result>): Promise<Result> {
  const outer = digestOf.get(tx);
  digestOf.set(tx, digestId);
  const result = await work();
  if (outer) digestOf.set(tx, outer);
  else digestOf.delete(tx);
  return result;
}

const addToDigest = precompileForRows((db, rows: TaskDigestRow[]) =>
  db
    .insertInto('taskDigests')
    .values(rows)
    .onConflict((stored) =>
      stored.columns(['digestId', 'userId', 'key']).doUpdateSet({
        count: sql`"taskDigests".count + 1`,
        body: sql`substr("taskDigests".body || ', ' || excluded.body, 1, ${sql.lit(MAX_BODY_LENGTH)})`,
      }),
    ),
);

export async function notifyOfTask(tx: Tx, userIds: string[], notice: Notice): Promise<void> {
  const digestId = digestOf.get(tx);
  if (!digestId) return notify(tx, userIds, notice);
  const { body, actor } = notice;
  const stored = JSON.stringify({ ...notice, body: '', actor: actor && { kind: 'user', id: actor.id } });
  const shared = { digestId, key: `${notice.containerId} ${notice.title}`, count: 1, body, notice: stored };
  const rows = [...new Set(userIds)].sort().flatMap((userId) => (userId === actor?.id ? [] : { ...shared, userId }));
  await addToDigest(tx.db, rows);
  await schedule(tx, digestJob, { key: digestId, payload: digestId, runAt: tx.now() + MAX_WAIT_MS, keepEarlier: true });
}

function merged({ count, body, notice }: TaskDigestRow): Notice {
  const first: Notice = { ...JSON.parse(notice), body };
  if (count === 1) return first;
  if (first.plural) return { ...first, title: first.plural.replace('# task', `${count} task`) };
  return {
    ...first,
    targetType: 'tasks',
    targetId: first.containerId ?? first.actor?.id ?? first.targetId,
    title: first.title.replace(/\ba( new)? task(?!.*task)/i, `${count}$1 tasks`),
    link: '/tasks',
  };
}

/** For a job that adds to a digest after its work has ended. A batch could otherwise miss the rows and end. */
export const lockDigest = (tx: Tx, digestId: string) => tx.lock(`taskDigest:${digestId}`);

/** Sends one notice for each person, wording and group. */
export const digestJob = defineBatchJob<string>({
  kind: 'taskDigest',
  label: 'Notifying people of many tasks',
  async runBatch(tx, digestId) {
    await lockDigest(tx, digestId);
    const people = tx.db.selectFrom('taskDigests').select('userId').where('digestId', '=', digestId);
    const rows = await tx.db
      .deleteFrom('taskDigests')
      .where('digestId', '=', digestId)
      .where('userId', 'in', people.orderBy('userId').limit(PEOPLE_PER_BATCH))
      .returningAll()
      .execute();
    for (const alike of groupBy(rows, (row) => `${row.count} ${row.body} ${row.notice}`).values()) {
      await notify(
        tx,
        alike.map((row) => row.userId),
        merged(alike[0]!),
      );
    }
    return rows.length < PEOPLE_PER_BATCH ? null : { cursor: '', done: rows.length };
  },
});

export const sendDigest = (tx: Tx, digestId: string) => digestJob.start(tx, { key: digestId, payload: digestId });

/** Gives `work` a `write` whose notifications wait for its end, so that 40 new tasks are announced once, not 40 times. */
export async function withDigest(ctx: Context, work: (write: Context['write']) => Promise<void>): Promise<void> {
  const digestId = newId();
  await work((change) => ctx.write((tx) => inDigest(tx, digestId, () => change(tx))));
  await ctx.write((tx) => sendDigest(tx, digestId));
}
