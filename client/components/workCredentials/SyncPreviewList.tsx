import type { SyncPreview } from '@muster/contract';
import type { ReactNode } from 'react';
import { ChangePreview, LeaverRows, PreviewRows, siteTabs } from '@/components/directory/ChangePreview';
import { ReviewList } from '@/components/directory/ReviewList';
import { SectionLabel, Text, View } from '@/components/ui';
import { countOf } from '@/utils/text';

interface Props {
  preview: SyncPreview;
  /** How many accounts reviews have changed since the first preview. */
  reviewedCount: number;
  onReviewed(changed: number): void;
  /** Between the counts and the people. */
  children: ReactNode;
}

export function SyncPreviewList({ preview, reviewedCount, onReviewed, children }: Props) {
  const { counts, entries, reviews, sites } = preview;
  const reviewCount = new Set(reviews.map(({ entryId }) => entryId)).size;
  const rowsOf = (kind: keyof typeof entries, from = 0) =>
    entries[kind].slice(from).map(({ name, email, note }) => ({ name, email, notes: [note] }));
  const tabOf = (kind: keyof typeof entries, meaning: string, from = 0) => ({
    count: counts[kind] - from,
    content: (
      <View className="gap-2">
        <Text tone="muted">{meaning}</Text>
        <PreviewRows rows={rowsOf(kind, from)} count={counts[kind] - from} />
      </View>
    ),
  });
  const hasChanges = counts.joiners + counts.changes + counts.leavers + sites.length > 0;
  return (
    <View className="gap-3">
      <SectionLabel className="pt-2">Preview</SectionLabel>
      <Text>
        {countOf(counts.found, 'person', 'people')} in the directory, {counts.unchanged.toLocaleString()} unchanged.{' '}
        {reviewedCount > 0 && `Your reviews changed ${countOf(reviewedCount, 'account')}. `}
        {hasChanges ? 'This sync has not been applied yet.' : 'This sync changes nothing.'}
      </Text>
      <ChangePreview
        tabs={[
          { label: 'Joiners', showsZero: true, ...tabOf('joiners', 'These people get an account.') },
          { label: 'Changes', showsZero: true, urgency: 1, ...tabOf('changes', 'These accounts are updated.') },
          { label: 'Change site', ...tabOf('moves', "These people leave one site's group and join another's.") },
          {
            label: 'Leavers',
            showsZero: true,
            urgency: 4,
            count: counts.leavers,
            content: <LeaverRows rows={rowsOf('leavers')} />,
          },
          {
            label: 'Stay disabled',
            ...tabOf('stayDisabled', 'These people are active in the directory, but a sync does not enable them.'),
          },
          ...siteTabs(sites),
          { label: 'Notes', ...tabOf('notes', 'The rest of each entry is synced.') },
          {
            label: 'To review',
            urgency: 3,
            count: reviewCount,
            content: <ReviewList reviews={reviews} onSettled={onReviewed} />,
          },
          // Reviews come first among the problems.
          {
            label: 'Problems',
            showsZero: true,
            urgency: 2,
            ...tabOf('problems', 'These entries are left out. The rest of the sync goes ahead.', reviewCount),
          },
        ]}
      >
        {children}
      </ChangePreview>
    </View>
  );
}
