import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../App';
import { createTestEnvironment } from './createTestEnvironment';
import { createMemoryStorage } from '../dev/fakes/deviceState';

/**
 * Renders the whole app, with the options of `createTestEnvironment`. It is not exported from
 * `index.js`, because it loads every feature.
 */
export async function renderApp(options) {
  const serviceOptions = { backingStorage: createMemoryStorage(), ...options?.serviceOptions };
  const environment = await createTestEnvironment({ ...options, serviceOptions });
  const { services, config, persistor } = environment;

  render(<App services={services} config={config} />);
  await act(async () => {});

  /** Resolves once the saved query cache contains `text`. */
  function waitForSavedText(text) {
    return waitFor(async () =>
      expect(await services.storage.getItem('queryCache')).toContain(text),
    );
  }

  /** Unmounts the app and returns the options that start it again from its saved state. */
  async function closeApp() {
    await persistor.flush();
    screen.unmount();
    return {
      user: null,
      serviceOptions,
      routes: { 'GET /me': environment.user, ...options?.routes },
    };
  }

  return { ...environment, waitForSavedText, closeApp };
}
