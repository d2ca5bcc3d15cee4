import { lazyPages } from '@/components/shell/lazyPages';

export const trackingPage = lazyPages('tracking', () => import('./pages'));
