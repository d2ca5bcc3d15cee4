import { lazyPages } from '@/components/shell/lazyPages';

export const formsPage = lazyPages('forms', () => import('./pages'));
