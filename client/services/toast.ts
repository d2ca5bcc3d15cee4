import { Toast } from 'toastify-react-native';
import { messageOf } from '@/services/http/errors';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export const toast = {
  /** With an action, such as Undo, it stays longer. */
  done: (text: string, action?: ToastAction) =>
    Toast.show({ type: 'success', text1: text, props: { action }, visibilityTime: action ? 7000 : 3000 }),
  /** News that the person did not ask for, so it stays long enough to be noticed. */
  notice: (text: string, action?: ToastAction) =>
    Toast.show({ type: 'info', text1: text, props: { action }, visibilityTime: 15_000 }),
  problem: (problem: unknown) =>
    Toast.show({
      type: 'error',
      text1: typeof problem === 'string' ? problem : messageOf(problem),
      visibilityTime: 6000,
    }),
};
