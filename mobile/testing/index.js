export { setAppState } from './appState';
export { buildErrorResponse } from './createFakeApi';
export { createTestEnvironment } from './createTestEnvironment';
export { FakeWebSocket } from './FakeWebSocket';
export * from './fixtures';
export { setUpLargeText } from './largeText';
export { renderAppHook, renderScreen } from './renderScreen';
