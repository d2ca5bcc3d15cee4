import { useEffect } from 'react';
import { Platform } from 'react-native';
import { tray } from '@/services/push/tray';
import { openLink } from './useOpen';

/** Asks to show notifications, and opens the target of one that is tapped. */
export function useTrayTaps(): void {
  useEffect(() => {
    // A browser only asks after a click, which Settings offers.
    if (Platform.OS !== 'web') void tray.askPermission();
    return tray.onTap(openLink);
  }, []);
}
