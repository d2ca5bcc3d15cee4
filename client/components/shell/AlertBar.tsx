import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton, Text, Touchable, View } from '@/components/ui';
import { useUnreadAlert } from '@/hooks/notifications/useUnreadAlert';
import { openLink } from '@/hooks/useOpen';

/** Keeps an alert above the screens, its children, until it is opened or dismissed. */
export function AlertBar({ children }: { children: ReactNode }) {
  const alert = useUnreadAlert();
  const insets = useSafeAreaInsets();
  const isShown = !!alert;
  const below = useMemo(() => (isShown ? { ...insets, top: 0 } : insets), [isShown, insets]);
  return (
    <>
      {alert && (
        <View role="alert" className="flex-row items-center bg-destructive pr-1" style={{ paddingTop: insets.top }}>
          <Touchable
            onPress={() => (alert.dismiss(), openLink(alert.link))}
            className="min-h-12 flex-1 flex-row items-center gap-3 py-2 pl-4"
          >
            <Icon name="warning" size={20} color="white" />
            <Text weight="medium" tone="white" numberOfLines={2} className="shrink">
              Alert: {alert.title}
            </Text>
          </Touchable>
          <IconButton name="close" color="white" label="Dismiss alert" onPress={alert.dismiss} />
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={below}>{children}</SafeAreaInsetsContext.Provider>
    </>
  );
}
