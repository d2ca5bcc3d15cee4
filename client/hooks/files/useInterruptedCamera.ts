import { useEffect } from 'react';
import { openLink } from '@/hooks/useOpen';
import { takeInterruptedPath } from '@/services/files/interruptedCamera';
import { toast } from '@/services/toast';

/** Says so if Android closed the screens while the camera was open, and leads back to where the photo was wanted. */
export function useInterruptedCamera(): void {
  useEffect(() => {
    const path = takeInterruptedPath();
    if (!path) return;
    toast.notice('Android closed Muster before your photo was added. Press the camera button again.', {
      label: 'Go back',
      onPress: () => openLink(path),
    });
  }, []);
}
