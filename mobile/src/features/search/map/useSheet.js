import { useRef, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SHEET_INDEX } from './snapPoints';

/** Moves the Nearest sheet, and tracks the `index` at which it rests. */
export function useSheet() {
  const sheetRef = useRef(null);
  const animatedIndex = useSharedValue(-1);
  const [index, setIndex] = useState(SHEET_INDEX.half);

  // The library's `onChange` misses a drag that ends at the top, where no animation follows.
  useAnimatedReaction(
    () => animatedIndex.get(),
    value => {
      if (Number.isInteger(value) && value >= 0) {
        scheduleOnRN(setIndex, value);
      }
    },
  );

  function moveSheet(nextIndex) {
    setIndex(nextIndex);
    sheetRef.current.snapToIndex(nextIndex);
  }

  return { sheetRef, animatedIndex, index, moveSheet };
}
