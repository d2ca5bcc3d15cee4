import type { ImportPreview, PreviewedLine } from '@muster/contract';
import { ChangePreview, LeaverRows, PreviewRows, siteTabs } from '@/components/directory/ChangePreview';
import { ReviewList } from '@/components/directory/ReviewList';
import { LineProblems } from '@/components/files/LineProblems';
import { SectionLabel, View } from '@/components/ui';

interface Props {
  preview: ImportPreview;
  fileName: string;
  onReviewed(changed: number): void;
}

/** The employee ID tells apart people without an address. */
const withId = (row: PreviewedLine, ...notes: string[]) => ({
  ...row,
  notes: [...(row.employeeId ? [`ID ${row.employeeId}`] : []), ...row.notes, ...notes],
});

export function ImportLines({ preview, fileName, onReviewed }: Props) {
  const { lines, reviews, notes = [], absent, disabledByStatus } = preview;
  const inReview = new Set(reviews.map(({ line }) => line));
  const problems = preview.problems.filter(({ line }) => !inReview.has(line));
  const leavers = [
    ...lines.absent.map((row) => withId(row, 'Absent from the file')),
    ...lines.disabledByStatus.map((row) => withId(row)),
  ];
  const rowsOf = (kind: 'created' | 'updated' | 'moved' | 'unchanged', count = preview[kind]) => ({
    count,
    content: <PreviewRows rows={lines[kind].map((row) => withId(row))} count={count} />,
  });
  return (
    <View className="gap-3">
      <SectionLabel>Preview</SectionLabel>
      <ChangePreview
        tabs={[
          { label: 'To create', showsZero: true, ...rowsOf('created') },
          { label: 'To update', showsZero: true, urgency: 1, ...rowsOf('updated', preview.updated - disabledByStatus) },
          { label: 'Change site', ...rowsOf('moved') },
          {
            label: 'To disable',
            showsZero: absent !== undefined,
            urgency: 2,
            count: leavers.length,
            content: <LeaverRows rows={leavers} />,
          },
          { label: 'Unchanged', showsZero: true, ...rowsOf('unchanged') },
          ...siteTabs(preview.sites),
          {
            label: 'Notes',
            count: notes.length,
            content: <LineProblems kind="note" problems={notes} fileName={fileName} />,
          },
          {
            label: 'To review',
            urgency: 3,
            count: inReview.size,
            content: <ReviewList reviews={reviews} onSettled={onReviewed} />,
          },
          {
            label: 'Problems',
            showsZero: true,
            urgency: 4,
            count: problems.length,
            content: <LineProblems problems={problems} fileName={fileName} />,
          },
        ]}
      />
    </View>
  );
}
