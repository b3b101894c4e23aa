import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { resetAppState } from './appState';
import { FakeWebSocket } from './FakeWebSocket';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction(act);

global.WebSocket = FakeWebSocket;

beforeEach(() => {
  FakeWebSocket.instances = [];
  resetAppState();
});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  useBottomSheetScrollableCreator: () => require('react-native').ScrollView,
}));
