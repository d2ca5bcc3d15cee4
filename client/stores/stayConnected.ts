import { create } from 'zustand';
import { storedValue } from '@/services/storage/storedValue';

const stored = storedValue<boolean>('device:stayConnected');

/** Whether an Android phone holds the connection with the app closed. Undefined until someone has been asked. */
export const useStayConnected = create(() => ({ isOn: stored.read() }));

export function chooseStayConnected(isOn: boolean): void {
  stored.write(isOn);
  useStayConnected.setState({ isOn });
}
