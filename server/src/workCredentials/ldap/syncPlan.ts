import { employeeIdSchema, MAX_LEAVER_PERCENT, profileFields, STAFF_FIELDS } from '@muster/contract';
import type { PreviewedEntry, SyncCounts, SyncPreview } from '@muster/contract';
import { describeEdits, planStaff, type StaffEntry, type StaffOutcome, type UserRow } from '../../directory';
import { eachRow, inTurns, type Scope } from '../../platform';
import { staysLocal } from '../links';
import { SYNC_TIMEOUT_MS, withDirectory } from './connection';
import { findByIds, findPeople, type LdapPerson } from './entries';
import { ldapAuthority, type LdapConnection } from './settings';

const entrySchema = profileFields.extend({ employeeId: employeeIdSchema.optional() });

/** Every account, with its entry's id if it is linked. */
async function loadAccounts({ db }: Scope, { settings }: LdapConnection) {
  // As a join, PostgreSQL compares every person with every link until it has noticed that a sync has added them.
  const everyone = db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'employeeId', 'status', 'isExternal', 'roles', 'signInMethod'])
    .select(({ selectFrom }) =>
      selectFrom('workLinks')
        .select('subject')
        .whereRef('workLinks.userId', '=', 'users.id')
        .where((link) => link.and(ldapAuthority(settings)))
        .as('subject'),
    );
  const accounts = [];
  for await (const account of eachRow(everyone, 2000)) accounts.push(account);
  return accounts;
}
type Account = Awaited<ReturnType<typeof loadAccounts>>[number];

/** Paging can miss an entry that moves meanwhile, so whoever seems to have left is looked up once more. */
const readDirectory = (connection: LdapConnection, expectedIds: string[]) =>
  withDirectory(connection, SYNC_TIMEOUT_MS, async (client) => {
    const entries = await findPeople(client, connection.settings);
    const seen = new Set(entries.map(({ id }) => id));
    const missing = expectedIds.filter((id) => !seen.has(id));
    return entries.concat(await findByIds(client, connection.settings, missing)).filter((entry) => !entry.isDisabled);
  });

const problemWith = ({ name, dn, email, id }: LdapPerson, note: string, holder?: Account | UserRow) => ({
  name: name || dn,
  email,
  note,
  ...(holder && {
    review: {
      entryId: id,
      userId: holder.id,
      name: holder.name,
      holdsAddress: holder.email === email.trim().toLowerCase(),
    },
  }),
});

/** Sets apart the entries that may not reach the rules shared with imports. */
async function screenEntries(entries: LdapPerson[], accounts: Account[], { settings }: LdapConnection) {
  const by = (key: 'subject' | 'employeeId' | 'email') =>
    new Map(accounts.filter((account) => account[key]).map((account) => [account[key], account]));
  const [bySubject, byEmployeeId, byEmail] = [by('subject'), by('employeeId'), by('email')];
  const uses = new Map<string | null, number>();
  for (const { id } of entries) uses.set(id, (uses.get(id) ?? 0) + 1);
  const accepted: { entry: LdapPerson; staff: StaffEntry }[] = [];
  const problems: PreviewedEntry[] = [];
  let keptLocal = 0;

  function screen(entry: LdapPerson): PreviewedEntry | undefined {
    if (!entry.id) return problemWith(entry, `It has no usable ${settings.attributes.id}.`);
    if (uses.get(entry.id)! > 1) return problemWith(entry, `Another entry has the same ${settings.attributes.id}.`);
    const { data, error } = entrySchema.safeParse({ ...entry, employeeId: entry.employeeId || undefined });
    if (error) {
      const { path, message } = error.issues[0]!;
      return problemWith(entry, `${STAFF_FIELDS[path[0] as keyof typeof STAFF_FIELDS]}: ${message}.`);
    }
    const linked = bySubject.get(entry.id);
    const sameEmployee = byEmployeeId.get(data.employeeId ?? '');
    const match = linked ?? sameEmployee ?? byEmail.get(data.email);
    if (match && staysLocal(match)) return void keptLocal++;
    if (!linked && match?.subject) {
      const note = `${match.name} has this ${sameEmployee ? 'employee ID' : 'address'} and is linked to another entry.`;
      if (!uses.has(match.subject)) return problemWith(entry, note, match);
      if (sameEmployee) return problemWith(entry, note);
    }
    const staff = { ...data, userId: linked?.id, status: 'active' } as const;
    accepted.push({ entry, staff });
  }

  for await (const batch of inTurns(entries, 2000)) problems.push(...batch.flatMap((entry) => screen(entry) ?? []));
  // Linked people come first, so that a newer entry which repeats an address is the one reported.
  accepted.sort((a, b) => Number(!a.staff.userId) - Number(!b.staff.userId));
  return { accepted, problems, keptLocal, presentIds: uses };
}

