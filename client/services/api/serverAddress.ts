import { storedValue } from '@/services/storage/storedValue';

const stored = storedValue<string>('device:server');
const builtIn = process.env.EXPO_PUBLIC_MUSTER_URL;

export const canChooseServer = !builtIn;
export const serverAddress = (): string | undefined => builtIn || stored.read();
export const chooseServer = stored.write;
