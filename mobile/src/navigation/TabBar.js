import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, TabList, Text, Touchable } from '../components';
import { useStyles } from '../theme';

const ICON_SIZE = 24;
const INDICATOR_WIDTH = 18;
const INDICATOR_HEIGHT = 3;
const SLIDE_DURATION_MS = 220;
// Three labels of this size still fit a 320-point screen.
const MAX_LABEL_SCALE = 1.6;

function TabIndicator({ tabIndex, tabCount }) {
  const styles = useStyles(createStyles);
  const slideStyle = useAnimatedStyle(() => ({
    width: `${100 / tabCount}%`,
    left: withTiming(`${(100 * tabIndex) / tabCount}%`, { duration: SLIDE_DURATION_MS }),
  }));

  return (
    <Animated.View style={[styles.indicatorTrack, slideStyle]}>
      <View style={styles.indicator} />
    </Animated.View>
  );
}

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TabList style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, icon, selectedIcon } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const tone = isSelected ? 'brand' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={ICON_SIZE} tone={tone} />
              <Text
                variant="caption"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </TabList>
      <TabIndicator tabIndex={state.index} tabCount={state.routes.length} />
    </View>
  );
}

const createStyles = theme => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: theme.color.stroke.default,
    backgroundColor: theme.color.bg.sheet,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: theme.spacing[1] + INDICATOR_HEIGHT,
    minHeight: theme.size.tabBar,
    paddingTop: theme.spacing[2],
  },
  indicatorTrack: {
    position: 'absolute',
    top: theme.spacing[2] + ICON_SIZE + 1,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  indicator: {
    width: INDICATOR_WIDTH,
    height: INDICATOR_HEIGHT,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.brand.fill,
  },
});
