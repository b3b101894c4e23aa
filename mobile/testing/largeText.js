import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** Runs the tests of the enclosing `describe` on a 320×568 window with text at 200%. */
export function setUpLargeText() {
  const window = Dimensions.get('window');
  beforeEach(() =>
    Dimensions.set({ window: { ...window, width: 320, height: 568, fontScale: 2 } }),
  );
  afterEach(() => act(() => Dimensions.set({ window })));
}
