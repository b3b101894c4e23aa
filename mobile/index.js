import { API_URL, MAPBOX_ACCESS_TOKEN, SENTRY_DSN } from '@env';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { runBackgroundSync } from './src/features/notifications/backgroundSync';
import { registerHeadlessTask } from './src/services/native/backgroundFetch';
import { createNativeServices } from './src/services/native/createNativeServices';
import { validateApiUrl } from './src/services/native/validateApiUrl';

const services = createNativeServices({
  mapboxAccessToken: MAPBOX_ACCESS_TOKEN,
  sentryDsn: SENTRY_DSN,
});
const config = { apiUrl: validateApiUrl(API_URL, { isRelease: !__DEV__ }) };

function PhoneApp() {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
registerHeadlessTask(() => runBackgroundSync({ services, config }));
