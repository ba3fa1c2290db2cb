import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/device';

// Stops the library from polling a Google URL. It runs once, because `configure` drops all listeners.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe(listener) {
    let wasConnected: boolean | null = null;
    // The library also emits for an unknown state (null) and for a change of network.
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== null && isConnected !== wasConnected) {
        wasConnected = isConnected;
        listener(isConnected);
      }
    });
  },
};
