import type { User } from '@muster/contract';
import { create } from 'zustand';
import { isSharedComputer } from '@/services/storage/deviceStore';
import { storedValue } from '@/services/storage/storedValue';

export const storedUser = storedValue<User>('session:user');

interface SessionState {
  /** Known from the device at once, so that a returning person sees their cached lists before any request. */
  user: User | null;
  /** Why the last sign-in ended, for the sign-in screen. */
  endedBecause: string | null;
  /** A shared computer shows nothing until the server has said whether its sign-in still stands. */
  isResuming: boolean;
}

export const useSession = create<SessionState>(() => ({
  user: isSharedComputer() ? null : (storedUser.read() ?? null),
  endedBecause: null,
  isResuming: false,
}));
