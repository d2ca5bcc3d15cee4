import { lazyPages } from '@/components/shell/lazyPages';

export const publishingPage = lazyPages('publishing', () => import('./pages'));
