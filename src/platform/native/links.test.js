import { addEventListener } from 'expo-linking';

import { links } from './links';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn() }));

test('passes the URL of a link event to the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, emitEvent] = addEventListener.mock.lastCall;

  emitEvent({ url: 'app.parafa.mobile://settings' });

  expect(listener).toHaveBeenCalledWith('app.parafa.mobile://settings');
});
