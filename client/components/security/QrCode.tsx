import { useMemo } from 'react';
import { qrShape } from './qrShape';
import { Path, Svg } from './svg';
import { View } from '@/components/ui';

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
