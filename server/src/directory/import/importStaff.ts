import { employeeKeyOf, signInKeyOf, type ImportCounts, type ImportPreview, type ImportReport } from '@muster/contract';
import { ApiError, conflict, eachRow, invalid, type ActorRef, type Context, type Scope } from '../../platform';
import { countPeople } from '../counts';
import { isAccepted, type StaffOutcome } from './entry';
import { planStaff, reasonToHold, type Leaver, type StaffPlan } from './plan';
import { presentPreview } from './preview';
import { acceptImport, finishImport, latestImport, type Pacing } from './queue';
import { readStaffFile, type FileOptions, type StaffFile } from './staffFile';

interface ListOptions extends FileOptions {
  actor: ActorRef;
  wholeList?: boolean;
}

/**
 * A mistake on someone's line does not make them absent, and nor does an ID that fits several. A line in review for
 * its address does not stand for the account that has the address.
 */
async function findAbsent({ db }: Scope, file: StaffFile, outcomes: StaffOutcome[]): Promise<Leaver[]> {
  if (file.unsplitLines.length > 0) {
    const message = `Line ${file.unsplitLines[0]} cannot be split into its columns, so it is not known who is absent.`;
    throw invalid(message, 'file');
  }
  if (outcomes.every(({ kind }) => kind === 'problem')) {
    throw invalid('No line of this file can be loaded, so it is not the whole staff list.', 'file');
  }
  const listed = new Set(outcomes.filter(isAccepted).map(({ id }) => id));
  const mistaken = [...file.unread, ...file.entries.filter((_, at) => outcomes[at]!.kind === 'problem')];
  const inReview = file.entries.filter((_, at) => outcomes[at]!.kind === 'review');
  // A line that repeats the address of one in review says no more about the address's owner than that one does.
  const disputed = new Set(inReview.map(({ email }) => email));
  const addresses = new Set(mistaken.flatMap(({ email }) => (email && !disputed.has(email) ? email : [])));
  const ids = new Set(
    [...mistaken, ...inReview].flatMap(({ employeeId }) => (employeeId ? employeeKeyOf(employeeId) : [])),
  );

  // For someone with neither an address nor an employee ID, a line with a mistake can name only their username.
  const usernames = new Set(mistaken.flatMap(({ username }) => (username ? signInKeyOf(username) : [])));

  const absent: Leaver[] = [];
  const everyone = db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'employeeId', 'usernameKey', 'status', 'isExternal']);
  for await (const user of eachRow(everyone, 2000)) {
    if (user.status !== 'active' || user.isExternal || listed.has(user.id) || addresses.has(user.email!)) continue;
    if (usernames.has(user.usernameKey!)) continue;
    if (!user.employeeId || !ids.has(employeeKeyOf(user.employeeId))) absent.push(user);
  }
  return absent;
}

function reportOn(file: StaffFile, plan: StaffPlan, wholeList?: boolean) {
  const counts: ImportCounts = { created: 0, updated: 0, unchanged: 0 };
  if (wholeList) counts.absent = plan.absent.length;
  if (plan.leaving.length > 0) counts.disabledByStatus = plan.leaving.length;
  const problems = [...file.problems];
  const notes: ImportReport['problems'] = [];
  plan.outcomes.forEach((outcome, at) => {
    const line = file.lines[at]!;
    if (!isAccepted(outcome)) return void problems.push({ line, message: outcome.message });
    counts[outcome.kind]++;
    notes.push(...outcome.notes.map((message) => ({ line, message })));
  });
  problems.sort((a, b) => a.line - b.line);
  return { counts, report: { ...counts, problems, ...(notes.length > 0 && { notes }) } };
}

async function planImport(ctx: Context, file: StaffFile, { actor, wholeList }: ListOptions) {
  await finishImport(ctx);
  // On a whole staff list, a line without a status means that the person is active.
  if (wholeList) for (const entry of file.entries) entry.status ??= 'active';
  const plan = await planStaff(ctx, file.entries, {
    source: 'import',
    actor,
    trustsAddress: true,
    placeOf: (at) => `line ${file.lines[at]}`,
    findAbsent: wholeList ? (outcomes) => findAbsent(ctx, file, outcomes) : undefined,
  }).catch((error: unknown) => {
    if (!(error instanceof ApiError && error.code === 'tooManySites')) throw error;
    // With the layout, the screen can offer another column.
    const message = `The column "${file.layout.headings[file.layout.columns.site!]}" is read as the site. ${error.message}`;
    throw new ApiError(400, error.code, message, { fields: { file: message }, details: { layout: file.layout } });
  });
  return { plan, ...reportOn(file, plan, wholeList) };
}

export async function previewImport(ctx: Context, bytes: Buffer, options: ListOptions): Promise<ImportPreview> {
  const file = await readStaffFile(bytes, options);
  const { plan, report } = await planImport(ctx, file, options);
  return { ...report, ...presentPreview(file, plan) };
}

interface ImportOptions extends ListOptions, Pacing {
  dryRun: boolean;
  /** How many absent staff the admin has agreed to disable. */
  confirmAbsent?: number;
  /** For a run that nobody watches: instead of `confirmAbsent`, it is refused with `held` if it changes too much. */
  holdsLargeChanges?: boolean;
}

async function requireConsent(ctx: Context, plan: StaffPlan, { confirmAbsent, holdsLargeChanges }: ImportOptions) {
  if (holdsLargeChanges) {
    const reason = reasonToHold(plan, await countPeople(ctx, { status: 'active', isExternal: 0 }), 'staff');
    if (reason)
      throw conflict(`${reason} Nothing was changed. An admin can load this file under Import staff.`, 'held');
  } else if (plan.absent.length > 0 && plan.absent.length !== confirmAbsent) {
    const message = `The number of staff who are absent from this file is ${plan.absent.length}. Confirm that number to disable them.`;
    throw conflict(message, 'confirmAbsent');
  }
}

/** Loads the good lines of a staff list, all of them or none. */
export async function importStaff(ctx: Context, bytes: Buffer, options: ImportOptions): Promise<ImportReport> {
  const file = await readStaffFile(bytes, options);
  if (options.dryRun) return (await planImport(ctx, file, options)).report;
  for (;;) {
    const number = ((await latestImport(ctx))?.number ?? 0) + 1;
    const { plan, counts, report } = await planImport(ctx, file, options);
    await requireConsent(ctx, plan, options);
    if (!(await acceptImport(ctx, { changes: plan.changes, counts, actor: options.actor, number }))) continue;
    await finishImport(ctx, options);
    return report;
  }
}
