import type { Href } from 'expo-router';
import { create } from 'zustand';

/** The link that someone followed while signed out, to be opened once they have signed in. */
export const useIntendedPath = create<{ path: Href | null }>(() => ({ path: null }));
