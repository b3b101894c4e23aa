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

jest.mock('@gorhom/bottom-sheet', () => {
  const mock = require('@gorhom/bottom-sheet/mock');
  // The official mock leaves out the handle.
  class BottomSheet extends mock.default {
    render() {
      const { handleComponent: Handle, children } = this.props;
      return (
        <>
          {Handle && <Handle />}
          {children}
        </>
      );
    }
  }
  return { ...mock, __esModule: true, default: BottomSheet };
});
