// How the network service reads NetInfo.
import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../services/network';

test("NetInfo's internet check is disabled", () => {
  createNetwork();
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  ['a home network without internet access', { isConnected: true, isInternetReachable: false }, true],
  ['an unknown network state', { isConnected: null }, true],
  ['airplane mode', { isConnected: false }, false],
])('%s (%j) is reported as isConnected %s', (_description, state, expectedIsConnected) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsConnected);
});
