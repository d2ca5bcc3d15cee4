import type { AddressReview, ImportPreview, LineProblem } from '@muster/contract';
import { useState } from 'react';
import { LineProblems, NumberedLine } from '@/components/files/LineProblems';
import { Button, Figure, SectionLabel, Text, View } from '@/components/ui';
import { joinDetails } from '@/utils/text';
import { AddressReviewSheet } from './AddressReviewSheet';

const LABELS = {
  created: 'To create',
  updated: 'To update',
  unchanged: 'Unchanged',
  absent: 'To disable',
  problems: 'Problems',
};
type Kind = keyof typeof LABELS;
const MOST_PRESSING_FIRST: Kind[] = ['problems', 'absent', 'updated', 'created'];

interface Props {
  preview: ImportPreview;
  fileName: string;
  onReviewed(): void;
}

/** What an import would do: a count of each kind of line, and the lines of the kind that is chosen. */
export function ImportLines({ preview, fileName, onReviewed }: Props) {
  const [chosen, setChosen] = useState<Kind>();
  const [reviewed, setReviewed] = useState<AddressReview>();
  const counts = { ...preview, problems: preview.problems.length };
  const kind = [chosen, ...MOST_PRESSING_FIRST].find((it) => it && counts[it]) ?? 'unchanged';

  const reviews = new Map(preview.reviews.map((review) => [review.line, review]));
  // Only the first problems are shown, and a review cannot be done from the download.
  const problems = [...preview.problems].sort((a, b) => Number(reviews.has(b.line)) - Number(reviews.has(a.line)));

  function reviewButton({ line }: LineProblem) {
    const review = reviews.get(line);
    return review && <Button variant="secondary" label="Review" onPress={() => setReviewed(review)} />;
  }

  return (
    <View className="gap-3">
      <SectionLabel>Preview</SectionLabel>
      <View className="flex-row flex-wrap gap-2">
        {(Object.keys(LABELS) as Kind[]).map(
          (it) =>
            counts[it] !== undefined && (
              <Figure
                key={it}
                label={LABELS[it]}
                count={counts[it]}
                warns={it === 'problems' || it === 'absent'}
                selected={it === kind}
                onPress={counts[it] ? () => setChosen(it) : undefined}
              />
            ),
        )}
      </View>
      {kind === 'problems' ? (
        <LineProblems problems={problems} fileName={fileName} actionFor={reviewButton} />
      ) : (
        <View>
          {preview.lines[kind].map(({ line, name, email, notes }) => (
            <NumberedLine key={email} line={line}>
              <Text weight="medium">{name}</Text>
              <Text size="detail" tone="muted">
                {joinDetails(email, ...notes)}
              </Text>
            </NumberedLine>
          ))}
          {counts[kind]! > preview.lines[kind].length && (
            <Text tone="muted">And {(counts[kind]! - preview.lines[kind].length).toLocaleString()} more.</Text>
          )}
        </View>
      )}
      {reviewed && <AddressReviewSheet review={reviewed} onDone={onReviewed} onClose={() => setReviewed(undefined)} />}
    </View>
  );
}
