import { z } from 'zod';

export const headerSchema = z.object({ format: z.number(), migrations: z.array(z.string()), key: z.string() });
export const rowsSchema = z.array(z.record(z.string(), z.unknown()));

/** What a backup holds: its header, then batches of rows, with each file after its row. */
export type Entry =
  | ({ type: 'header' } & z.output<typeof headerSchema>)
  | { type: 'rows'; table: string; rows: z.output<typeof rowsSchema> }
  | { type: 'file'; fileId: string; bytes: Buffer };
