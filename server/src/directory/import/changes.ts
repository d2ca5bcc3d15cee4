import { recordAudit } from '../../audit';
import type { Scope, Tx } from '../../platform';
import { createPeople, updatePeople, type NewPerson, type PersonChanges } from '../actions';
import { holdsRole, peopleBy } from '../queries';
import type { UserRow } from '../tables';

export interface StaffSource {
  source: 'import' | 'sync';
  /** The admin who asked, and who is never disabled by it. */
  actorId: string | null;
}

/** Plain data, so that it can be stored until it is applied. */
export type StaffChange =
  { kind: 'create'; id: string; fields: NewPerson } | { kind: 'update'; id: string; fields: PersonChanges };

export const disabling = (id: string): StaffChange => ({ kind: 'update', id, fields: { status: 'disabled' } });

/** An edit is also audited and sent to the person, and other features act on a change of status. */
const weightOf = ({ kind, fields }: StaffChange) => (kind === 'create' ? 1 : fields.status ? 5 : 2);

export function batchesOfChanges(changes: StaffChange[], maxWeight: number): StaffChange[][] {
  const batches: StaffChange[][] = [];
  let weight = Infinity;
  for (const change of changes) {
    weight += weightOf(change);
    if (weight > maxWeight) {
      batches.push([]);
      weight = weightOf(change);
    }
    batches.at(-1)!.push(change);
  }
  return batches;
}

/** Who must stay active although a list would disable them: the acting admin, and the admins if none would be left. */
export async function sparedAmong({ db }: Scope, leavingIds: string[], actorId: string | null): Promise<Set<string>> {
  const leaving = new Set(leavingIds);
  if (leaving.size === 0) return leaving;
  const spared = new Set(actorId && leaving.delete(actorId) ? [actorId] : []);
  const admins = await db
    .selectFrom('users')
    .select('id')
    .where(holdsRole('directoryAdmin'))
    .where('status', '=', 'active')
    .where('expiresAt', 'is', null)
    .execute();
  if (admins.every(({ id }) => leaving.has(id))) admins.forEach(({ id }) => spared.add(id));
  return spared;
}

export const mayEnable = (user: UserRow, { source }: StaffSource) => user.disabledBy === source;

/** Who holds each address and employee id that these changes want. */
async function loadClaims(tx: Tx, changes: StaffChange[]) {
  const claims = await Promise.all(
    (['email', 'employeeId'] as const).map(async (column) => {
      const found = await peopleBy(
        tx,
        column,
        changes.map(({ fields }) => fields[column]),
      );
      return { column, holders: new Map(found.map((user) => [user[column], user.id])) };
    }),
  );
  return function claim({ id, fields }: StaffChange, before?: UserRow): boolean {
    const wanted = claims.filter(({ column }) => fields[column]);
    if (wanted.some(({ column, holders }) => (holders.get(fields[column]!) ?? id) !== id)) return false;
    for (const { column, holders } of wanted) {
      if (before) holders.delete(before[column]);
      holders.set(fields[column]!, id);
    }
    return true;
  };
}

/**
 * Applies a batch of planned changes, in their order, and returns the people whom it wrote.
 * What an admin has done since the plan was made stands: a change that now clashes with it is left out.
 */
export async function applyStaffChanges(tx: Tx, changes: StaffChange[], from: StaffSource): Promise<UserRow[]> {
  const updatedIds = changes.flatMap(({ kind, id }) => (kind === 'update' ? id : []));
  await tx.lock('admins', ...updatedIds.toSorted().map((id) => `person:${id}`));
  const stored = new Map((await peopleBy(tx, 'id', updatedIds)).map((user) => [user.id, user]));
  const leavingIds = changes.flatMap(({ kind, id, fields }) =>
    kind === 'update' && fields.status === 'disabled' ? id : [],
  );
  const spared = await sparedAmong(tx, leavingIds, from.actorId);
  const claim = await loadClaims(tx, changes);

  const joiners: NewPerson[] = [];
  const updates: { before: UserRow; changes: PersonChanges }[] = [];
  for (const change of changes) {
    const before = stored.get(change.id);
    if (!claim(change, before)) continue;
    if (change.kind === 'create') {
      joiners.push({ id: change.id, disabledBy: from.source, createdBy: from.actorId, ...change.fields });
    } else if (before) {
      const { status, ...fields } = change.fields;
      const moves =
        status === 'active' ? mayEnable(before, from) : before.status === 'active' && !spared.has(before.id);
      updates.push({ before, changes: status && moves ? { ...fields, status, disabledBy: from.source } : fields });
    }
  }
  const updated = await updatePeople(tx, updates);
  const created = await createPeople(tx, joiners);
  const entry = (action: string, subjectId: string, details = {}) => ({
    action,
    actorId: from.actorId,
    subjectId,
    details: { ...details, source: from.source },
  });
  await recordAudit(
    tx,
    updates.map(({ before, changes: { disabledBy: _, ...fields } }) => {
      const action = fields.status ? { active: 'enabled', disabled: 'disabled' }[fields.status] : 'changed';
      return entry(`account.${action}`, before.id, fields);
    }),
  );
  return [...updated, ...created];
}
