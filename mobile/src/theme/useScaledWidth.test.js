import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useHasRowArtwork } from './useScaledWidth';

test.each([
  [320, 1, true],
  [390, 1.5, true],
  [390, 2, false],
])('at width=%i and fontScale=%p rows have artwork: %p', (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });

  expect(renderHook(useHasRowArtwork).result.current).toBe(expected);
});
