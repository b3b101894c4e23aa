import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export const VITE_OPTIONS = {
  configFile: path.resolve(__dirname, '../../dev/vite.config.mjs'),
  logLevel: 'error',
};

/** Starts the real API on a free port and a temporary database. */
export async function startApiServer() {
  const child = spawn(PYTHON_PATH, ['-m', 'dev.e2e_server'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const lines = createInterface(child.stdout);
  const [firstLine] = await Promise.race([once(lines, 'line'), exit]);
  if (child.exitCode !== null) {
    throw new Error(`dev.e2e_server exited with code=${child.exitCode}`);
  }
  const { url, databaseUrl } = JSON.parse(firstLine);
  // Log records are JSON. The other lines are mail, which tests read with `getMail`.
  lines.on('line', line => line.startsWith('{') && console.error(line));

  return {
    url,
    /** Runs `python -m turnout.cli` on this server's database and returns its output. */
    runCommand(args, { input } = {}) {
      const result = spawnSync(PYTHON_PATH, ['-m', 'turnout.cli', ...args], {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: databaseUrl, BCRYPT_ROUNDS: '4' },
        encoding: 'utf8',
        // Without a controlling terminal, a password prompt reads `input`.
        detached: true,
        input,
      });
      if (result.status !== 0) {
        throw new Error(
          `turnout.cli ${args[0]} exited with code=${result.status}: ${result.stderr}`,
        );
      }
      return result.stdout;
    },
    async close() {
      child.kill('SIGINT');
      await exit;
    },
  };
}

/** Serves the built preview on a free port, with `/api` forwarded to `apiUrl`. */
export async function startPreviewServer(apiUrl) {
  const { preview } = await import('vite');
  process.env.API_URL = apiUrl;
  const server = await preview({
    ...VITE_OPTIONS,
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}
