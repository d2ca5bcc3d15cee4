import { accountAdminRoutes, MAX_BULK_CREDENTIALS, type IssueOutcome } from '@muster/contract';
import { useRef, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';

export type Delivery = 'invitation' | 'password';

/** After a failure or a pause it carries on from where it stopped, so the passwords that are shown stay good. */
export function useIssueInBulk(userIds: string[], options: { delivery: Delivery; replace: boolean }) {
  const [outcomes, setOutcomes] = useState<IssueOutcome[]>([]);
  const isPaused = useRef(false);
  const issue = useAction(async () => {
    isPaused.current = false;
    for (let at = outcomes.length; at < userIds.length && !isPaused.current; at += MAX_BULK_CREDENTIALS) {
      const body = { userIds: userIds.slice(at, at + MAX_BULK_CREDENTIALS), ...options };
      const { items } = await api(accountAdminRoutes.issueInBulk, { body });
      setOutcomes((earlier) => [...earlier, ...items]);
    }
    refetchPeople();
  });
  return { outcomes, issue, pause: () => void (isPaused.current = true) };
}
