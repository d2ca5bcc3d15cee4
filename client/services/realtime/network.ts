import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Whether the server is reachable is the socket's to say. Left on, the probe would call a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

/** Reports the network going down or coming up. Returning to the app counts as coming up. */
export function onNetworkChange(listener: (isUp: boolean) => void): () => void {
  let wasUp: boolean | undefined;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    const isUp = isConnected !== false;
    if (wasUp !== undefined && isUp !== wasUp) listener(isUp);
    wasUp = isUp;
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener(true));
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
