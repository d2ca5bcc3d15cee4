import * as pages from './pages';

export const adminPage = (name: keyof typeof pages) => pages[name];
