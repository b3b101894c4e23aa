import { useEffect, useState } from 'react';

import { AppNavigator } from './src/navigation/AppNavigator';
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

  // Waiting for the saved state gives the first screen its theme and data on the first render.
  if (!isRestored) {
    return null;
  }

  return (
    <AppProviders runtime={runtime}>
      <ErrorBoundary onError={services.crashReports.captureError}>
        <AppNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
