import type { StreamPosition } from '@muster/contract';
import { precompileForRows } from './database/insertRows';
import { inBatches, type Db, type Tables } from './database/store';
import { groupBy } from './groupBy';

/** A stream's changes go round this many slots, so the log needs no pruning. */
export const CHANGES_KEPT = 200;

/** A change that a transaction has made. Its position's `seq` is filled in just before the commit. */
export interface PendingChange {
  position: StreamPosition;
  event: string;
  recordId: string;
}

const raiseCounters = precompileForRows((db, counters: Tables['streams'][]) =>
  db
    .insertInto('streams')
    .values(counters)
    .onConflict((stored) =>
      stored.column('id').doUpdateSet((row) => ({ seq: row('streams.seq', '+', row.ref('excluded.seq')) })),
    )
    .returning(['id', 'seq']),
);

const insertChanges = precompileForRows((db, changes: Tables['changes'][]) =>
  db
    .insertInto('changes')
    .values(changes)
    .onConflict((stored) =>
      stored.columns(['stream', 'slot']).doUpdateSet(({ ref }) => ({
        seq: ref('excluded.seq'),
        event: ref('excluded.event'),
        recordId: ref('excluded.recordId'),
      })),
    ),
);

/**
 * Numbers and stores a transaction's changes, as its last step. A counter's row stays locked until the commit, which
 * puts a stream's events in commit order.
 */
export async function storeChanges(db: Db, changes: PendingChange[]): Promise<void> {
  const byStream = groupBy(changes, ({ position }) => position.stream);
  // Sorted, so that two transactions cannot each hold a counter that the other needs.
  const counters = [...byStream.keys()].sort().map((id) => ({ id, seq: byStream.get(id)!.length }));
  const rows: Tables['changes'][] = [];
  for (const { id: stream, seq: head } of await raiseCounters(db, counters)) {
    const added = byStream.get(stream)!;
    for (const [at, { position, event, recordId }] of added.entries()) {
      const seq = (position.seq = head - added.length + at + 1);
      if (head - seq < CHANGES_KEPT) rows.push({ stream, slot: seq % CHANGES_KEPT, seq, event, recordId });
    }
  }
  await insertChanges(db, rows);
}

export const headsOf = (db: Db, streams: string[]) =>
  inBatches(streams, (ids) =>
    db.selectFrom('streams').select(['id as stream', 'seq']).where('id', 'in', ids).execute(),
  );

export const changesBetween = (db: Db, { stream, first, last }: { stream: string; first: number; last: number }) =>
  db
    .selectFrom('changes')
    .select(['event', 'recordId'])
    .where('stream', '=', stream)
    .where((row) => row.between('seq', first, last))
    .orderBy('seq')
    .execute();
