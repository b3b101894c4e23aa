import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/ServicesContext';

/** Maximizes the brightness while the screen is focused and the app is in the foreground. */
export function useFullBrightness() {
  const { brightness } = useServices();
  useFocusEffect(
    useCallback(() => {
      brightness.maximizeBrightness();
      const subscription = AppState.addEventListener('change', appState =>
        appState === 'active' ? brightness.maximizeBrightness() : brightness.restoreBrightness(),
      );
      return () => {
        subscription.remove();
        brightness.restoreBrightness();
      };
    }, [brightness]),
  );
}
