import { MaterialIcons_400Regular as uri } from '@expo-google-fonts/material-icons/400Regular';
import { FontDisplay, loadAsync } from 'expo-font';
import type { IconProps } from './Icon';

// This only reports a font that is slow to arrive, which the browser still uses once it has.
loadAsync({ MaterialIcons: { uri, display: FontDisplay.BLOCK } }).catch(() => {});

/** Drawn by the font's ligatures, which saves sending the table of 2,000 names. */
export function Glyph({ name, size, color }: Required<IconProps>) {
  const style = { fontSize: size, color: `var(--${color}, ${color})` };
  return <div aria-hidden className="glyph" data-name={name.replaceAll('-', '_')} style={style} />;
}
