import { type AddressReview } from '@muster/contract';
import { Button, Card, SectionLabel, Sheet, Text } from '@/components/ui';
import { useReviewAddress } from '@/hooks/directory/useReviewAddress';
import { joinDetails } from '@/utils/text';

interface Props {
  review: Omit<AddressReview, 'line'>;
  /** The account has been changed, so the list should be previewed again. */
  onDone(): void;
  onClose(): void;
}

const describe = ({ name, employeeId }: { name: string; employeeId: string | null }) =>
  joinDetails(name, employeeId && `Employee ID ${employeeId}`);

/** Asks whether the person on a list is the one who already has their address. */
export function AddressReviewSheet({ review, onDone, onClose }: Props) {
  const { holder, email, employeeId } = review;
  const decide = useReviewAddress(holder.id, () => {
    onDone();
    onClose();
  });
  return (
    <Sheet title={`Whose address is ${email}?`} onClose={onClose}>
      <Card className="!gap-1">
        <SectionLabel>On the list</SectionLabel>
        <Text>{describe(review)}</Text>
        <SectionLabel className="mt-2">{holder.isActive ? 'Active account' : 'Disabled account'}</SectionLabel>
        <Text>{describe(holder)}</Text>
      </Card>
      <Text tone="muted">
        Someone new gets an empty account. The old one keeps its history,{' '}
        {holder.isActive ? 'is disabled' : 'stays disabled'} and gives up the address.
      </Text>
      <Button
        label="Someone new"
        disabled={decide.isPending}
        onPress={() => decide.run({ decision: 'newPerson', email, employeeId })}
      />
      <Text tone="muted">The same person gets the account back, with all its chats and tasks.</Text>
      <Button
        variant="secondary"
        label="The same person"
        disabled={decide.isPending}
        onPress={() => decide.run({ decision: 'samePerson', email, employeeId })}
      />
    </Sheet>
  );
}
