import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { duringSystemScreen } from '@/services/systemScreen';

export const hasScreenLock = async () => (await getEnrolledLevelAsync()) > SecurityLevel.NONE;

/** The system falls back to the phone's passcode. */
export const proveOwner = async () =>
  (await duringSystemScreen(() => authenticateAsync({ promptMessage: 'Unlock Muster' }))).success;
