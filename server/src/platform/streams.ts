import { DAY, HOUR, personStream } from '@muster/contract';
import type { CatchUp, Cursors, ServerEventName, ServerEvents, StreamPosition } from '@muster/contract';
import type { Actor, Scope, Tx } from './context';
import { precompileForRows, rowInserter } from './database/insertRows';
import { precompile } from './database/precompile';
import { inBatches, type Db } from './database/store';
import { REPEAT_KEY, schedule, type Job } from './jobs';

const CHANGE_LIFETIME_MS = 14 * DAY;
/** Past these a client is better served by fetching what it shows than by replaying. */
const MAX_CHANGES_PER_STREAM = 200;
const MAX_CHANGES_PER_CATCH_UP = 2000;
/** Up to here, single statements beat a batch. */
const FEW = 3;
const PRUNED_AT_ONCE = 2000;

export interface Feed<Payload> {
  /** These records as the person sees them now. One that they may not see is left out, or marked removed. */
  load(scope: Scope, actor: Actor, ids: string[]): Promise<Payload[]>;
  /** One record as each of these people sees it. Needed for `publishPerViewer`. */
  loadForEach?(scope: Scope, id: string, userIds: string[]): Promise<Map<string, Payload>>;
}
export type Feeds = { [Event in ServerEventName]?: Feed<ServerEvents[Event]> };

export const feedOf = ({ features }: Scope, event: string): Feed<unknown> | undefined =>
  features.map((feature) => feature.feeds?.[event as ServerEventName]).find(Boolean);

const raising = (db: Db, streams: { stream: string }[]) =>
  db
    .insertInto('streams')
    .values(streams.map(({ stream }) => ({ id: stream, seq: 1 })))
    .onConflict((stored) => stored.column('id').doUpdateSet((row) => ({ seq: row('streams.seq', '+', 1) })));

const raiseOne = precompile((db, { stream }: { stream: string }) => raising(db, [{ stream }]).returning('seq'));
const raiseMany = precompileForRows(raising);
const insertChanges = rowInserter('changes');

/** A counter without events, for telling cheaply whether something has changed. */
export const raiseCounter = (tx: Tx, name: string) => raiseMany(tx.db, [{ stream: name }]);
export const counterOf = (db: Db, name: string) => db.selectFrom('streams').select('seq').where('streams.id', '=', name);

const selectHeads = precompile((db, { ids }: { ids: string[] }) =>
  db.selectFrom('streams').select(['id as stream', 'seq']).where('id', 'in', ids),
);
const headsOf = (db: Db, streams: string[]) => inBatches(streams, (ids) => selectHeads(db, { ids }));

const insertChange = precompile((db, change: { stream: string; event: string; id: string; at: number }) =>
  db.insertInto('changes').values({
    stream: change.stream,
    seq: counterOf(db, change.stream),
    event: change.event,
    recordId: change.id,
    createdAt: change.at,
  }),
);

/**
 * The counter's row stays locked until commit, which is what puts a stream's events in commit order.
 * The position's number is filled in by then, so nothing waits for it.
 */
async function append(tx: Tx, stream: string, event: string, id: string): Promise<StreamPosition> {
  const position = { stream, seq: 0 };
  raiseOne.ahead(tx.db, { stream }, ([raised]) => (position.seq = raised!.seq));
  await insertChange(tx.db, { stream, event, id, at: tx.now() });
  return position;
}

type Identified<Event extends ServerEventName> = ServerEvents[Event] & { id: string };

/** Stores an event and, after commit, sends the same record to everyone who follows the stream. */
export async function publish<Event extends ServerEventName>(
  tx: Tx,
  stream: string,
  event: Event,
  record: Identified<Event>,
): Promise<void> {
  tx.signal({ type: 'event', event, record, position: await append(tx, stream, event, record.id) });
}

/** As `publish`, for a record that differs by viewer: the event's feed loads it for whoever is connected. */
export async function publishPerViewer(tx: Tx, stream: string, event: ServerEventName, id: string): Promise<void> {
  tx.signal({ type: 'perViewer', event, id, positions: [await append(tx, stream, event, id)] });
}

