import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text, View } from '@/components/ui';
import { useWide } from '@/hooks/useWide';

/** Pinned under a screen's content, where a thumb reaches it. */
export function ActionBar({ hint, children }: { hint?: ReactNode; children?: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  return (
    <View className={`bg-base ${wide ? 'border-t border-hairline' : ''}`} style={{ paddingBottom: 12 + bottom }}>
      <View className={`w-full max-w-[720px] gap-2 pt-3 ${wide ? 'px-6' : 'px-4'}`}>
        {typeof hint === 'string' ? (
          <Text role="status" size="detail" tone="muted" className="text-center">
            {hint}
          </Text>
        ) : (
          hint
        )}
        <View className="flex-row gap-2.5">{children}</View>
      </View>
    </View>
  );
}
