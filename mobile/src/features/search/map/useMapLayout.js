import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../theme';
import { getSnapPoints, SHEET_INDEX } from '../components/NearestSheet';

/** Measures the map screen. It starts from an estimate, so that the first render is complete. */
export function useMapLayout({ hasMessage }) {
  const { size, spacing } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [screenSize, setScreenSize] = useState({
    width: frame.width,
    height: frame.height - size.tabBar - insets.bottom,
  });
  const [controlsHeight, setControlsHeight] = useState(
    size.searchBar + size.chip + spacing[2] + spacing[5],
  );
  const topInset = insets.top + controlsHeight;
  const snapPoints = useMemo(
    () => getSnapPoints({ screenHeight: screenSize.height, topInset, hasMessage }),
    [hasMessage, screenSize.height, topInset],
  );

  // A screen that is not displayed reports a height of 0.
  const createLayoutHandler = onMeasured => event => {
    const { width, height } = event.nativeEvent.layout;
    if (height > 0) {
      onMeasured({ width, height });
    }
  };

  return {
    screenSize,
    snapPoints,
    viewport: { ...screenSize, topInset, bottomInset: snapPoints[SHEET_INDEX.half] },
    onScreenLayout: createLayoutHandler(setScreenSize),
    onControlsLayout: createLayoutHandler(({ height }) => setControlsHeight(height)),
  };
}
