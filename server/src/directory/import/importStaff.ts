import type { ColumnChoices, ImportPreview, ImportReport } from '@muster/contract';
import { conflict, eachRow, invalid, type Context, type Scope } from '../../platform';
import { presentPreview } from './preview';
import { acceptImport, finishImport, latestImport, type Pacing } from './queue';
import { readStaffList, type StaffList } from './staffFile';
import { planStaff, type Leaver } from './plan';

interface ListOptions {
  actorId: string | null;
  columns?: ColumnChoices;
  wholeList?: boolean;
}

async function absentFrom({ db }: Scope, { mentioned, unsplitLines, entries }: StaffList): Promise<Leaver[]> {
  if (unsplitLines.length > 0) {
    throw invalid(
      `Line ${unsplitLines[0]} cannot be split into its columns, so it is not known who is absent.`,
      'file',
    );
  }
  if (entries.length === 0)
    throw invalid('No line of this file can be loaded, so it is not the whole staff list.', 'file');
  const absent: Leaver[] = [];
  const everyone = db.selectFrom('users').select(['id', 'name', 'email', 'employeeId', 'status', 'isExternal']);
  for await (const user of eachRow(everyone, 2000)) {
    const isStaff = user.status === 'active' && !user.isExternal;
    if (isStaff && !mentioned.has(user.email!) && !mentioned.has(user.employeeId!)) absent.push(user);
  }
  return absent;
}

async function planImport(ctx: Context, list: StaffList, { actorId, wholeList }: ListOptions) {
  await finishImport(ctx);
  // To be on the whole list is to work here, unless the line says otherwise.
  if (wholeList) for (const entry of list.entries) entry.status ??= 'active';
  const plan = await planStaff(ctx, list.entries, {
    source: 'import',
    actorId,
    matchByAddress: true,
    placeOf: (at) => `line ${list.lines[at]}`,
    absent: wholeList ? await absentFrom(ctx, list) : [],
  });
  const counts = { created: 0, updated: 0, unchanged: 0, ...(wholeList && { absent: plan.absent.length }) };
  const problems = [...list.problems];
  plan.outcomes.forEach((outcome, at) => {
    if ('message' in outcome) problems.push({ line: list.lines[at]!, message: outcome.message });
    else counts[outcome.kind]++;
  });
  return { plan, counts, report: { ...counts, problems: problems.sort((a, b) => a.line - b.line) } };
}

export async function previewImport(ctx: Context, bytes: Buffer, options: ListOptions): Promise<ImportPreview> {
  const list = await readStaffList(bytes, options.columns);
  const { plan, report } = await planImport(ctx, list, options);
  return { ...report, ...presentPreview(list, plan) };
}

interface ImportOptions extends ListOptions, Pacing {
  dryRun: boolean;
  /** How many absent staff the admin has agreed to disable. */
  confirmAbsent?: number;
}

/** Loads the good lines of a staff list, all of them or none. */
export async function importStaff(ctx: Context, bytes: Buffer, options: ImportOptions): Promise<ImportReport> {
  const list = await readStaffList(bytes, options.columns);
  if (options.dryRun) return (await planImport(ctx, list, options)).report;
  for (;;) {
    const number = ((await latestImport(ctx))?.number ?? 0) + 1;
    const { plan, counts, report } = await planImport(ctx, list, options);
    if (counts.absent && counts.absent !== options.confirmAbsent) {
      const message = `The number of staff who are absent from this file is ${counts.absent}. Confirm that number to disable them.`;
      throw conflict(message, 'confirmAbsent');
    }
    if (!(await acceptImport(ctx, { changes: plan.changes, counts, actorId: options.actorId, number }))) continue;
    await finishImport(ctx, options);
    return report;
  }
}
