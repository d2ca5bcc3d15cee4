import { Icon, Text, Touchable, View, type IconName } from '@/components/ui';

const LOOKS = {
  off: { ground: 'bg-field', icon: 'ink' },
  on: { ground: 'bg-ink', icon: 'page' },
  accept: { ground: 'bg-[#27700f]', icon: 'white' },
  hangUp: { ground: 'bg-destructive', icon: 'white' },
} as const;

interface Props {
  label: string;
  icon: IconName;
  onPress(): void;
  /** Makes it a switch. */
  isOn?: boolean;
  look?: 'accept' | 'hangUp';
}

/** 72 across, or less where five must share a narrow phone. */
export function RoundButton({ label, icon, onPress, isOn, look }: Props) {
  const { ground, icon: colour } = LOOKS[look ?? (isOn ? 'on' : 'off')];
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={() => onPress()}
      className="w-[72px] shrink items-center gap-1.5 web:hover:opacity-90"
    >
      <View className={`aspect-square w-full items-center justify-center rounded-full ${ground}`}>
        <Icon name={icon} size={28} color={colour} />
      </View>
      <Text size="label" tone="muted" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
