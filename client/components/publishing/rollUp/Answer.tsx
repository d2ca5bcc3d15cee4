import type { ChecklistItem, RollUpWork } from '@muster/contract';
import { Photo } from '@/components/files/Photo';
import { readingLabel } from '@/components/tasks/wording';
import { Icon, Text, View } from '@/components/ui';

export const answerTo = (work: RollUpWork, stepId: string) => work.checklist.find(({ id }) => id === stepId);

/** A step's answer, as a cell of a table. */
export function Answer({ step }: { step?: ChecklistItem }) {
  if (!step?.done) return <Text tone="muted">–</Text>;
  const {
    value,
    unit,
    outOfRange,
    attachments: [photo, ...others],
  } = step;
  if (photo) {
    return (
      <View className="flex-row items-center gap-1 py-1">
        <Photo photo={photo} width={48} height={36} />
        {others.length > 0 && <Text size="detail" tone="muted">{`+${others.length}`}</Text>}
      </View>
    );
  }
  if (typeof value === 'string')
    return (
      <Text size="detail" numberOfLines={3} className="py-1.5">
        {value}
      </Text>
    );
  const icon = value === null ? 'check' : outOfRange && 'warning';
  return (
    <View className="flex-row items-center gap-1">
      {icon && (
        <View role="img" aria-label={outOfRange ? 'Out of range' : 'Ticked'}>
          <Icon name={icon} size={outOfRange ? 16 : 20} color={outOfRange ? 'danger' : 'link'} />
        </View>
      )}
      {value !== null && (
        <Text tone={outOfRange ? 'danger' : 'ink'} className="shrink">
          {readingLabel(value, unit)}
        </Text>
      )}
    </View>
  );
}

/** Those of the steps whose reading is out of range, each on a line with its name. */
export const OutOfRange = ({ steps }: { steps: ChecklistItem[] }) =>
  steps.map(
    ({ id, text, value, unit, outOfRange }) =>
      outOfRange && (
        <View key={id} className="flex-row items-center gap-1">
          <View role="img" aria-label="Out of range">
            <Icon name="warning" size={14} color="danger" />
          </View>
          <Text size="detail" tone="danger" className="shrink">{`${text}: ${readingLabel(Number(value), unit)}`}</Text>
        </View>
      ),
  );
