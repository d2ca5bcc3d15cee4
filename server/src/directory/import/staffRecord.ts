import type { Tx } from '../../platform';
import { accessPerson } from '../access';
import type { UserRow } from '../tables';
import { applyStaffChanges } from './changes';
import { isAccepted, type AcceptedOutcome, type RejectedOutcome, type StaffEntry, type StaffSource } from './entry';
import { planStaff } from './plan';
import type { AccountRules } from './planAccounts';

/**
 * Applies one person's record by the rules of an import. A rejected record changes nothing. To refuse an accepted one,
 * throw, which rolls it back.
 */
export async function applyStaffRecord(
  tx: Tx,
  entry: StaffEntry,
  from: StaffSource & Pick<AccountRules, 'veto'>,
): Promise<RejectedOutcome | (AcceptedOutcome & { user: UserRow })> {
  await tx.lock('admins');
  const { outcomes, changes } = await planStaff(tx, [entry], { ...from, trustsAddress: true, placeOf: String });
  const outcome = outcomes[0]!;
  if (!isAccepted(outcome)) return outcome;
  const [written] = changes.length > 0 ? await applyStaffChanges(tx, changes, from) : [];
  return { ...outcome, user: written ?? (await accessPerson(tx, outcome.id)) };
}
