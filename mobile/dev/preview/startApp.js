import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { AppRegistry } from 'react-native';

import { ignoreClicksAfterDrag } from './ignoreClicksAfterDrag';
import { listQrCodes } from './listQrCodes';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { getRuntime } from '../../src/runtime/getRuntime';
import { createBrowserServices } from '../fakes/createBrowserServices';

const FONT_URLS = {
  '/MaterialDesignIcons.ttf': iconFontUrl,
  ...import.meta.glob('../../src/assets/fonts/*.ttf', { eager: true, import: 'default' }),
};

const FALLBACK_FONT_SOURCE = "local('Noto Sans Regular'), local('DejaVu Sans'), local('Arial')";

/** Registers each font under its file name, as the native projects do. */
function loadFonts() {
  return Promise.all(
    Object.entries(FONT_URLS).map(async ([path, url]) => {
      const [, family] = path.match(/([^/]+)\.ttf$/);
      // A phone draws the characters that a font lacks in sans-serif; a browser would use serif.
      document.fonts.add(new FontFace(family, FALLBACK_FONT_SOURCE));
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
}

/** Fails API requests while the fake device is offline. The page itself can still be reloaded. */
function blockRequestsWhileOffline(controls) {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body) {
      if (controls.isOnline()) {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new Event('error')));
      }
    }
  };
}

export async function startApp() {
  // The phone frame keeps airplane mode across a restart of the app.
  window.turnoutServiceOptions = {
    ...window.turnoutServiceOptions,
    ...window.parent.turnoutServiceOptions,
  };
  const services = createBrowserServices();
  blockRequestsWhileOffline(services.controls);
  ignoreClicksAfterDrag();
  await loadFonts();

  const config = { apiUrl: `${window.location.origin}/api` };
  window.listQrCodes = () => listQrCodes(getRuntime(services, config).queryClient);

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { services, config },
  });
  window.parent.dispatchEvent(new Event('turnout:started'));
}
