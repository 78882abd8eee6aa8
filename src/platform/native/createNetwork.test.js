import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetwork } from './createNetwork';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function collectOnlineStates(netInfoStates) {
  const onlineStates = [];
  createNetwork().subscribe(isOnline => onlineStates.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  netInfoStates.forEach(emitState);
  return onlineStates;
}

test('turns the reachability probe off', () => {
  createNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('is online on a network without internet access', () => {
  expect(collectOnlineStates([{ isConnected: true, isInternetReachable: false }])).toEqual([true]);
});

test('is online while the state is unknown', () => {
  expect(collectOnlineStates([{ isConnected: null }])).toEqual([true]);
});

test('reports only changes', () => {
  const states = [false, false, true].map(isConnected => ({ isConnected }));

  expect(collectOnlineStates(states)).toEqual([false, true]);
});

test('reads the state again on return to the foreground', () => {
  createNetwork();
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;

  emitStatus('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
