import { useEffect, useState } from 'react';
import { View } from '@/components/ui';
import { toast } from '@/services/toast';
import { qrShape } from './qrShape';
import { Path, Svg } from './svg';

export function QrCode({ text, label }: { text: string; label: string }) {
  const [shape, setShape] = useState<{ viewBox: string; path: string }>();
  useEffect(() => void qrShape(text).then(setShape, toast.problem), [text]);
  return (
    <View role="img" aria-label={label} className="self-center overflow-hidden rounded-xl bg-white">
      <Svg width={196} height={196} viewBox={shape?.viewBox}>
        <Path d={shape?.path ?? ''} fill="black" />
      </Svg>
    </View>
  );
}
