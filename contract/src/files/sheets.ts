import * as z from 'zod';
import { MAX_SHEET_COLUMNS } from './limits';

/** For each field, the place of its column counted from 0, or null to read it from none. */
const columnChoicesSchema = z.record(z.string().max(40), z.int().min(0).max(MAX_SHEET_COLUMNS).nullable());
export type ColumnChoices = z.output<typeof columnChoicesSchema>;

/** A query parameter that holds `ColumnChoices` as JSON. A field that it leaves out is recognised by its heading. */
export const columnsParameter = z
  .string()
  .max(2000)
  .transform((text): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      return text;
    }
  })
  .pipe(columnChoicesSchema)
  .optional();

/** How a sheet was read. An error with the code `columnMissing` carries one as `layout`. */
export const sheetLayoutSchema = z.object({ headings: z.array(z.string()), columns: columnChoicesSchema });
export type SheetLayout = z.output<typeof sheetLayoutSchema>;

export const lineProblemSchema = z.object({ line: z.number(), message: z.string() });
export type LineProblem = z.output<typeof lineProblemSchema>;

export const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DateOrder = z.output<typeof dateOrderSchema>;
