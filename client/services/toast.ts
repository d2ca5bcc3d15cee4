import { Toast } from 'toastify-react-native';
import { messageOf } from '@/services/api/failure';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export const toast = {
  /** With an action, such as Undo, it stays longer. */
  done: (text: string, action?: ToastAction) =>
    Toast.show({ type: 'success', text1: text, props: { action }, visibilityTime: action ? 7000 : 3000 }),
  problem: (problem: unknown) =>
    Toast.show({
      type: 'error',
      text1: typeof problem === 'string' ? problem : messageOf(problem),
      visibilityTime: 6000,
    }),
};
