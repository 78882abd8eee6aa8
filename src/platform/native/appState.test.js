import { AppState } from 'react-native';

import { appState } from './appState';

test('calls the listener only when the app becomes active', () => {
  const listener = jest.fn();
  appState.subscribeToForeground(listener);
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(emitStatus);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('removes the subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appState.subscribeToForeground(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
