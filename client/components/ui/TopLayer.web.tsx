import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { PaletteScope } from '@/theme';

export function TopLayer({ children }: { children: ReactNode }) {
  return createPortal(
    <PaletteScope className="pointer-events-none fixed inset-0 z-[10000]">{children}</PaletteScope>,
    document.body,
  );
}
