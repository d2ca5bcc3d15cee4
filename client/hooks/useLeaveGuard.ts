import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askToConfirm } from '@/stores/prompts';
import { useSession } from '@/stores/session';

/** Asks before a screen with unsaved changes is closed. */
export function useLeaveGuard(hasChanges: boolean): void {
  const navigation = useNavigation();
  const isSignedIn = useSession((state) => state.user !== null);
  usePreventRemove(hasChanges && isSignedIn, async ({ data }) => {
    if (await askToConfirm({ title: 'Discard your changes?', action: 'Discard', destructive: true }))
      navigation.dispatch(data.action);
  });
}
