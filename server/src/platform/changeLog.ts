import type { StreamPosition } from '@muster/contract';
import { sql, type InsertObject } from 'kysely';
import type { Tx } from './context';
import { precompileForRows } from './database/insertRows';
import { precompile } from './database/precompile';
import { inBatches, type Db, type Tables } from './database/store';

/** A stream's changes go round this many slots, so the log needs no pruning. */
export const CHANGES_KEPT = 200;
/** Up to here, single statements beat a batch. */
const FEW = 3;

const raising = (db: Db, counters: { name: string }[]) =>
  db
    .insertInto('streams')
    .values(counters.map(({ name }) => ({ id: name, seq: 1 })))
    .onConflict((stored) => stored.column('id').doUpdateSet((row) => ({ seq: row('streams.seq', '+', 1) })));

const raiseOne = precompile((db, { name }: { name: string }) => raising(db, [{ name }]).returning('seq'));
const raiseMany = precompileForRows(raising);

/** A counter without events, for telling cheaply whether something has changed. */
export const raiseCounter = (tx: Tx, name: string) => tx.beforeCommit(() => raiseMany(tx.db, [{ name }]));
export const counterOf = (db: Db, name: string) =>
  db.selectFrom('streams').select('seq').where('streams.id', '=', name);

const selectHeads = precompile((db, { ids }: { ids: string[] }) =>
  db.selectFrom('streams').select(['id as stream', 'seq']).where('id', 'in', ids),
);
export const headsOf = (db: Db, streams: string[]) => inBatches(streams, (ids) => selectHeads(db, { ids }));

const storing = (db: Db, changes: InsertObject<Tables, 'changes'>[]) =>
  db
    .insertInto('changes')
    .values(changes)
    .onConflict((stored) =>
      stored.columns(['stream', 'slot']).doUpdateSet(({ ref }) => ({
        seq: ref('excluded.seq'),
        event: ref('excluded.event'),
        recordId: ref('excluded.recordId'),
      })),
    );

const storeMany = precompileForRows<Tables['changes']>(storing);
const storeAtHead = precompile((db, { stream, event, recordId }: Record<'stream' | 'event' | 'recordId', string>) => {
  const seq = counterOf(db, stream);
  return storing(db, [{ stream, event, recordId, seq, slot: sql`${seq} % ${sql.lit(CHANGES_KEPT)}` }]);
});

/**
 * The counter's row stays locked until commit, which is what puts a stream's events in commit order.
 * The position's number is filled in by then, so nothing waits for it.
 */
export function append(tx: Tx, stream: string, event: string, recordId: string): StreamPosition {
  const position = { stream, seq: 0 };
  tx.beforeCommit(() => {
    raiseOne.ahead(tx.db, { name: stream }, ([raised]) => (position.seq = raised!.seq));
    return storeAtHead(tx.db, { stream, event, recordId });
  });
  return position;
}

export function appendToMany(tx: Tx, event: string, recordIdByStream: Map<string, string>): StreamPosition[] {
  // Always in the same order, so that two transactions cannot each hold a counter that the other needs.
  const streams = [...recordIdByStream.keys()].sort();
  const recordIn = (stream: string) => recordIdByStream.get(stream)!;
  if (streams.length <= FEW) return streams.map((stream) => append(tx, stream, event, recordIn(stream)));

  const positions = new Map(streams.map((stream) => [stream, { stream, seq: 0 }]));
  tx.beforeCommit(async () => {
    await raiseMany(
      tx.db,
      streams.map((name) => ({ name })),
    );
    const heads = await headsOf(tx.db, streams);
    for (const { stream, seq } of heads) positions.get(stream)!.seq = seq;
    await storeMany(
      tx.db,
      heads.map(({ stream, seq }) => ({ stream, slot: seq % CHANGES_KEPT, seq, event, recordId: recordIn(stream) })),
    );
  });
  return [...positions.values()];
}

export const changesBetween = precompile(
  (db, { stream, first, last }: { stream: string; first: number; last: number }) =>
    db
      .selectFrom('changes')
      .select(['event', 'recordId'])
      .where('stream', '=', stream)
      .where((row) => row.between('seq', first, last))
      .orderBy('seq'),
);
