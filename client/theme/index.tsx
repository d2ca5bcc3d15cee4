import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';
import { useAppearance } from '@/stores/appearance';
import { palettes } from './palette';

export { avatarColour, type ColourName } from './palette';

const variables = { light: vars(palettes.light), dark: vars(palettes.dark) };

export const useScheme = () =>
  useAppearance(({ scheme, system }) => ((scheme === 'system' ? system : scheme) === 'dark' ? 'dark' : 'light'));

/** For props that take a colour value. Everything else uses class names. */
export const usePalette = () => palettes[useScheme()];

/** Gives the colour class names their values. Needed at the root, and again inside each modal. */
export function PaletteScope({ style, ...props }: ViewProps) {
  return <View {...props} style={[variables[useScheme()], { flex: 1 }, style]} />;
}
