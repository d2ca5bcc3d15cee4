import { create } from 'zustand';

/** The router's path, for screens that follow only part of it: `usePathname` draws them again on every navigation. */
export const usePath = create(() => ({ path: '' }));
