import type { ReactNode } from 'react';
import { View } from '@/components/ui';
import { noteUse } from '@/services/siteDevices/idle';

/** Touches bubble up to here from every screen and sheet. */
export function UseWatcher({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" onTouchStart={noteUse}>
      {children}
    </View>
  );
}
