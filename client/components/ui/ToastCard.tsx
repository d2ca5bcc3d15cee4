import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useShownToast, type ShownToast } from '@/services/toast';
import { Button } from './Button';
import { Icon, IconButton } from './Icon';
import { Text } from './Text';
import { View } from './View';

const ICONS = {
  success: { name: 'check-circle-outline', color: 'success' },
  info: { name: 'notifications-none', color: 'link' },
  error: { name: 'error-outline', color: 'danger' },
} as const;

/** Clear of the tab bar. */
export const useToastOffset = () => useSafeAreaInsets().bottom + 76;

export function ToastCard({ type, text, action }: ShownToast) {
  return (
    <View
      role="alert"
      className="mx-4 min-h-12 max-w-[480px] flex-row items-center gap-2 rounded-xl border border-track bg-base pl-3 pr-1 web:pointer-events-auto"
    >
      <Icon size={20} {...ICONS[type]} />
      <Text className="shrink py-2 pr-3">{text}</Text>
      {action && <Button variant="ghost" label={action.label} onPress={() => (hideToast(), action.onPress())} />}
      {type === 'info' && <IconButton name="close" size={20} color="muted" label="Dismiss" onPress={hideToast} />}
    </View>
  );
}

/** On Android a modal is a window of its own that covers the app's toasts, so it draws the current one again. */
export function ToastInModal() {
  const shown = useShownToast((state) => state.shown);
  const bottom = useToastOffset();
  if (!shown) return null;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 items-center" style={{ bottom }}>
      <ToastCard {...shown} />
    </View>
  );
}
