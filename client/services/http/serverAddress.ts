import { storedValue } from '@/services/storage/storedValue';

const stored = storedValue<string>('device:server');
const builtIn = process.env.EXPO_PUBLIC_MUSTER_URL;

if (builtIn && !__DEV__ && !builtIn.startsWith('https:')) throw new Error('EXPO_PUBLIC_MUSTER_URL must use https.');

export const canChooseServer = !builtIn;
export const serverAddress = (): string | undefined => builtIn || stored.read();
export const chooseServer = stored.write;
