// Rewrites server/openapi.json and the app's API types. With --check, fails if either is stale.
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { exitWithError, runPython, SERVER_DIRECTORY } from './python.mjs';

const OPENAPI_PATH = `${SERVER_DIRECTORY}openapi.json`;

const flags = process.argv.slice(2);
const openApiDocument = runPython(['-m', 'turnout.cli', 'print-openapi'], { stdout: 'pipe' });

if (!flags.includes('--check')) {
  writeFileSync(OPENAPI_PATH, openApiDocument);
} else if (readFileSync(OPENAPI_PATH, 'utf8') !== openApiDocument) {
  exitWithError('server/openapi.json is stale. Run: npm run generate:api');
}

const args = ['run', 'generate:api', '--prefix', 'mobile', '--', ...flags];
process.exitCode = spawnSync('npm', args, { stdio: 'inherit' }).status ?? 1;
