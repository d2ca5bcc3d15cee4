import type { ReactNode } from 'react';
import { View } from '@/components/ui';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { useIsSiteDevice, useSiteDevice } from '@/stores/siteDevice';
import { siteDevicePage } from './lazyPage';
import { UseWatcher } from './UseWatcher';

const LockedPage = siteDevicePage('LockedPage');

/** On a site device, notes each use, and covers the screens while they are locked. They keep what was typed. */
export function SiteDeviceGuard({ children }: { children: ReactNode }) {
  const isLocked = useSiteDevice((state) => state.isLocked);
  if (!useIsSiteDevice()) return children;
  return (
    <>
      <View style={{ flex: 1, display: isLocked ? 'none' : 'flex' }}>
        <UseWatcher>{children}</UseWatcher>
      </View>
      {isLocked && (
        <ModalLayer interrupts title="Locked" onClose={() => {}}>
          <View className="flex-1 bg-page">
            <LockedPage />
          </View>
        </ModalLayer>
      )}
    </>
  );
}
