import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ground: 'bg-filled', tone: 'white' },
  secondary: { ground: 'border border-track bg-field', tone: 'ink' },
  destructive: { ground: 'bg-destructive', tone: 'white' },
  caution: { ground: 'border border-track bg-field', tone: 'danger' },
  plain: { ground: '', tone: 'link' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({ label, onPress, kind = 'primary', icon, busy, disabled, className = '' }: Props) {
  const { ground, tone } = KINDS[kind];
  const palette = usePalette();
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`min-h-[46px] flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 web:hover:brightness-95 ${ground} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={tone === 'white' ? 'white' : palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} colour={tone} />
      )}
      <Text weight="medium" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
