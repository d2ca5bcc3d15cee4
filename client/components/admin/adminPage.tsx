import { lazyPages } from '@/components/shell/lazyPages';

export const adminPage = lazyPages('admin', () => import('./pages'));
