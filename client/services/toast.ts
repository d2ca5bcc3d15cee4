import { Toast } from 'toastify-react-native';
import { create } from 'zustand';
import { messageOf } from '@/services/http/errors';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ShownToast {
  type: 'success' | 'info' | 'error';
  text: string;
  action?: ToastAction;
}

export const useShownToast = create<{ shown?: ShownToast }>(() => ({}));

const show = (shown: ShownToast, visibilityTime: number) =>
  Toast.show({
    type: shown.type,
    props: shown,
    visibilityTime,
    onShow: () => useShownToast.setState({ shown }),
    onHide: () => useShownToast.setState({ shown: undefined }),
  });

export const hideToast = () => Toast.hide();

export const toast = {
  /** With an action, such as Undo, it stays longer. */
  done: (text: string, action?: ToastAction) => show({ type: 'success', text, action }, action ? 7000 : 3000),
  /** News that the person did not ask for, so it stays long enough to be noticed. */
  notice: (text: string, action?: ToastAction) => show({ type: 'info', text, action }, 15_000),
  problem: (problem: unknown) =>
    show({ type: 'error', text: typeof problem === 'string' ? problem : messageOf(problem) }, 6000),
};
