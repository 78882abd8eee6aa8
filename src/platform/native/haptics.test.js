import { notificationAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

test.each([
  ['signalSuccess', 'success'],
  ['signalWarning', 'warning'],
])('%s plays the %s feedback', (methodName, feedbackType) => {
  haptics[methodName]();

  expect(notificationAsync).toHaveBeenLastCalledWith(feedbackType);
});
