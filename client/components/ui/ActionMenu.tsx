import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme';
import { MenuItems, type MenuProps } from './MenuItems';

export type { MenuItem } from './MenuItems';

const backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

/** A sheet of actions, open for as long as it is mounted. On a phone it cannot open above a `Sheet`. */
export function ActionMenu({ title, items, onClose }: MenuProps) {
  const sheet = useRef<BottomSheetModal>(null);
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    sheet.current?.present();
    void selectionAsync();
  }, []);
  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityLabel={title}
      onDismiss={onClose}
      backdropComponent={backdrop}
      backgroundStyle={{ backgroundColor: palette.base, borderRadius: 20 }}
      handleIndicatorStyle={{ backgroundColor: palette.track }}
    >
      <BottomSheetView style={{ paddingHorizontal: 16, paddingBottom: bottom + 16 }}>
        <MenuItems items={items} onClose={onClose} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}
