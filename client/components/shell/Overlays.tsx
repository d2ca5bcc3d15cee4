import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toastify from 'toastify-react-native';
import { Button, Icon, IconButton, Sheet, Text, View } from '@/components/ui';
import { TopLayer } from '@/components/ui/TopLayer';
import type { ToastAction } from '@/services/toast';
import { usePrompts } from '@/stores/prompts';

interface ToastContent {
  type?: string;
  text1?: string;
  props?: { action?: ToastAction };
  hide?(): void;
}

const ICONS = {
  success: { name: 'check-circle-outline', color: 'success' },
  info: { name: 'notifications-none', color: 'link' },
  error: { name: 'error-outline', color: 'danger' },
} as const;

function drawToast({ type, text1, props, hide }: ToastContent) {
  const action = props?.action;
  return (
    <View
      role="alert"
      className="mx-4 web:pointer-events-auto min-h-12 max-w-[480px] flex-row items-center gap-2 rounded-xl border border-track bg-base pl-3 pr-1"
    >
      <Icon size={20} {...ICONS[type as keyof typeof ICONS]} />
      <Text className="shrink py-2 pr-3">{text1}</Text>
      {action && <Button variant="ghost" label={action.label} onPress={() => (hide?.(), action.onPress())} />}
      {type === 'info' && <IconButton name="close" size={20} color="muted" label="Dismiss" onPress={() => hide?.()} />}
    </View>
  );
}

const TOASTS = { success: drawToast, info: drawToast, error: drawToast };

/** Toasts and confirmation dialogs, above every screen. */
export function Overlays() {
  const question = usePrompts((state) => state.open);
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <TopLayer>
        <Toastify useModal={false} config={TOASTS} position="bottom" bottomOffset={bottom + 76} />
      </TopLayer>
      {question && (
        <Sheet interrupts title={question.title} onClose={() => question.answer(false)}>
          {!!question.message && <Text tone="muted">{question.message}</Text>}
          <View className="flex-row gap-3">
            <Button variant="secondary" label="Cancel" className="flex-1" onPress={() => question.answer(false)} />
            <Button
              variant={question.destructive ? 'danger' : 'primary'}
              label={question.action}
              className="flex-1"
              onPress={() => question.answer(true)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
