import { create } from 'zustand';

/** The link that someone followed while signed out, to be opened once they have signed in. */
export const useIntendedPath = create<{ path: string | null }>(() => ({ path: null }));
