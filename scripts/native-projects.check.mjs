// Checks of ios/ and android/ that need neither platform's SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';

process.chdir(path.join(import.meta.dirname, '..'));

const readText = filePath => fs.readFileSync(filePath, 'utf8');
const readJson = filePath => JSON.parse(readText(filePath));
const readManifest = name => readJson(`node_modules/${name}/package.json`);

function runReactNative(...args) {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {encoding: 'utf8'},
  );
}

function hasNativeCode(packageName) {
  return fs
    .readdirSync(`node_modules/${packageName}`)
    .some(fileName => fileName.endsWith('.podspec'));
}

const nativePackageNames = Object.keys(readJson('package.json').dependencies)
  .filter(packageName => packageName !== 'react-native')
  .filter(hasNativeCode);
const autolinking = JSON.parse(runReactNative('config'));
const xcodeProject = readText('ios/Foyer.xcodeproj/project.pbxproj');
const infoPlist = readText('ios/Foyer/Info.plist');

for (const platform of ['ios', 'android']) {
  test(`${platform}: every native dependency is autolinked`, () => {
    const unlinkedNames = nativePackageNames.filter(
      name => !autolinking.dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(unlinkedNames, []);
  });

  test(`${platform}: codegen generates the spec of every native dependency`, () => {
    const outputDirectory = path.resolve('build', 'codegen', platform);
    fs.rmSync(outputDirectory, {recursive: true, force: true});
    runReactNative(
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputDirectory}`,
    );

    const generatedNames = fs
      .readdirSync(outputDirectory, {recursive: true})
      .map(filePath => path.parse(filePath).name);
    const missingSpecNames = nativePackageNames
      .map(name => readManifest(name).codegenConfig)
      .filter(config => config && !config.includesGeneratedCode)
      .map(config => config.name)
      .filter(specName => !generatedNames.includes(specName));
    assert.deepEqual(missingSpecNames, []);
  });
}

test('ios: every font is a resource of the target and listed in Info.plist', () => {
  const unlinkedFontNames = fs
    .readdirSync('assets/fonts')
    .filter(fileName => fileName.endsWith('.ttf'))
    .filter(
      fileName =>
        !xcodeProject.includes(`${fileName} in Resources`) ||
        !infoPlist.includes(`<string>${fileName}</string>`),
    );
  assert.deepEqual(unlinkedFontNames, []);
});

test('ios: MARKETING_VERSION equals the version in app.json', () => {
  const versions = xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g);
  assert.deepEqual([...new Set(versions)], [readJson('app.json').version]);
});
