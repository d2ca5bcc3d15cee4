import { consoleRoutes, ldapRoutes, type IdentityReview, type ReviewDecision } from '@muster/contract';
import { useAction } from '@/hooks/useAction';
import { api, ApiError } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { toast } from '@/services/toast';

/** A review from an LDAP sync has the id of its entry. */
export type Review = IdentityReview & { entryId?: string; line?: number };

function send(reviews: Review[], decision: ReviewDecision['decision']) {
  if (decision === 'samePerson' && reviews[0]!.entryId) {
    const links = reviews.map(({ entryId, holder }) => ({ entryId: entryId!, userId: holder.id }));
    return api(ldapRoutes.linkMany, { body: { links } }, { timeout: 0 });
  }
  const decisions = reviews.map(({ holder, name, employeeId, hasLeft }) => ({
    ...{ userId: holder.id, email: holder.email },
    ...{ decision, name, employeeId, hasLeft },
  }));
  return api(consoleRoutes.settleReviews, { body: { reviews: decisions } }, { timeout: 0 });
}

/** `onSettled` gets the number of accounts that changed. It is called after a failure too, since some may have. */
export const useSettleReviews = (onSettled: (changed: number) => void) =>
  useAction(async ({ reviews, decision }: { reviews: Review[]; decision: ReviewDecision['decision'] }) => {
    let changed = reviews.length;
    try {
      const outcome = await send(reviews, decision);
      changed = outcome.changed;
      const [first, ...others] = outcome.skipped;
      if (first)
        toast.problem(
          `${first.name}${others.length > 0 ? ` and ${others.length} more` : ''} skipped. ${first.message}`,
        );
    } catch (error) {
      if (error instanceof ApiError && !error.isTemporary) changed = 0;
      throw error;
    } finally {
      refetchPeople();
      onSettled(changed);
    }
  });
