import { parseSync } from '@babel/core';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const DEFERRED_MODULES = [
  ['organizer features', /features\/(dashboard|eventEditor|eventManagement|results)\/(?!\w+Slice)/],
  ['organizer routes and queries', /organizer/i],
  ['check-in screens', /features\/checkins\/(screens|components)\//],
  ['store management screens', /(StoreSetup|MyStore|RoundManagement)Screen/],
  ['the time zone lookup', /tz-lookup/],
  ['the camera libraries', /vision-camera/],
  ['the city list', /cities\.json/],
];

function getStaticImports(filename) {
  const { program } = parseSync(readFileSync(filename, 'utf8'), {
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });
  return program.body.filter(node => node.source).map(node => node.source.value);
}

/** Returns the files and packages that evaluating `entryPath` evaluates, through static imports. */
function listEvaluatedModules(entryPath) {
  const modules = new Set([path.join(ROOT_DIRECTORY, entryPath)]);
  for (const filename of modules) {
    if (path.isAbsolute(filename) && filename.endsWith('.js')) {
      getStaticImports(filename).forEach(specifier =>
        modules.add(
          specifier.startsWith('.')
            ? require.resolve(path.resolve(filename, '..', specifier))
            : specifier,
        ),
      );
    }
  }
  return [...modules].map(name => name.replace(ROOT_DIRECTORY, ''));
}

// `deferredImports.test.js` checks that rendering a player's first screen runs no deferred import either.
const startupModules = listEvaluatedModules('index.js');

test('the entry point evaluates the map screen', () => {
  expect(startupModules).toContainEqual(expect.stringContaining('MapScreen'));
});

test.each(DEFERRED_MODULES)('the entry point does not evaluate %s', (description, pattern) => {
  expect(startupModules.filter(name => pattern.test(name))).toEqual([]);
});
