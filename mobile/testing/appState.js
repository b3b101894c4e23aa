import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createEmitter } from '../src/services/createEmitter';

const changes = createEmitter();

/** Puts React Native's `AppState` mock in the foreground, and makes it call its listeners. */
export function resetAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => ({
    remove: changes.subscribe(listener),
  }));
}

/** @param {'active' | 'inactive' | 'background'} state */
export function setAppState(state) {
  AppState.currentState = state;
  return act(async () => changes.emit(state));
}
