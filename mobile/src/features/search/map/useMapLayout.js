import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getSnapPoints, SHEET_INDEX } from './snapPoints';
import { useTheme } from '../../../theme';
import { useIsServerReachable } from '../../connectivity/reachability';

// The sheet's header and an empty state with its artwork and two buttons.
const MESSAGE_HEIGHT = 372;
const OFFLINE_BANNER_HEIGHT = 56;

/** Measures the map screen. It starts from an estimate, so that the first render is complete. */
export function useMapLayout({ hasMessage }) {
  const { size, spacing } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const [screenSize, setScreenSize] = useState({
    width: frame.width,
    height: frame.height - size.tabBar - insets.bottom,
  });
  const [controlsHeight, setControlsHeight] = useState(
    size.searchBar + size.chip + spacing[2] + spacing[5],
  );
  const [headerHeight, setHeaderHeight] = useState(size.header);
  const [pagerHeight, setPagerHeight] = useState(null);

  const topInset = insets.top + controlsHeight;
  const bannerHeight = useIsServerReachable() ? 0 : OFFLINE_BANNER_HEIGHT;
  const messageHeight = hasMessage
    ? (MESSAGE_HEIGHT + bannerHeight) * Math.max(fontScale, 1)
    : null;
  const snapPoints = useMemo(
    () => getSnapPoints({ screenHeight: screenSize.height, topInset, headerHeight, messageHeight }),
    [headerHeight, messageHeight, screenSize.height, topInset],
  );
  const halfHeight = snapPoints[SHEET_INDEX.half];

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
    pagerHeight: pagerHeight ?? halfHeight,
    isMessageCompact: hasMessage && Math.round(messageHeight) > halfHeight,
    viewport: { ...screenSize, topInset, bottomInset: halfHeight },
    onScreenLayout: createLayoutHandler(setScreenSize),
    onControlsLayout: createLayoutHandler(({ height }) => setControlsHeight(height)),
    onHeaderLayout: createLayoutHandler(({ height }) => setHeaderHeight(height)),
    onPagerLayout: createLayoutHandler(({ height }) => setPagerHeight(height)),
  };
}