function describeChange(
  { before, fields }: Extract<StaffOutcome, { before: UserRow }>,
  isLinked: boolean,
  method: string,
): string {
  const signIn = isLinked
    ? before.signInMethod !== method && 'Signs in another way'
    : `Linked${before.signInMethod === 'password' ? '; any Muster password is erased' : ''}`;
  return [signIn, fields.status && 'Enabled again', ...describeEdits(before, fields)].filter(Boolean).join(' · ');
}

function warningFor({ found, leavers }: SyncCounts, linkedCount: number): string | null {
  if (found === 0) return 'The directory returned nobody. Check the base DN and the filter.';
  if (leavers * 100 <= linkedCount * MAX_LEAVER_PERCENT) return null;
  const [some, all] = [leavers, linkedCount].map((count) => count.toLocaleString('en'));
  return `This would disable ${some} of ${all} linked people, which is over ${MAX_LEAVER_PERCENT}%.`;
}

export type SyncPlan = Awaited<ReturnType<typeof planSync>>;

/** Compares the directory with the accounts, and changes nothing. An entry that is disabled there counts as absent. */
export async function planSync(scope: Scope, connection: LdapConnection, actorId: string | null) {
  const { trustEmail, signInMethod } = connection.settings;
  const accounts = await loadAccounts(scope, connection);
  const linked = accounts.filter((account) => account.subject && account.status === 'active' && !staysLocal(account));
  const found = await readDirectory(
    connection,
    linked.map(({ subject }) => subject!),
  );
  const { accepted, problems, keptLocal, presentIds } = await screenEntries(found, accounts, connection);
  const { outcomes, changes, absent } = await planStaff(
    scope,
    accepted.map(({ staff }) => staff),
    {
      source: 'sync',
      actorId,
      matchByAddress: trustEmail,
      placeOf: (at) => accepted[at]!.entry.dn,
      absent: linked.filter(({ subject }) => !presentIds.has(subject)),
    },
  );

  const leavers = absent.map(({ name, email }) => ({ name, email: email ?? '', note: '' }));
  const entries: SyncPreview['entries'] = { joiners: [], changes: [], leavers, problems };
  /** The entry's id for each account that is to be linked. */
  const newLinks = new Map<string, string>();
  let unchanged = keptLocal;
  for (const [at, outcome] of outcomes.entries()) {
    const { entry, staff } = accepted[at]!;
    const list = (kind: 'joiners' | 'changes', note = '') =>
      entries[kind].push({ name: entry.name, email: staff.email, note });
    if ('message' in outcome) {
      problems.push(problemWith(entry, outcome.message, outcome.kind === 'review' ? outcome.holder : undefined));
      continue;
    }
    const isSettled = staff.userId && outcome.kind !== 'created' && outcome.before.signInMethod === signInMethod;
    if (!isSettled) newLinks.set(outcome.id, entry.id);
    if (outcome.kind === 'created') list('joiners', staff.department);
    else if (outcome.kind === 'unchanged' && isSettled) unchanged++;
    else list('changes', describeChange(outcome, !!staff.userId, signInMethod));
  }
  // A preview shows only the first problems, and these can be settled there.
  problems.sort((a, b) => Number(!a.review) - Number(!b.review));
  // Existing accounts change their method when they are linked, which also erases their password.
  for (const { kind, fields } of changes) if (kind === 'create') fields.signInMethod = signInMethod;
  const counts: SyncCounts = {
    found: found.length,
    joiners: entries.joiners.length,
    changes: entries.changes.length,
    leavers: leavers.length,
    problems: problems.length,
    unchanged,
  };
  const leaverIds = absent.map(({ id }) => id).sort();
  return { changes, newLinks, leaverIds, entries, counts, warning: warningFor(counts, linked.length) };
}
