import { type PreviewedEntry, type SyncPreview } from '@muster/contract';
import { useState, type ReactNode } from 'react';
import { Button, Figure, SectionLabel, Text, View } from '@/components/ui';
import { useReviewAddress } from '@/hooks/directory/useReviewAddress';
import { openPath } from '@/hooks/useOpen';
import { useLinkEntry } from '@/hooks/workCredentials/useLinkEntry';
import { askToConfirm } from '@/stores/prompts';
import { countOf, joinDetails } from '@/utils/text';

const KINDS = { joiners: 'Joiners', changes: 'Changes', leavers: 'Leavers', problems: 'Problems' };
type Kind = keyof typeof KINDS;
const MOST_PRESSING_FIRST: Kind[] = ['leavers', 'problems', 'changes', 'joiners'];

const MEANINGS: Record<Kind, string> = {
  problems: 'These entries are left out. The rest of the sync goes ahead.',
  leavers: 'These people are disabled and signed out. Their chats and tasks are kept.',
  joiners: 'These people get an account.',
  changes: 'These accounts are updated.',
};

type ReviewProps = Required<Omit<PreviewedEntry, 'note'>> & { onReviewed(): void };

function ReviewButtons({ name, email, review, onReviewed }: ReviewProps) {
  const { entryId, userId, name: holder } = review;
  const [link, release] = [useLinkEntry(onReviewed), useReviewAddress(userId, onReviewed)];
  async function askToLink() {
    const message = `The directory's ${name} gets this account, with its chats and tasks. Any Muster password is erased.`;
    if (!(await askToConfirm({ title: `Link to the account of ${holder}?`, message, action: 'Link' }))) return;
    link.run({ entryId, userId });
  }
  async function askToRelease() {
    const message = `The account of ${holder} is disabled and keeps its history. The sync then gives ${email} to a new, empty account.`;
    const question = { title: 'Give the address to someone new?', message, action: 'Give the address' };
    if (!(await askToConfirm({ ...question, destructive: true }))) return;
    release.run({ decision: 'newPerson', email });
  }
  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      <Button variant="secondary" label="Same person" loading={link.isPending} onPress={askToLink} />
      {review.holdsAddress && (
        <Button variant="secondary" label="Someone new" loading={release.isPending} onPress={askToRelease} />
      )}
      <Button variant="ghost" label="Open account" onPress={() => openPath(`/admin/people/${userId}`)} />
    </View>
  );
}

interface Props {
  preview: SyncPreview;
  onReviewed(): void;
  /** Between the counts and the people. */
  children: ReactNode;
}

export function SyncPreviewList({ preview: { counts, entries }, onReviewed, children }: Props) {
  const [chosen, choose] = useState<Kind>();
  const kind = chosen ?? MOST_PRESSING_FIRST.find((each) => counts[each] > 0);
  const unlisted = kind ? counts[kind] - entries[kind].length : 0;
  return (
    <View className="gap-3">
      <SectionLabel className="pt-2">Preview</SectionLabel>
      <Text>
        {countOf(counts.found, 'person', 'people')} in the directory, {counts.unchanged.toLocaleString()} unchanged.{' '}
        {kind ? 'Nothing has been changed yet.' : 'There is nothing to change.'}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {(Object.keys(KINDS) as Kind[]).map((each) => (
          <Figure
            key={each}
            label={KINDS[each]}
            count={counts[each]}
            warns={each === 'problems' || each === 'leavers'}
            selected={each === kind}
            onPress={counts[each] > 0 ? () => choose(each) : undefined}
          />
        ))}
      </View>
      {children}
      {kind && (
        <>
          <Text tone="muted">{MEANINGS[kind]}</Text>
          <View role="list">
            {entries[kind].map(({ name, email, note, review }, at) => (
              <View key={`${kind} ${at}`} role="listitem" className="gap-0.5 border-t border-hairline py-2">
                <Text weight="medium">{name}</Text>
                <Text size="detail" tone="muted">
                  {joinDetails(!note.includes(email) && email, note)}
                </Text>
                {review && <ReviewButtons {...{ name, email, review, onReviewed }} />}
              </View>
            ))}
          </View>
          {unlisted > 0 && <Text tone="muted">And {unlisted.toLocaleString()} more.</Text>}
        </>
      )}
    </View>
  );
}
