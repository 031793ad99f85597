// Reports whether the device is connected to a network, with or without internet access.
import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // NetInfo's internet check polls a Google address. The server may be on a home network without internet
  // access, so the app's own requests decide whether it is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener(isConnected)` now and on each change. Returns the function that unsubscribes. */
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
