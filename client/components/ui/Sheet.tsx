import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@/hooks/useWide';
import { IconButton } from './Icon';
import { KeyboardRoom } from './KeyboardRoom';
import { ModalLayer } from './ModalLayer';
import { isSecondTap } from './secondTap';
import { Text } from './Text';
import { View } from './View';

interface Props {
  title: string;
  onClose(): void;
  /** Takes a fixed height and does not scroll or pad, for content that holds a list of its own. */
  tall?: boolean;
  /** May open while an unrelated sheet is open, as a question does. */
  interrupts?: boolean;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and is a dialog on a wide screen. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, tall, interrupts, children }: Props) {
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  const shape = wide ? 'w-[460px] rounded-[20px] border' : 'rounded-t-[20px] border-t';
  return (
    <ModalLayer title={title} onClose={onClose} interrupts={interrupts}>
      <KeyboardRoom>
        <View className={`flex-1 ${wide ? 'items-center justify-center' : 'justify-end'}`}>
          <View
            className="absolute inset-0 bg-black/50"
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) => isSecondTap(nativeEvent.pageX, nativeEvent.pageY) || onClose()}
          />
          <View
            className={`max-h-[88%] overflow-hidden border-hairline bg-base ${shape} ${tall ? 'h-[680px]' : ''}`}
            style={{ paddingBottom: wide ? 0 : bottom }}
          >
            {!wide && <View className="mt-2 h-1 w-9 self-center rounded-full bg-track" />}
            <View className="flex-row items-center py-1.5 pl-4 pr-1.5">
              <Text role="heading" size="row" numberOfLines={2} className="flex-1">
                {title}
              </Text>
              <IconButton name="close" label="Close" color="muted" onPress={onClose} />
            </View>
            {tall ? (
              children
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-4 pb-4">{children}</View>
              </ScrollView>
            )}
          </View>
        </View>
      </KeyboardRoom>
    </ModalLayer>
  );
}
