import type MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';
import type { ColourName } from '@/theme';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';
import { View } from './View';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColourName | 'white' | 'black';
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'muted' }: IconProps) {
  return <Glyph name={name} size={size} color={color} />;
}

interface IconButtonProps extends IconProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
  repeatable?: boolean;
  /** Drawn over the corner. */
  badge?: ReactNode;
}

export function IconButton({ label, onPress, disabled, repeatable, badge, color = 'ink', ...icon }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      repeatable={repeatable}
      className="h-11 w-11 items-center justify-center rounded-full web:hover:bg-hairline"
    >
      <Icon {...icon} color={color} />
      {badge && <View className="absolute -top-0.5 left-7">{badge}</View>}
    </Touchable>
  );
}
