import { MAX_BULK_CREDENTIALS, pinRoutes, type Badge, type RouteAnswer } from '@muster/contract';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';

type Issued = RouteAnswer<typeof pinRoutes.issueBadges>;
export type BadgeIssuer = (userIds: string[]) => Promise<Issued>;

const asHelpdesk: BadgeIssuer = (userIds) => api(pinRoutes.issueBadges, { body: { userIds } });

/** After a failure it carries on from where it stopped, so the badges that are shown stay good. */
export function useIssueBadges(userIds: string[], issueTo = asHelpdesk) {
  const [badges, setBadges] = useState<Badge[]>([]);
  const [leftOut, setLeftOut] = useState<Issued['leftOut']>([]);
  const doneCount = badges.length + leftOut.length;
  const issue = useAction(async () => {
    for (let at = doneCount; at < userIds.length; at += MAX_BULK_CREDENTIALS) {
      const issued = await issueTo(userIds.slice(at, at + MAX_BULK_CREDENTIALS));
      setBadges((earlier) => [...earlier, ...issued.items]);
      setLeftOut((earlier) => [...earlier, ...issued.leftOut]);
    }
  });
  return { badges, leftOut, issue, isDone: doneCount === userIds.length };
}
