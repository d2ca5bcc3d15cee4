import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme';
import { MenuItems, type MenuProps } from './MenuItems';
import { ModalLayer } from './ModalLayer';

export type { MenuItem } from './MenuItems';

const backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

/**
 * A sheet of actions, open for as long as it is mounted. It is not a `BottomSheetModal`, which opens beneath a `Sheet`,
 * ignores Back, and reports a dismissal after it has been unmounted.
 */
export function ActionMenu({ title, items, onClose }: MenuProps) {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    Keyboard.dismiss();
    void selectionAsync();
  }, []);
  return (
    <ModalLayer interrupts title={title} onClose={onClose}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityLabel={title}
          topInset={top}
          onClose={onClose}
          backdropComponent={backdrop}
          backgroundStyle={{ backgroundColor: palette.base, borderRadius: 20 }}
          handleIndicatorStyle={{ backgroundColor: palette.track }}
        >
          <BottomSheetScrollView contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom + 16 }}>
            <MenuItems items={items} onClose={onClose} />
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}
