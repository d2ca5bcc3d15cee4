import { useMemo } from 'react';
import { View } from 'react-native';
import genMatrix from 'react-native-qrcode-svg/src/genMatrix';
import Svg, { Path } from 'react-native-svg';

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

export function QrCode({ text, label }: { text: string; label: string }) {
  const { viewBox, path } = useMemo(() => qrShape(text), [text]);
  return (
    <View role="img" aria-label={label} className="self-center overflow-hidden rounded-xl bg-white">
      <Svg width={196} height={196} viewBox={viewBox}>
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
