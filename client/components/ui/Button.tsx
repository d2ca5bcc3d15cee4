import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { ground: 'bg-filled', tone: 'white' },
  secondary: { ground: 'border border-track bg-field', tone: 'ink' },
  danger: { ground: 'bg-destructive', tone: 'white' },
  dangerOutline: { ground: 'border border-track bg-field', tone: 'danger' },
  ghost: { ground: '', tone: 'link' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({ label, onPress, variant = 'primary', icon, loading, disabled, className = '' }: Props) {
  const { ground, tone } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      className={`min-h-[46px] flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 web:hover:brightness-95 ${ground} ${className}`}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={tone === 'white' ? 'white' : palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} color={tone} />
      )}
      <Text weight="medium" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
