import { useState } from 'react';
import { QrCode } from '@/components/security/QrCode';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useIssueBadges, type BadgeIssuer } from '@/hooks/credentials/useIssueBadges';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';
import { printBadges } from './badges';

const MAX_LISTED = 20;
const UNPRINTED = { title: 'Close without printing?', message: 'A badge cannot be shown again.', action: 'Close' };

interface Props {
  title: string;
  userIds: string[];
  issueTo?: BadgeIssuer;
  onClose(): void;
}

export function BadgeSheet({ title, userIds: chosen, issueTo, onClose }: Props) {
  const [userIds] = useState(() => [...new Set(chosen)]);
  const { badges, leftOut, issue, isDone } = useIssueBadges(userIds, issueTo);
  const [printedCount, setPrintedCount] = useState(0);
  const hasUnprinted = badges.length > printedCount;
  useLeaveGuard(hasUnprinted || issue.isPending, UNPRINTED);
  const only = userIds.length === 1 ? badges[0] : undefined;

  async function close() {
    if (!issue.isPending && (!hasUnprinted || (await askToConfirm(UNPRINTED)))) onClose();
  }
  return (
    <Sheet title={title} onClose={close}>
      <Text tone="muted">
        A badge takes the place of typing a username on a site device, and opens nothing without the PIN. A new badge
        stops the earlier one working.
      </Text>
      {only && <QrCode text={only.badge} label={`Badge of ${only.name}`} />}
      {!isDone && (
        <Button
          label={userIds.length === 1 ? 'Issue badge' : badges.length > 0 ? 'Continue' : 'Issue badges'}
          loading={issue.isPending}
          onPress={issue.run}
        />
      )}
      {badges.length > 0 && !issue.isPending && (
        <Button
          icon="print"
          label={only ? 'Print badge' : `Print ${countOf(badges.length, 'badge')}`}
          onPress={() => (setPrintedCount(badges.length), printBadges(badges))}
        />
      )}
      {leftOut.slice(0, MAX_LISTED).map(({ name, problem }, at) => (
        <Notice key={at} text={`${name} was left out. ${problem}`} />
      ))}
      {leftOut.length > MAX_LISTED && <Text tone="muted">And {leftOut.length - MAX_LISTED} more were left out.</Text>}
      {isDone && <Button variant="secondary" label="Done" onPress={close} />}
    </Sheet>
  );
}
