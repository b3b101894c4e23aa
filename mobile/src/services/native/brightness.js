import { Platform } from 'react-native';
import { getBrightnessLevel, setBrightnessLevel } from 'react-native-brightness-newarch';

// MainActivity turns any level below 1 into the system's brightness. The library's own reading is
// unusable there: it divides by 255, which gives 1 or more on phones with a larger scale.
const ANDROID_SYSTEM_LEVEL = 0.5;

const getRestoreLevel = Platform.select({
  android: async () => ANDROID_SYSTEM_LEVEL,
  ios: getBrightnessLevel,
});

/** @returns {import('../ServicesContext').BrightnessService} */
export function createBrightnessService() {
  let isMaximumRequested = false;
  let savedLevel = null;

  return {
    async maximizeBrightness() {
      isMaximumRequested = true;
      const level = await getRestoreLevel();
      // The screen may have closed while the level was being read.
      if (isMaximumRequested) {
        savedLevel ??= level;
        setBrightnessLevel(1);
      }
    },
    async restoreBrightness() {
      isMaximumRequested = false;
      if (savedLevel !== null) {
        setBrightnessLevel(savedLevel);
        savedLevel = null;
      }
    },
  };
}
