import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '../../theme';

/** Returns a shared value that goes from 0 to 1 on mount, at once under reduced motion. */
export function useEntryProgress() {
  const { motion } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, motion.quick));
  }, [progress, motion]);
  return progress;
}
