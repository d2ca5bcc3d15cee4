import { cappedCount } from '@/utils/text';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';
import { View } from './View';

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  /** Shows a cross: pressing it takes the item away. */
  removable?: boolean;
  count?: number;
}

/** A pill for topics, filters and chosen items. */
export function Chip({ label, onPress, selected, icon, removable, count = 0 }: ChipProps) {
  const tone = selected ? 'white' : 'ink';
  return (
    <Touchable
      onPress={() => onPress()}
      aria-label={removable ? `Remove ${label}` : undefined}
      aria-pressed={selected}
      className="min-h-11 max-w-72 justify-center"
    >
      <View
        className={`min-h-8 flex-row items-center gap-1.5 rounded-full px-3.5 ${selected ? 'bg-filled' : 'bg-field'}`}
      >
        {icon && <Icon name={icon} size={16} color={tone} />}
        <Text size="detail" weight="medium" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        <CountBadge count={count} />
        {removable && <Icon name="close" size={16} color={tone} />}
      </View>
    </Touchable>
  );
}

/** A small label that cannot be pressed, such as a status. */
export function Tag({ label, tone = 'muted' }: { label: string; tone?: Tone }) {
  return (
    <View className="rounded-lg bg-field px-2 py-px">
      <Text size="detail" weight="medium" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-filled px-1.5">
      <Text size="label" weight="bold" tone="white">
        {cappedCount(count)}
      </Text>
    </View>
  );
}
