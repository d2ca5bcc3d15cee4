import type { LineProblem } from '@muster/contract';
import type { ReactNode } from 'react';
import { Button, Text, View } from '@/components/ui';
import { saveText } from '@/services/files/transfer';
import { toast } from '@/services/toast';
import { countOf } from '@/utils/text';

const MAX_SHOWN = 100;

/** A message may begin with text from the file, which a spreadsheet must not run as a formula. */
const asCell = (text: string) => `"${text.replace(/^[=+\-@\t\r]/, "'$&").replaceAll('"', '""')}"`;
const asCsv = (problems: LineProblem[]) =>
  `\ufeffLine,Problem\r\n${problems.map(({ line, message }) => `${line},${asCell(message)}\r\n`).join('')}`;

/** One line of a spreadsheet, in a list of them. */
export function NumberedLine({
  line,
  action,
  children,
}: {
  line: number | null;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <View className="min-h-11 flex-row items-center gap-3 border-t border-hairline py-2">
      {line !== null && (
        <Text size="detail" tone="muted" className="min-w-16">
          Line {line}
        </Text>
      )}
      <View className="flex-1">{children}</View>
      {action}
    </View>
  );
}

interface Props {
  problems: LineProblem[];
  /** The spreadsheet's name, after which the download is named. */
  fileName: string;
  actionFor?(problem: LineProblem): ReactNode;
}

/** The first problems of a spreadsheet, and all of them as a download. Without any it draws nothing. */
export function LineProblems({ problems, fileName, actionFor }: Props) {
  if (problems.length === 0) return null;
  const download = () =>
    saveText(`${fileName.replace(/\.\w+$/, '')} problems.csv`, asCsv(problems)).catch(toast.problem);
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-2 pb-2">
        <Text tone="muted" className="shrink">
          {countOf(problems.length, 'problem')}
          {problems.length > MAX_SHOWN && `; the first ${MAX_SHOWN} are shown`}. A line with a problem is not loaded.
        </Text>
        <Button variant="secondary" icon="download" label="Download problems" onPress={download} />
      </View>
      {problems.slice(0, MAX_SHOWN).map((problem, at) => (
        <NumberedLine key={at} line={problem.line} action={actionFor?.(problem)}>
          <Text selectable>{problem.message}</Text>
        </NumberedLine>
      ))}
    </View>
  );
}
