// Runs the steps of a native build that need no platform SDK: autolinking and codegen.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import linkingOverrides from '../react-native.config.js';

const APP_DIRECTORY = path.dirname(import.meta.dirname);
const PLATFORMS = ['android', 'ios'];
const XCODE_PROJECT_PATH = 'ios/Turnout.xcodeproj/project.pbxproj';

const readAppFile = file => readFileSync(path.resolve(APP_DIRECTORY, file), 'utf8');

const listFileNames = (directory, extension) =>
  readdirSync(path.join(APP_DIRECTORY, directory)).filter(name => name.endsWith(extension));

function runReactNativeScript(script, args) {
  return execFileSync(process.execPath, [`node_modules/react-native/${script}`, ...args], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function checkAutolinking(config, platform) {
  assert.ok(config.project[platform], `react-native config found no ${platform} project`);
  const libraries = Object.values(config.dependencies).filter(
    ({ name }) => linkingOverrides.dependencies[name]?.platforms[platform] !== null,
  );
  for (const { name, platforms } of libraries) {
    assert.ok(platforms[platform], `${name} is not linked on ${platform}`);
  }
  console.log(`${platform}: ${libraries.length} libraries are linked`);
}

function checkCodegen(config, platform) {
  const specNames = Object.values(config.dependencies)
    .map(({ root }) => JSON.parse(readAppFile(`${root}/package.json`)).codegenConfig?.name)
    .filter(Boolean);
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'turnout-codegen-'));
  try {
    runReactNativeScript('scripts/generate-codegen-artifacts.js', [
      `--path=${APP_DIRECTORY}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);
    const generatedFiles = readdirSync(outputDirectory, { recursive: true });
    for (const specName of specNames) {
      assert.ok(
        generatedFiles.some(file => file.includes(specName)),
        `codegen wrote nothing for ${specName} on ${platform}`,
      );
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
  console.log(`${platform}: codegen succeeded for ${specNames.length} libraries`);
}

// Gradle copies every font, but iOS needs each one named in two files.
function checkIosFonts() {
  const fontNames = listFileNames('src/assets/fonts', '.ttf');
  for (const file of ['ios/Turnout/Info.plist', XCODE_PROJECT_PATH]) {
    for (const fontName of fontNames) {
      assert.ok(readAppFile(file).includes(fontName), `${file} does not list ${fontName}`);
    }
  }
}

// A Swift file that Info.plist alone refers to would be missed only at launch.
function checkIosSources() {
  const project = readAppFile(XCODE_PROJECT_PATH);
  for (const fileName of listFileNames('ios/Turnout', '.swift')) {
    assert.ok(
      project.includes(`${fileName} in Sources */,`),
      `${XCODE_PROJECT_PATH} does not compile ${fileName}`,
    );
  }
}

const reactNativeConfig = JSON.parse(runReactNativeScript('cli.js', ['config']));
for (const platform of PLATFORMS) {
  checkAutolinking(reactNativeConfig, platform);
  checkCodegen(reactNativeConfig, platform);
}
checkIosFonts();
checkIosSources();
