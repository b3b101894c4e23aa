import BottomSheet from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton, SectionHeader, Touchable } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { SHEET_INDEX } from '../map/snapPoints';
import { useBackHandler } from '../useBackHandler';

// The header is the sheet's handle, because a downward drag on its open content is a pull to
// refresh. The library passes no props to a handle, and mounts a new function anew.
const HeaderContext = createContext(null);
const SheetHandle = () => useContext(HeaderContext);

function SheetBackground({ style }) {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

/** While `isHidden`, the sheet slides off the screen and keeps its height and scroll position. */
export function NearestSheet({
  title,
  summary,
  snapPoints,
  sheet,
  isHidden,
  onHeaderLayout,
  onLocate,
  children,
}) {
  const timing = useTheme().motion.quick;
  const styles = useStyles(createStyles);
  const topPosition = useSharedValue(0);
  const { sheetRef, animatedIndex, index, moveSheet } = sheet;
  const isExpanded = index === SHEET_INDEX.expanded;
  const height = snapPoints[index];
  const toggleSheet = () => moveSheet(isExpanded ? SHEET_INDEX.half : index + 1);
  useBackHandler(isExpanded && !isHidden, toggleSheet);
  // The search field's keyboard would hide a lowered sheet, or stay open over the next screen.
  useFocusEffect(
    useCallback(() => (isExpanded ? () => Keyboard.dismiss() : undefined), [isExpanded]),
  );

  const layerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isHidden ? height : 0, timing) }],
  }));
  // The button rides on the sheet's top edge, and fades as the sheet covers the map.
  const locateStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.get() < 0 ? 0 : Math.min(1, SHEET_INDEX.expanded - animatedIndex.get()),
    transform: [{ translateY: topPosition.get() }],
  }));

  const header = (
    <Touchable
      aria-expanded={isExpanded}
      onLayout={onHeaderLayout}
      onPress={toggleSheet}
      style={styles.header}
    >
      <View style={styles.grabber} />
      <SectionHeader variant="headingMedium" title={title} detail={summary} />
    </Touchable>
  );

  return (
    <Animated.View
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, layerStyle]}
    >
      {!isHidden && !isExpanded && (
        <Animated.View style={[styles.locate, locateStyle]}>
          <IconButton
            variant="floating"
            icon="crosshairs-gps"
            label="Go to my location"
            onPress={onLocate}
          />
        </Animated.View>
      )}
      <HeaderContext value={header}>
        <BottomSheet
          ref={sheetRef}
          index={SHEET_INDEX.half}
          animateOnMount={false}
          snapPoints={snapPoints}
          // The library closes the sheet when the window shrinks past it, as in split screen.
          onClose={() => moveSheet(index)}
          animationConfigs={timing}
          animatedIndex={animatedIndex}
          animatedPosition={topPosition}
          enableDynamicSizing={false}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          // By default the sheet is one accessibility element, which hides its rows.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <ConnectionBanner style={styles.banner} />
          <View style={[styles.content, { maxHeight: snapPoints[SHEET_INDEX.expanded] }]}>
            {children}
          </View>
        </BottomSheet>
      </HeaderContext>
    </Animated.View>
  );
}

const createStyles = ({ color, radius, shadow, size, spacing }) => ({
  locate: { position: 'absolute', top: -size.touchTarget - spacing[3], right: size.screenPadding },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: color.stroke.default,
    backgroundColor: color.bg.sheet,
    boxShadow: shadow.floating,
  },
  header: {
    gap: spacing[2.5],
    paddingTop: spacing[2],
    paddingBottom: spacing[2],
    paddingHorizontal: size.screenPadding,
  },
  grabber: {
    alignSelf: 'center',
    width: spacing[10],
    height: spacing[1],
    borderRadius: radius.pill,
    backgroundColor: color.stroke.strong,
  },
  content: { flex: 1 },
  banner: { marginHorizontal: size.screenPadding, marginVertical: spacing[1] },
});
