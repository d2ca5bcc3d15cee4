import { useEffect } from 'react';
import { refreshThisDevice } from '@/services/siteDevices/thisDevice';
import { useSiteDevice } from '@/stores/siteDevice';

/** As it was last known, so that it shows without a network too. Null once it has been removed. */
export function useThisDevice() {
  const device = useSiteDevice((state) => state.device);
  const token = device?.deviceToken;
  useEffect(() => void (token && refreshThisDevice().catch(() => {})), [token]);
  return device;
}
