import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TabList } from './TabList';
import { useStyles, useTheme } from '../../theme';
import { Text } from '../basic/Text';
import { Touchable } from '../basic/Touchable';

/**
 * Full-width underline tabs, which scroll when they overflow.
 *
 * @param {{options: {value: string, label: string, count?: number}[]}} props
 */
export function Tabs({ options, value, onChange, style }) {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const scrollRef = useRef(null);
  const [layouts, setLayouts] = useState({});
  const selectedLayout = layouts[value];

  useEffect(() => {
    if (selectedLayout) {
      scrollRef.current.scrollTo({ x: Math.max(0, selectedLayout.x - 2 * spacing[12]) });
    }
  }, [selectedLayout, spacing]);

  return (
    <View style={[styles.container, style]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <TabList style={styles.tabs}>
          {options.map(option => (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={option.value === value}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setLayouts(current => ({ ...current, [option.value]: layout }))
              }
              hitSlop={{ left: spacing[2], right: spacing[2] }}
              style={styles.tab}
            >
              <Text variant="bodyStrong" tone={option.value === value ? 'default' : 'muted'}>
                {option.label}
              </Text>
              {option.count > 0 && (
                <Text variant="bodySmall" tone="muted">
                  {option.count}
                </Text>
              )}
            </Touchable>
          ))}
        </TabList>
        {selectedLayout && <TabIndicator x={selectedLayout.x} width={selectedLayout.width} />}
      </ScrollView>
    </View>
  );
}

function TabIndicator({ x, width }) {
  const { motion } = useTheme();
  const styles = useStyles(createStyles);
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(x, motion.quick),
    width: withTiming(width, motion.quick),
  }));
  return <Animated.View style={[styles.indicator, animatedStyle]} />;
}

const createStyles = theme => ({
  container: { borderBottomWidth: 1, borderBottomColor: theme.color.stroke.default },
  tabs: {
    flexDirection: 'row',
    gap: theme.spacing[5],
    paddingHorizontal: theme.size.screenPadding,
  },
  tab: {
    minHeight: theme.size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[1.5],
    paddingVertical: theme.spacing[1.5],
  },
  indicator: {
    position: 'absolute',
    bottom: 0,
    height: 3,
    backgroundColor: theme.color.brand.fill,
  },
});
