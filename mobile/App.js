import { useEffect, useState } from 'react';

import { runBackgroundSync } from './src/features/notifications/backgroundSync';
import { AppNavigator } from './src/navigation/AppNavigator';
import { EventLinkProvider } from './src/navigation/eventLinks';
import { AppProviders } from './src/runtime/AppProviders';
import { ErrorBoundary } from './src/runtime/ErrorBoundary';
import { getRuntime } from './src/runtime/getRuntime';

/**
 * @param {object} props
 * @param {import('./src/services/ServicesContext').Services} props.services
 * @param {{ apiUrl: string }} props.config
 */
export function App({ services, config }) {
  const runtime = getRuntime(services, config);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    runtime.restoration.then(() => setIsRestored(true));
  }, [runtime]);

  // Never unregistered: Android unmounts the app when it closes, and the task must continue then.
  useEffect(() => {
    services.backgroundFetch.registerTask(() => runBackgroundSync({ services, config }));
  }, [config, services]);

  // Waiting for the saved state gives the first screen its theme and data on the first render.
  if (!isRestored) {
    return null;
  }

  return (
    <AppProviders runtime={runtime}>
      <EventLinkProvider>
        <ErrorBoundary onError={services.crashReports.captureError}>
          <AppNavigator />
        </ErrorBoundary>
      </EventLinkProvider>
    </AppProviders>
  );
}
