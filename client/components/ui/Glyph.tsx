import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { View } from 'react-native';
import { usePalette } from '@/theme';
import type { IconProps } from './Icon';

export function Glyph({ name, size, color }: Required<IconProps>) {
  const colors = { ...usePalette(), white: 'white', black: 'black' };
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={colors[color]} />
    </View>
  );
}
