import type { ImportReport } from '@muster/contract';
import { recordAudit } from '../audit';
import { batchesOf, inBatches, type Context, type Scope } from '../platform';
import { createPeople, updatePerson, type NewPerson } from './actions';
import { rolesOf } from './queries';
import { readStaffList } from './staffList';

const COMPARED_FIELDS = ['name', 'title', 'department', 'status'] as const;

async function planImport({ db }: Scope, people: NewPerson[]) {
  const stored = await inBatches(
    people.map((person) => person.email),
    (emails) => db.selectFrom('users').selectAll().where('email', 'in', emails).execute(),
  );
  const byEmail = new Map(stored.map((user) => [user.email, user]));
  const updates = people.flatMap((person) => {
    const user = byEmail.get(person.email);
    if (!user) return [];
    // A file must not be able to lock out the admins.
    const changes = rolesOf(user).includes('directoryAdmin') ? { ...person, status: undefined } : person;
    const differs = COMPARED_FIELDS.some((field) => changes[field] !== undefined && changes[field] !== user[field]);
    return differs ? [{ user, changes }] : [];
  });
  const joiners = people.filter((person) => !byEmail.has(person.email));
  const counts = { created: joiners.length, updated: updates.length, unchanged: stored.length - updates.length };
  return { joiners, updates, counts };
}

interface ImportOptions {
  dryRun: boolean;
  actorId: string | null;
  onProgress?(done: number, total: number): void;
}

/** Loads the good lines of a staff list, all together or not at all. */
export async function importStaff(ctx: Context, bytes: Buffer, options: ImportOptions): Promise<ImportReport> {
  const { people, problems } = readStaffList(bytes);
  if (options.dryRun) return { ...(await planImport(ctx, people)).counts, problems };
  return ctx.write(async (tx) => {
    await tx.lock('import');
    const { joiners, updates, counts } = await planImport(tx, people);
    let done = 0;
    const advance = (by: number) => options.onProgress?.((done += by), joiners.length + updates.length);
    for (const batch of batchesOf(joiners)) advance((await createPeople(tx, batch)).length);
    for (const { user, changes } of updates) {
      await updatePerson(tx, user, changes);
      advance(1);
    }
    await recordAudit(tx, { action: 'directory.imported', actorId: options.actorId, details: counts });
    return { ...counts, problems };
  });
}
