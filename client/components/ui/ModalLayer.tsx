import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { PaletteScope } from '@/theme';
import { ToastInModal } from './ToastCard';
import { TopLayer } from './TopLayer';

interface Props {
  title: string;
  /** Called for Android's Back, and for Escape in a browser. */
  onClose(): void;
  /** May open while an unrelated modal is open, as a question does. */
  interrupts?: boolean;
  children: ReactNode;
}

/** iOS presents one of two unrelated modals only, so there the one that interrupts is drawn over the whole window. */
export function ModalLayer({ title, onClose, interrupts, children }: Props) {
  const content = (
    <PaletteScope>
      {children}
      {Platform.OS === 'android' && <ToastInModal />}
    </PaletteScope>
  );
  if (interrupts && Platform.OS === 'ios') return <TopLayer modal>{content}</TopLayer>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      {content}
    </Modal>
  );
}
