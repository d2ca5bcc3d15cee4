import { ldapRoutes, type PreviewedEntry, type SyncPreview } from '@muster/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Chip, SectionLabel, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { openPath } from '@/hooks/useOpen';
import { api } from '@/services/api';
import { askToConfirm } from '@/stores/prompts';
import { countOf, joinDetails } from '@/utils/text';

const KINDS = { problems: 'Problems', leavers: 'Leavers', joiners: 'Joiners', changes: 'Changes' };
type Kind = keyof typeof KINDS;

const MEANINGS: Record<Kind, string> = {
  problems: 'These entries are left out. The rest of the sync goes ahead.',
  leavers: 'These people are disabled and signed out. Their chats and tasks are kept.',
  joiners: 'These people get an account.',
  changes: 'These accounts are updated.',
};

function Entry({ name, email, note, review, onReviewed }: PreviewedEntry & { onReviewed(): void }) {
  const link = useAction(async ({ name: holder, ...body }: NonNullable<typeof review>) => {
    const message = `The directory's ${name} gets this account, with its chats and tasks. Any Muster password is erased.`;
    if (!(await askToConfirm({ title: `Link to the account of ${holder}?`, message, action: 'Link' }))) return;
    await api(ldapRoutes.link, { body });
    onReviewed();
  });
  return (
    <View role="listitem" className="gap-0.5">
      <Text weight="medium">{name}</Text>
      <Text size="detail" tone="muted">
        {joinDetails(!note.includes(email) && email, note)}
      </Text>
      {review && (
        <>
          <Text size="detail" tone="muted">
            If they are different people, change the address or employee ID of the existing account.
          </Text>
          <View className="flex-row flex-wrap gap-2 pt-1">
            <Button kind="secondary" label="Same person" busy={link.isPending} onPress={() => link.run(review)} />
            <Button kind="plain" label="Open account" onPress={() => openPath(`/admin/people/${review.userId}`)} />
          </View>
        </>
      )}
    </View>
  );
}

export function SyncPreviewList({ preview, onReviewed }: { preview: SyncPreview; onReviewed(): void }) {
  const { counts, entries } = preview;
  const kinds = (Object.keys(KINDS) as Kind[]).filter((kind) => counts[kind] > 0);
  const [chosen, choose] = useState<Kind>();
  const kind = chosen ?? kinds[0];
  const unlisted = kind ? counts[kind] - entries[kind].length : 0;
  return (
    <View className="gap-3">
      <SectionLabel className="pt-2">Preview</SectionLabel>
      <Text>
        {countOf(counts.found, 'person', 'people')} in the directory, {counts.unchanged.toLocaleString('en')} unchanged.{' '}
        {kind ? 'Nothing has been changed yet.' : 'There is nothing to change.'}
      </Text>
      {kind && (
        <>
          <View className="flex-row flex-wrap gap-x-2">
            {kinds.map((each) => (
              <Chip
                key={each}
                label={`${KINDS[each]} ${counts[each].toLocaleString('en')}`}
                selected={each === kind}
                onPress={() => choose(each)}
              />
            ))}
          </View>
          <Text tone="muted">{MEANINGS[kind]}</Text>
          <View role="list" className="gap-3">
            {entries[kind].map((entry, at) => (
              <Entry key={`${kind} ${at}`} {...entry} onReviewed={onReviewed} />
            ))}
          </View>
          {unlisted > 0 && <Text tone="muted">And {unlisted.toLocaleString('en')} more.</Text>}
        </>
      )}
    </View>
  );
}
