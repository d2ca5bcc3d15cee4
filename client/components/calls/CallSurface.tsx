import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { PaletteScope } from '@/theme';
import { View } from '@/components/ui';

/** Above everything, open sheets included. iOS cannot present a modal beside another, so there it is an overlay. */
export function CallSurface({ label, children }: { label: string; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  const content = (
    <PaletteScope>
      <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
        {children}
      </View>
    </PaletteScope>
  );
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    // Back and Escape do not hang up.
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={() => {}}>
      {content}
    </Modal>
  );
}
