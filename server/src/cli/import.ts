import { readFile } from 'node:fs/promises';
import type { DateOrder } from '@muster/contract';
import { importStaff } from '../directory';
import { OperatorError, SYSTEM } from '../platform';
import { withProgress } from './progress';
import { withContext } from './withContext';

/** A server on the same SQLite file tries for its turn to write every 10 ms. */
const PAUSE_MS = 12;

interface Options {
  dryRun?: boolean;
  json?: boolean;
  dateOrder?: DateOrder;
}

export async function importFile(file: string, { dryRun = false, json = false, dateOrder }: Options): Promise<void> {
  const bytes = await readFile(file).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot read ${file} (${error.code}).`);
  });
  const report = await withContext((ctx) =>
    withProgress('Importing', (onProgress) =>
      importStaff(ctx, bytes, { dryRun, dateOrder, actor: SYSTEM, onProgress, pauseMs: PAUSE_MS }),
    ),
  );
  if (json) return console.log(JSON.stringify(report));
  for (const { line, message } of report.problems) console.log(`Line ${line}: ${message}`);
  for (const { line, message } of report.notes ?? []) console.log(`Line ${line} (note): ${message}`);
  const { created, updated, unchanged, problems } = report;
  const summary = `${created} created, ${updated} updated${report.disabledByStatus ? ` (${report.disabledByStatus} of them disabled)` : ''}, ${unchanged} unchanged, ${problems.length} problems.`;
  console.log(dryRun ? `${summary} This was a dry run: nothing was changed.` : summary);
}
