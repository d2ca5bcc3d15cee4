import { useState } from 'react';
import { Button, Checkbox, Text, View } from '@/components/ui';
import { useSettleReviews, type Review } from '@/hooks/directory/useSettleReviews';
import { askToConfirm } from '@/stores/prompts';
import { countOf, joinDetails } from '@/utils/text';

const listedKey = ({ line, entryId }: Review) => line ?? entryId;
const keyOf = (review: Review) => `${listedKey(review)} ${review.holder.id}`;
const describe = ({ email, employeeId }: Pick<Review, 'email' | 'employeeId'>) =>
  joinDetails(email, employeeId && `ID ${employeeId}`);

function questionFor(decision: 'samePerson' | 'newPerson', chosen: Review[]) {
  const [only] = chosen.length === 1 ? chosen : [];
  const accounts = countOf(chosen.length, 'account');
  if (decision === 'newPerson') {
    return {
      title: only ? `Give ${only.email} to someone new?` : `Give ${chosen.length} addresses to new people?`,
      message: `${only ? `The account of ${only.holder.name} is` : `The ${accounts} that have them are`} disabled now, with all history kept. Each new person gets an empty account when the list is loaded.`,
      action: only ? 'Give the address' : 'Give the addresses',
      destructive: true,
    };
  }
  return {
    title: only ? `Give ${only.name} the account of ${only.holder.name}?` : `Give these people the ${accounts}?`,
    message: `They get all its chats, tasks and roles now.${chosen[0]!.entryId ? ' Any Muster password is erased.' : ''}`,
    action: only ? 'Give the account' : 'Give the accounts',
  };
}

/** People on a list who may or may not own an existing account. An admin settles one or many at a time. */
export function ReviewList({ reviews, onSettled }: { reviews: Review[]; onSettled(changed: number): void }) {
  const [ticked, setTicked] = useState<string[]>([]);
  const settle = useSettleReviews((changed) => (setTicked([]), onSettled(changed)));
  const chosen = reviews.length === 1 ? reviews : reviews.filter((review) => ticked.includes(keyOf(review)));
  // Someone whose ID fits several accounts has a row for each, of which only one can be ticked.
  const rivalsOf = (review: Review) => reviews.filter((it) => listedKey(it) === listedKey(review)).map(keyOf);
  const toggle = (review: Review, on: boolean) => {
    const rivals = rivalsOf(review);
    setTicked([...ticked.filter((key) => !rivals.includes(key)), ...(on ? [keyOf(review)] : [])]);
  };
  const tickAll = () => setTicked(reviews.filter((review) => rivalsOf(review).length === 1).map(keyOf));

  async function decide(decision: 'samePerson' | 'newPerson') {
    if (await askToConfirm(questionFor(decision, chosen))) settle.run({ reviews: chosen, decision });
  }
  const isIdle = chosen.length === 0 || settle.isPending;
  return (
    <View className="gap-2">
      <Text tone="muted">Each may be the owner of an existing account, and is left out until you say.</Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <Button variant="secondary" label="Same person" disabled={isIdle} onPress={() => decide('samePerson')} />
        <Button
          variant="secondary"
          label="Someone new"
          disabled={isIdle || chosen.some(({ holdsAddress }) => !holdsAddress)}
          onPress={() => decide('newPerson')}
        />
        {reviews.length > 1 && (
          <Button
            variant="ghost"
            label={chosen.length > 0 ? `Clear ${chosen.length} selected` : 'Select all'}
            onPress={chosen.length > 0 ? () => setTicked([]) : tickAll}
          />
        )}
      </View>
      <View>
        {reviews.map((review) => (
          <View key={keyOf(review)} className="border-t border-hairline py-1">
            <Checkbox
              label={joinDetails(review.line !== undefined && `Line ${review.line}`, review.name, describe(review))}
              detail={`${review.holder.isActive ? 'Active' : 'Disabled'} account: ${joinDetails(review.holder.name, describe(review.holder))}`}
              checked={chosen.includes(review)}
              onChange={(on) => toggle(review, on)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
