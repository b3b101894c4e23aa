import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
])('%s triggers %s', (type, libraryType) => {
  haptics.triggerFeedback(type);

  expect(trigger).toHaveBeenLastCalledWith(libraryType);
});
