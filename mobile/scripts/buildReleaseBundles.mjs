// Builds the Android and iOS release bundles, compiles them to Hermes bytecode and reports sizes.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { SourceMapConsumer } from 'source-map-js';

const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
// The native builds' flags. The source map takes the debug information out of the bytecode.
const HERMESC_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];
const DEVELOPMENT_SOURCE = /^(dev|e2e|testing|node_modules\/react-native-web)\/|\.test\.js$/;
const REPORTED_PART_COUNT = 12;

function runCommand(executable, args) {
  execFileSync(executable, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Returns the package, or the app directory, that `sourcePath` belongs to. */
function getPartName(sourcePath) {
  const packageName = sourcePath.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1];
  return packageName ?? path.relative('.', sourcePath).split('/')[0];
}

/** Metro writes one module a line. A JSON module is the only kind without a source mapping. */
function measureParts(bundle, sourceMap) {
  const sourcesByLine = new Map();
  new SourceMapConsumer(sourceMap).eachMapping(({ generatedLine, source }) => {
    if (source) {
      sourcesByLine.set(generatedLine, source);
    }
  });
  const sizesByPart = new Map();
  bundle.split('\n').forEach((line, index) => {
    const source = sourcesByLine.get(index + 1);
    const partName = source ? getPartName(source) : 'JSON data';
    sizesByPart.set(partName, (sizesByPart.get(partName) ?? 0) + line.length);
  });
  return [...sizesByPart].sort(([, firstSize], [, secondSize]) => secondSize - firstSize);
}

function formatSize(byteCount) {
  return `${Math.round(byteCount / 1000).toLocaleString('en-US')} kB`;
}

function buildReleaseBundle(platform) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  mkdirSync(outputDirectory, { recursive: true });
  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sourceMap.sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`platform=${platform} bundles development code: ${developmentSources}`);
  }

  runCommand(HERMESC_PATH, [...HERMESC_FLAGS, `-out=${bundlePath}.hbc`, bundlePath]);
  console.log(`${platform}: ${formatSize(statSync(`${bundlePath}.hbc`).size)} of Hermes bytecode`);
  console.log('  Largest parts, as minified JavaScript:');
  const parts = measureParts(readFileSync(bundlePath, 'utf8'), sourceMap);
  for (const [partName, size] of parts.slice(0, REPORTED_PART_COUNT)) {
    console.log(`  ${formatSize(size).padStart(10)}  ${partName}`);
  }
}

buildReleaseBundle('android');
buildReleaseBundle('ios');
