import { MAX_BULK_CREDENTIALS, type IssueOutcome } from '@muster/contract';
import { useState } from 'react';
import { Button, Card, Checkbox, Notice, ProgressBar, Sheet, Text, View } from '@/components/ui';
import { useIssueInBulk, type Delivery } from '@/hooks/credentials/useIssueInBulk';
import { useCanMail } from '@/hooks/security/useOrganisation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';
import { DeliveryChoice } from './DeliveryChoice';
import { printSlips } from './slips';

const MAX_LISTED = 100;
const UNPRINTED = {
  title: 'Close without printing?',
  message: 'The passwords cannot be shown again.',
  action: 'Close',
};
const people = (count: number) => countOf(count, 'person', 'people');

function Outcomes({ outcomes }: { outcomes: IssueOutcome[] }) {
  const listed = outcomes.filter((it) => it.problem ?? it.temporaryPassword);
  if (listed.length === 0) return null;
  return (
    <Card>
      {listed.slice(0, MAX_LISTED).map(({ id, name, email, username, problem, temporaryPassword }) => (
        <View key={id}>
          <Text weight="medium">{name}</Text>
          <Text size="detail" tone="muted">
            {email ?? username}
          </Text>
          <Text selectable tone={problem ? 'danger' : 'ink'}>
            {problem ? `Left out. ${problem}` : temporaryPassword}
          </Text>
        </View>
      ))}
      {listed.length > MAX_LISTED && <Text tone="muted">And {people(listed.length - MAX_LISTED)} more.</Text>}
    </Card>
  );
}

interface Props {
  userIds: string[];
  onDone(): void;
  onClose(): void;
}

export function BulkCredentials({ userIds: chosen, onDone, onClose }: Props) {
  const [userIds] = useState(() => [...new Set(chosen)]);
  const [wanted, setWanted] = useState<Delivery>('invitation');
  const delivery = useCanMail() ? wanted : 'password';
  const [replace, setReplace] = useState(false);
  const { outcomes, issue, pause } = useIssueInBulk(userIds, { delivery, replace });
  const [printedCount, setPrintedCount] = useState(0);
  const slips = outcomes.flatMap(({ temporaryPassword: password, ...person }) =>
    password ? { ...person, password } : [],
  );
  const reached = people(outcomes.filter(({ problem }) => !problem).length);
  const summary =
    delivery === 'invitation' ? `Invited ${reached}.` : `Issued passwords to ${reached}. They are shown only now.`;

  const hasUnprinted = slips.length > printedCount;
  useLeaveGuard(hasUnprinted || issue.isPending, UNPRINTED);

  async function close() {
    if (issue.isPending) return pause();
    if (hasUnprinted && !(await askToConfirm(UNPRINTED))) return;
    onClose();
    // They may have left the filtered list, and a second issue would cancel their slips.
    if (outcomes.length > 0) onDone();
  }
  return (
    <Sheet title={`Credentials for ${people(userIds.length)}`} onClose={close}>
      {outcomes.length === 0 ? (
        <>
          <DeliveryChoice value={delivery} onChange={setWanted} />
          <Checkbox
            label="Include people who already have a password"
            detail={
              delivery === 'password'
                ? 'They are signed out, and their password, PIN and badge stop working.'
                : undefined
            }
            checked={replace}
            onChange={setReplace}
          />
        </>
      ) : (
        <Notice variant="success" text={summary} />
      )}
      {issue.isPending && userIds.length > MAX_BULK_CREDENTIALS && (
        <>
          <ProgressBar label="People done" fraction={outcomes.length / userIds.length} />
          <Button variant="secondary" label="Pause" onPress={pause} />
        </>
      )}
      {outcomes.length < userIds.length && (
        <Button
          label={outcomes.length > 0 ? 'Continue' : delivery === 'invitation' ? 'Send invitations' : 'Issue passwords'}
          loading={issue.isPending}
          onPress={issue.run}
        />
      )}
      {slips.length > 0 && !issue.isPending && (
        <Button
          icon="print"
          label={`Print ${countOf(slips.length, 'slip')}`}
          onPress={() => (setPrintedCount(slips.length), printSlips(slips))}
        />
      )}
      <Outcomes outcomes={outcomes} />
      {outcomes.length === userIds.length && <Button variant="secondary" label="Done" onPress={close} />}
    </Sheet>
  );
}
