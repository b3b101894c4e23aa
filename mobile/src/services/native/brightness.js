import { getBrightnessLevel, setBrightnessLevel } from 'react-native-brightness-newarch';

/** @returns {import('../ServicesContext').BrightnessService} */
export function createBrightnessService() {
  let isMaximumRequested = false;
  let savedLevel = null;

  return {
    async maximizeBrightness() {
      isMaximumRequested = true;
      const level = await getBrightnessLevel();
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
