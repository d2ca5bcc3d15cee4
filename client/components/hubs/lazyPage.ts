import { lazyPages } from '@/components/shell/lazyPages';

export const hubsPage = lazyPages('hubs', () => import('./pages'));
