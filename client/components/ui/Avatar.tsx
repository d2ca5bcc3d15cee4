import { Platform } from 'react-native';
import { avatarColour } from '@/theme';
import { initialsOf } from '@/utils/text';
import { StoredImage } from './StoredImage';
import { Text } from './Text';
import { View } from './View';

interface Props {
  of: { id: string; name: string; photoUrl?: string | null };
  size?: number;
  /** Groups are rounded squares; people are circles. */
  group?: boolean;
}

export function Avatar({ of: { id, name, photoUrl }, size = 48, group }: Props) {
  const shape = { width: size, height: size, borderRadius: size / (group ? 4 : 2) };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ ...shape, backgroundColor: avatarColour(id) }}
    >
      <Text
        weight="bold"
        tone="white"
        allowFontScaling={false}
        // A phone cuts off letters that are taller than their line.
        style={{ fontSize: Math.max(10, size * 0.37), ...(Platform.OS !== 'web' && { lineHeight: size }) }}
      >
        {initialsOf(name)}
      </Text>
      {photoUrl && <StoredImage url={photoUrl} accessibilityLabel="" style={{ ...shape, position: 'absolute' }} />}
    </View>
  );
}
