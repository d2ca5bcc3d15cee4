import { lazyPages } from '@/components/shell/lazyPages';

export const siteDevicePage = lazyPages('siteDevices', () => import('./pages'));
