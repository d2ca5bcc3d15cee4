import type { ServerEventName, ServerEvents, StreamPosition } from '@muster/contract';

/** What a committed transaction asks of connected sockets. Plain data, so that it can cross to other processes. */
export type Signal =
  | { type: 'event'; event: ServerEventName; record: unknown; position: StreamPosition }
  | { type: 'perViewer'; event: ServerEventName; id: string; positions: StreamPosition[] }
  /** Not stored, so someone who is offline never gets it. A room is a stream, `sessionRoom`, or a socket's id. */
  | { type: 'hint'; event: ServerEventName; record: unknown; rooms: string[] }
  | { type: 'join' | 'leave'; stream: string; userIds: string[] }
  /** Reloads which streams these people follow, as after a change of department. */
  | { type: 'refollow'; userIds: string[] }
  | { type: 'close'; rooms: string[]; code: ServerEvents['session:end']['code'] };

export const sessionRoom = (sessionId: string) => `session:${sessionId}`;

export const hint = <Event extends ServerEventName>(
  rooms: string[],
  event: Event,
  record: ServerEvents[Event],
): Signal => ({ type: 'hint', event, record, rooms });
