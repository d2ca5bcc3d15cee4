import { lazyPages } from '@/components/shell/lazyPages';

export const settingsPage = lazyPages('settings', () => import('./pages'));
