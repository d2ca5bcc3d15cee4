import { useEffect, type ReactNode } from 'react';
import { onSignsOfUse } from '@/services/session/activity.web';
import { noteUse } from '@/services/siteDevices/idle';

export function UseWatcher({ children }: { children: ReactNode }) {
  useEffect(() => onSignsOfUse(noteUse), []);
  return children;
}
