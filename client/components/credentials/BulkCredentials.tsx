import { accountAdminRoutes, MAX_BULK_CREDENTIALS, type IssueOutcome } from '@muster/contract';
import { useRef, useState } from 'react';
import { Button, Card, Checkbox, Notice, ProgressBar, Sheet, Text, View } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { api } from '@/services/api';
import { refetchPeople } from '@/services/directory/refetchPeople';
import { askToConfirm } from '@/stores/prompts';
import { countOf } from '@/utils/text';
import { DeliveryChoice, useCanMail, type Delivery } from './shared';
import { printSlips } from './slips';

const MAX_LISTED = 100;
const people = (count: number) => countOf(count, 'person', 'people');

function Outcomes({ outcomes }: { outcomes: IssueOutcome[] }) {
  const listed = outcomes.filter((it) => it.problem ?? it.temporaryPassword);
  if (listed.length === 0) return null;
  return (
    <Card>
      {listed.slice(0, MAX_LISTED).map(({ id, name, email, problem, temporaryPassword }) => (
        <View key={id}>
          <Text weight="medium">{name}</Text>
          <Text size="detail" tone="muted">
            {email}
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

export function BulkCredentials({ userIds: chosen, onClose }: { userIds: string[]; onClose(): void }) {
  const [userIds] = useState(() => [...new Set(chosen)]);
  const [wanted, setWanted] = useState<Delivery>('invitation');
  const delivery = useCanMail() ? wanted : 'password';
  const [replace, setReplace] = useState(false);
  const [outcomes, setOutcomes] = useState<IssueOutcome[]>([]);
  const [isPrinted, setPrinted] = useState(false);

  const isPaused = useRef(false);

  // After a failure or a pause it carries on from where it stopped, so the passwords that are shown stay good.
  const issue = useAction(async () => {
    isPaused.current = false;
    for (let at = outcomes.length; at < userIds.length && !isPaused.current; at += MAX_BULK_CREDENTIALS) {
      const body = { userIds: userIds.slice(at, at + MAX_BULK_CREDENTIALS), delivery, replace };
      const { items } = await api(accountAdminRoutes.issueInBulk, { body });
      setOutcomes((earlier) => [...earlier, ...items]);
      setPrinted(false);
    }
    refetchPeople();
  });
  const slips = outcomes.flatMap(({ temporaryPassword: password, ...person }) =>
    password ? { ...person, password } : [],
  );
  const reached = people(outcomes.filter(({ problem }) => !problem).length);
  const summary =
    delivery === 'invitation' ? `Invited ${reached}.` : `Issued passwords to ${reached}. They are shown only now.`;

  const pause = () => void (isPaused.current = true);
  async function close() {
    const question = {
      title: 'Close without printing?',
      message: 'The passwords cannot be shown again.',
      action: 'Close',
    };
    if (issue.isPending) pause();
    else if (slips.length === 0 || isPrinted || (await askToConfirm(question))) onClose();
  }
  return (
    <Sheet title={`Credentials for ${people(userIds.length)}`} onClose={close}>
      {outcomes.length === 0 ? (
        <>
          <DeliveryChoice value={delivery} onChange={setWanted} />
          <Checkbox
            label="Include people who already have a password"
            detail={delivery === 'password' ? 'They are signed out, and their password stops working.' : undefined}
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
          onPress={() => (setPrinted(true), printSlips(slips))}
        />
      )}
      <Outcomes outcomes={outcomes} />
      {outcomes.length === userIds.length && <Button variant="secondary" label="Done" onPress={close} />}
    </Sheet>
  );
}
