import { MINUTE, personStream, SECOND } from '@muster/contract';
import type { CatchUp, Cursors, ServerEventName, ServerEvents } from '@muster/contract';
import { CHANGES_KEPT, changesBetween, headsOf } from './changeLog';
import type { UserActor, Scope, Tx } from './context';

/** Past this a client is better served by fetching what it shows than by replaying. */
const MAX_CHANGES_PER_CATCH_UP = 2000;
const REFETCHES_PER_SECOND = 100;
const MAX_REFETCH_WAIT_MS = MINUTE;

export interface Feed<Payload> {
  /** These records as the person sees them now. One that they may not see is left out, or marked removed. */
  load(scope: Scope, actor: UserActor, ids: string[]): Promise<Payload[]>;
  /** One record as each of these sign-ins sees it. Needed for `publishPerViewer`. An object that several share is encoded once. */
  loadForEach?(scope: Scope, id: string, actors: UserActor[]): Promise<(actor: UserActor) => Payload | undefined>;
}
export type Feeds = { [Event in ServerEventName]?: Feed<ServerEvents[Event]> };

export const feedOf = ({ features }: Scope, event: string): Feed<unknown> | undefined =>
  features.map((feature) => feature.feeds?.[event as ServerEventName]).find(Boolean);

type Identified<Event extends ServerEventName> = ServerEvents[Event] & { id: string };

/** Stores an event and, after commit, sends the same record to everyone who follows the stream. */
export function publish<Event extends ServerEventName>(
  tx: Tx,
  stream: string,
  event: Event,
  record: Identified<Event>,
): void {
  tx.signal({ type: 'event', event, record, position: tx.logChange(stream, event, record.id) });
}

/** As `publish`, for a record that differs by viewer: the event's feed loads it for whoever is connected. */
export function publishPerViewer(tx: Tx, stream: string, event: ServerEventName, id: string): void {
  tx.signal({ type: 'perViewer', event, id, positions: [tx.logChange(stream, event, id)] });
}

/** `publish` on many people's own streams, each with a record of their own. */
export function publishToPeople<Event extends ServerEventName>(
  tx: Tx,
  event: Event,
  recordByUser: Map<string, Identified<Event>>,
): void {
  for (const [userId, record] of recordByUser) publish(tx, personStream(userId), event, record);
}

/** `publishPerViewer` on many people's own streams. */
export function publishPerViewerToPeople(tx: Tx, userIds: string[], event: ServerEventName, id: string) {
  const positions = [...new Set(userIds)].map((userId) => tx.logChange(personStream(userId), event, id));
  if (positions.length > 0) tx.signal({ type: 'perViewer', event, id, positions });
}

export async function streamsOf(scope: Scope, actor: UserActor): Promise<string[]> {
  const followed = await Promise.all(scope.features.map((feature) => feature.streamsOf?.(scope, actor) ?? []));
  return [personStream(actor.id), ...followed.flat()];
}

let refetchesBookedUntil = 0;

/** Gives each client that is reset a later moment to fetch than the one before, so a crowd does not come at once. */
function reserveRefetch(): number {
  const now = performance.now();
  const waitMs = Math.max(0, refetchesBookedUntil - now);
  if (waitMs > MAX_REFETCH_WAIT_MS) return Math.round(Math.random() * MAX_REFETCH_WAIT_MS);
  refetchesBookedUntil = now + waitMs + SECOND / REFETCHES_PER_SECOND;
  return Math.round(waitMs);
}

export async function catchUp(scope: Scope, actor: UserActor, known: Cursors): Promise<CatchUp> {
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
      missed > 0 && missed <= Math.min(budget, CHANGES_KEPT)
        ? await changesBetween(scope.db, { stream, first: head - missed + 1, last: head })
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
  return { cursors, events, reset, refetchInMs: reset.length > 0 ? reserveRefetch() : 0 };
}
