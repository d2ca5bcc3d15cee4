import Toastify from 'toastify-react-native';
import { Button, Sheet, Text, View } from '@/components/ui';
import { ToastCard, useToastOffset } from '@/components/ui/ToastCard';
import { TopLayer } from '@/components/ui/TopLayer';
import type { ShownToast } from '@/services/toast';
import { usePrompts } from '@/stores/prompts';

const drawToast = ({ props }: { props?: ShownToast }) => props && <ToastCard {...props} />;
const TOASTS = { success: drawToast, info: drawToast, error: drawToast };

/** Toasts and confirmation dialogs, above every screen. */
export function Overlays() {
  const question = usePrompts((state) => state.open);
  const offset = useToastOffset();
  return (
    <>
      <TopLayer>
        <Toastify useModal={false} config={TOASTS} position="bottom" bottomOffset={offset} />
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
