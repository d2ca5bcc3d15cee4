import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, View } from '@/components/ui';
import { KeyboardRoom } from '@/components/ui/KeyboardRoom';
import { useSiteDevice } from '@/stores/siteDevice';
import { joinDetails } from '@/utils/text';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** Buttons at the foot of the screen. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a site device's own screens. It names the place and the device, and never a person. */
export function DevicePage({ title, subtitle, footer, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const device = useSiteDevice((state) => state.device);
  return (
    <View className="flex-1 bg-page">
      <KeyboardRoom>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingTop: top + 32, paddingBottom: bottom + 32 }}
        >
          <View className="w-full max-w-[390px] grow gap-4 self-center px-6">
            <View className="flex-row items-center justify-center gap-1">
              <Icon name="place" size={16} />
              <Text size="detail" tone="muted" className="shrink text-center">
                {joinDetails(device?.siteName, device?.name)}
              </Text>
            </View>
            <View className="items-center pt-4">
              <Text role="heading" size="title" className="text-center">
                {title}
              </Text>
              {typeof subtitle === 'string' ? (
                <Text tone="muted" className="pt-2 text-center">
                  {subtitle}
                </Text>
              ) : (
                subtitle
              )}
            </View>
            {children}
            <View className="grow flex-row flex-wrap content-end items-end gap-3 pt-2">{footer}</View>
          </View>
        </ScrollView>
      </KeyboardRoom>
    </View>
  );
}
