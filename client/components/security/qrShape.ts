import genMatrix from 'react-native-qrcode-svg/src/genMatrix';

/** In modules, as the QR standard asks. */
const QUIET_ZONE = 4;

/** For both the screen and paper. */
export function qrShape(text: string) {
  const rows = genMatrix(text, 'M');
  const side = rows.length + 2 * QUIET_ZONE;
  return {
    viewBox: `${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}`,
    path: rows.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join(''),
  };
}
