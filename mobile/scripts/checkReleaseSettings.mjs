// Gradle and Xcode run this before a release build, so that a wrong address fails the build
// instead of the app's first launch.
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const envPath = fileURLToPath(new URL('../.env', import.meta.url));
if (existsSync(envPath)) {
  process.loadEnvFile(envPath);
}

const { API_URL = '', MAPBOX_ACCESS_TOKEN = '' } = process.env;
if (!API_URL.startsWith('https://')) {
  console.error(`error: API_URL=${API_URL} must start with https:// in a release build`);
  process.exitCode = 1;
}
if (!MAPBOX_ACCESS_TOKEN.startsWith('pk.')) {
  console.error('error: MAPBOX_ACCESS_TOKEN must be a public token (pk.…) in a release build');
  process.exitCode = 1;
}
