import * as z from 'zod';
import type { ErrorBody } from './common';

/** Events from the server, by name. Each feature's file adds its own. */
export interface ServerEvents {
  /** Raised by the client itself, when a catch-up shows that it no longer follows a stream. */
  'stream:lost': { stream: string };
  /** Raised by the client itself, for a stream that it follows from now on. Its earlier events are not replayed. */
  'stream:gained': { stream: string };
  /** Events may have been lost between servers. Catch up at a random moment within this time. */
  'sync:needed': { withinMs: number };
}
export type ServerEventName = keyof ServerEvents;

/** An event that a client sends and the server acknowledges. */
export interface Command {
  event: string;
  payload: z.ZodType;
  response?: z.ZodType;
}
export const defineCommands = <const Table extends Record<string, Command>>(table: Table): Table => table;
export type CommandAnswer<C extends Command> = C extends { response: z.ZodType } ? z.output<C['response']> : void;
export type Acknowledgement<Data> = { ok: true; data: Data } | { ok: false; error: ErrorBody };

/** The second argument of a stored event: its place in commit order. */
export interface StreamPosition {
  stream: string;
  seq: number;
}

export const personStream = (userId: string) => `person:${userId}`;

const MAX_STREAMS = 10_000;
const cursorsSchema = z.record(z.string().max(300), z.number().int().min(0));
export type Cursors = z.output<typeof cursorsSchema>;

const catchUpSchema = z.object({
  /** Every stream that the person follows now. One that is missing here was lost. */
  cursors: cursorsSchema,
  /** Records that changed after the given cursors, as they are now. */
  events: z.array(z.object({ event: z.string(), record: z.unknown() })),
  /** Streams that are new to this client or too far ahead: their records must be fetched again. */
  reset: z.array(z.string()),
  /** How long to wait before fetching them. It is above zero only while many clients are being reset. */
  refetchInMs: z.number(),
});
export type CatchUp = z.output<typeof catchUpSchema>;

export const syncCommands = defineCommands({
  catchUp: {
    event: 'sync',
    payload: z.object({
      cursors: cursorsSchema.refine((cursors) => Object.keys(cursors).length <= MAX_STREAMS, 'Too many streams'),
    }),
    response: catchUpSchema,
  },
});
