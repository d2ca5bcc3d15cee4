import { Text } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface Props {
  label: string;
  count: number;
  outOf?: number;
  /** Any count above zero calls for attention. */
  warns?: boolean;
  selected?: boolean;
  onPress?(): void;
}

/** A count on a card. Several stand in a wrapping row. */
export function Figure({ label, count, outOf, warns, selected, onPress }: Props) {
  const card = `grow ${outOf && outOf > 999 ? 'basis-56' : 'basis-36'} rounded-xl border-2 bg-card px-3.5 py-2.5 ${selected ? 'border-accent' : 'border-transparent'}`;
  const whole = outOf === undefined ? '' : ` of ${outOf.toLocaleString()}`;
  const content = (
    <>
      <Text size="display" tone={warns && count > 0 ? 'danger' : 'ink'}>
        {count.toLocaleString()}
        {!!whole && <Text>{whole}</Text>}
      </Text>
      <Text size="detail" tone="muted">
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View className={card}>{content}</View>;
  return (
    <Touchable
      aria-label={`${label}: ${count.toLocaleString()}${whole}`}
      aria-pressed={selected}
      onPress={() => onPress()}
      className={`${card} web:hover:bg-field`}
    >
      {content}
    </Touchable>
  );
}
