import type { LineProblem } from '@muster/contract';
import type { ReactNode } from 'react';
import { Button, Text, View } from '@/components/ui';
import { saveRows } from '@/services/files/csv';
import { toast } from '@/services/toast';
import { countOf } from '@/utils/text';

const MAX_SHOWN = 100;

/** One line of a spreadsheet, in a list of them. */
export function NumberedLine({ line, children }: { line: number | null; children: ReactNode }) {
  return (
    <View className="min-h-11 flex-row items-center gap-3 border-t border-hairline py-2">
      {line !== null && (
        <Text size="detail" tone="muted" className="min-w-16">
          Line {line}
        </Text>
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}

interface Props {
  problems: LineProblem[];
  /** The spreadsheet's name, after which the download is named. */
  fileName: string;
  /** A note is about a line that loads all the same. */
  kind?: keyof typeof WORDING;
}

const WORDING = {
  problem: { heading: 'Problem', effect: 'A line with a problem is not loaded.' },
  note: { heading: 'Note', effect: 'The rest of each line loads.' },
};

/** The first problems of a spreadsheet, and all of them as a download. Without any it draws nothing. */
export function LineProblems({ problems, fileName, kind = 'problem' }: Props) {
  if (problems.length === 0) return null;
  const download = () =>
    saveRows(
      `${fileName.replace(/\.\w+$/, '')} ${kind}s.csv`,
      ['Line', WORDING[kind].heading],
      problems.map(({ line, message }) => [line, message]),
    ).catch(toast.problem);
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-2 pb-2">
        <Text tone="muted" className="shrink">
          {countOf(problems.length, kind)}
          {problems.length > MAX_SHOWN && `; the first ${MAX_SHOWN} are shown`}. {WORDING[kind].effect}
        </Text>
        <Button variant="secondary" icon="download" label={`Download ${kind}s`} onPress={download} />
      </View>
      {problems.slice(0, MAX_SHOWN).map((problem, at) => (
        <NumberedLine key={at} line={problem.line}>
          <Text selectable>{problem.message}</Text>
        </NumberedLine>
      ))}
    </View>
  );
}
