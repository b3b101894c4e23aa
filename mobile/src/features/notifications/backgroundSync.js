import { syncAccount } from './syncAccount';
import { getRuntime } from '../../runtime/getRuntime';

/** Android's headless task, which runs while the app is closed. Takes the props of `App`. */
export async function runBackgroundSync({ services, config }) {
  const runtime = getRuntime(services, config);
  await runtime.restoration;
  await syncAccount(runtime);
}
