// Painting the map's streets is slow, and no assertion depends on them.
const IS_SAVING_SCREENSHOTS = Boolean(process.env.SCREENSHOT_DIRECTORY);

/** Opens the app in `page`, signed in as `account` unless that is `null`. */
export async function openApp(page, account = null, serviceOptions = {}) {
  await page.addInitScript(
    ({ token, options }) => {
      window.turnoutServiceOptions = options;
      // Only the first launch signs in, so that a restart sees what the app left in the keychain.
      if (token && localStorage.getItem('device:keychain') === null) {
        localStorage.setItem('device:keychain', JSON.stringify(token));
      }
      if (localStorage.getItem('device:airplaneMode') === 'true') {
        window.turnoutServiceOptions = { ...options, isOnline: false };
      }
    },
    { token: account?.token, options: { hasStreets: IS_SAVING_SCREENSHOTS, ...serviceOptions } },
  );
  await page.goto('/');
}

/** Calls one of the fake device's controls, such as `scanCode`, and returns its result. */
export async function callControl(page, name, ...args) {
  await page.waitForFunction(() => window.turnoutServices);
  return page.evaluate(call => window.turnoutServices.controls[call.name](...call.args), {
    name,
    args,
  });
}

const networks = new WeakMap();

/** Routes the page's live socket through the test, so that `setServerReachable` can cut it. */
export async function attachNetwork(page) {
  const network = { isReachable: true, sockets: [] };
  networks.set(page, network);
  await page.routeWebSocket('**/api/live', socket => {
    if (network.isReachable) {
      network.sockets.push(socket, socket.connectToServer());
    } else {
      socket.close();
    }
  });
}

const abortRequest = route => route.abort('internetdisconnected');

/** Cuts or restores the connection to the API while the device still reports a network. */
export async function setServerReachable(page, isReachable) {
  const network = networks.get(page);
  network.isReachable = isReachable;
  if (isReachable) {
    await page.unroute('**/api/**', abortRequest);
  } else {
    await page.route('**/api/**', abortRequest);
    await Promise.all(network.sockets.splice(0).map(socket => socket.close()));
  }
}

/** Airplane mode stays on across `page.reload()`, which is the app's cold start. */
export async function setAirplaneMode(page, isEnabled) {
  await setServerReachable(page, !isEnabled);
  await page.evaluate(value => localStorage.setItem('device:airplaneMode', value), isEnabled);
  await callControl(page, 'setOnline', !isEnabled);
}
