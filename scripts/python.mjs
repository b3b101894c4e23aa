import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../server/', import.meta.url));

/** Relative to `SERVER_DIRECTORY`. */
export const PYTHON_PATH = '.venv/bin/python';

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/** Runs the server's interpreter with `args`, and exits this process if it fails. */
export function runPython(args, { stdout = 'inherit' } = {}) {
  if (!existsSync(SERVER_DIRECTORY + PYTHON_PATH)) {
    exitWithError(
      'server/.venv is missing. Run: python3 -m venv server/.venv && ' +
        'server/.venv/bin/pip install -r server/requirements-dev.lock',
    );
  }
  const result = spawnSync(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['inherit', stdout, 'inherit'],
  });
  if (result.status !== 0) {
    process.exit(result.status ?? 1);
  }
  return result.stdout;
}
