// Prepares the development database, then runs the API, the worker, Metro and the preview.
import { concurrently } from 'concurrently';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { exitWithError, PYTHON_PATH, runPython, SERVER_DIRECTORY } from './python.mjs';

async function requireFreePort(variableName, defaultPort) {
  const port = Number(process.env[variableName] ?? defaultPort);
  const server = createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch {
    exitWithError(
      `Port ${port} is busy. Stop what uses it, or set ${variableName} to a free port.`,
    );
  }
  await once(server.close(), 'close');
  return port;
}

const apiHost = process.env.API_HOST ?? '127.0.0.1';
const apiPort = await requireFreePort('API_PORT', 8000);
const metroPort = await requireFreePort('METRO_PORT', 8081);
const previewPort = await requireFreePort('PREVIEW_PORT', 5173);
const apiUrl = `http://127.0.0.1:${apiPort}`;

runPython(['-m', 'dev.prepare_database']);
console.log(`
Preview      http://127.0.0.1:${previewPort}
API          ${apiUrl}
Back office  http://localhost:${apiPort}/admin
Metro        http://localhost:${metroPort}

Press Ctrl-C to stop everything.
`);

const uvicornOptions = `--factory --reload --log-level warning --host ${apiHost} --port ${apiPort}`;
const { result } = concurrently(
  [
    {
      name: 'api',
      cwd: SERVER_DIRECTORY,
      command: `${PYTHON_PATH} -m uvicorn dev.main:create_dev_app ${uvicornOptions}`,
    },
    { name: 'worker', cwd: SERVER_DIRECTORY, command: `${PYTHON_PATH} -u -m dev.worker` },
    { name: 'metro', cwd: 'mobile', command: `npm start --silent -- --port ${metroPort}` },
    {
      name: 'preview',
      cwd: 'mobile',
      command: `npm run preview --silent -- --port ${previewPort} --logLevel warn`,
      env: { API_URL: apiUrl },
    },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
);
result.catch(() => {
  process.exitCode = 1;
});