async function appendForPeople(tx: Tx, event: string, recordIdByUser: Map<string, string>) {
  const recordIds = new Map([...recordIdByUser].map(([userId, id]) => [personStream(userId), id]));
  // Always in the same order, so that two transactions cannot each hold a counter that the other needs.
  const streams = [...recordIds.keys()].sort();
  if (streams.length <= FEW) {
    const positions: StreamPosition[] = [];
    for (const stream of streams) positions.push(await append(tx, stream, event, recordIds.get(stream)!));
    return positions;
  }
  await raiseMany(tx.db, streams.map((stream) => ({ stream })));
  const positions = await headsOf(tx.db, streams);
  await insertChanges(
    tx.db,
    positions.map(({ stream, seq }) => ({ stream, seq, event, recordId: recordIds.get(stream)!, createdAt: tx.now() })),
  );
  return positions;
}

/** `publish` on many people's own streams, each with a record of their own. */
export async function publishToPeople<Event extends ServerEventName>(
  tx: Tx,
  event: Event,
  recordByUser: Map<string, Identified<Event>>,
): Promise<void> {
  const entries = [...recordByUser];
  const records = new Map(entries.map(([userId, record]) => [personStream(userId), record]));
  for (const position of await appendForPeople(tx, event, new Map(entries.map(([userId, { id }]) => [userId, id])))) {
    tx.signal({ type: 'event', event, record: records.get(position.stream), position });
  }
}

/** `publishPerViewer` on many people's own streams. */
export async function publishPerViewerToPeople(tx: Tx, userIds: string[], event: ServerEventName, id: string) {
  const positions = await appendForPeople(tx, event, new Map(userIds.map((userId) => [userId, id])));
  if (positions.length > 0) tx.signal({ type: 'perViewer', event, id, positions });
}

export async function streamsOf(scope: Scope, actor: Actor): Promise<string[]> {
  const followed = await Promise.all(scope.features.map((feature) => feature.streamsOf?.(scope, actor) ?? []));
  return [personStream(actor.id), ...followed.flat()];
}

const selectChanges = precompile((db, { stream, first, last }: { stream: string; first: number; last: number }) =>
  db
    .selectFrom('changes')
    .select(['event', 'recordId'])
    .where('stream', '=', stream)
    .where((row) => row.between('seq', first, last))
    .orderBy('seq'),
);

export async function catchUp(scope: Scope, actor: Actor, known: Cursors): Promise<CatchUp> {
  const streams = await streamsOf(scope, actor);
  const cursors: Cursors = Object.fromEntries(streams.map((stream) => [stream, 0]));
  for (const { stream, seq } of await headsOf(scope.db, streams)) cursors[stream] = seq;

  const reset: string[] = [];
  const changedIds = new Map<string, Set<string>>();
  let budget = MAX_CHANGES_PER_CATCH_UP;
  for (const [stream, head] of Object.entries(cursors)) {
    const from = known[stream];
    if (from === head) continue;
    const missed = from === undefined ? Infinity : head - from;
    const changes =
      missed > 0 && missed <= Math.min(budget, MAX_CHANGES_PER_STREAM)
        ? await selectChanges(scope.db, { stream, first: head - missed + 1, last: head })
        : [];
    if (changes.length !== missed) {
      reset.push(stream);
      continue;
    }
    budget -= missed;
    for (const { event, recordId } of changes)
      changedIds.set(event, (changedIds.get(event) ?? new Set()).add(recordId));
  }

  const events: CatchUp['events'] = [];
  for (const [event, ids] of changedIds) {
    const feed = feedOf(scope, event);
    if (!feed) throw new Error(`No feature has a feed for ${event}`);
    for (const record of await feed.load(scope, actor, [...ids])) events.push({ event, record });
  }
  return { cursors, events, reset };
}

export const pruneChangesJob: Job<null> = {
  kind: 'pruneChanges',
  everyMs: HOUR / 6,
  async run(tx) {
    const expired = tx.db
      .selectFrom('changes')
      .select(['stream', 'seq'])
      .where('createdAt', '<', tx.now() - CHANGE_LIFETIME_MS)
      .orderBy('createdAt')
      .limit(PRUNED_AT_ONCE)
      .$asTuple('stream', 'seq');
    const { numDeletedRows } = await tx.db
      .deleteFrom('changes')
      .where((row) => row(row.refTuple('stream', 'seq'), 'in', expired))
      .executeTakeFirstOrThrow();
    // A backlog, as after downtime, goes in turns so that other writes get in between.
    if (numDeletedRows >= PRUNED_AT_ONCE) await schedule(tx, pruneChangesJob, { key: REPEAT_KEY, payload: null });
  },
};
