// Builds both release bundles as Xcode and Gradle do, then checks their size
// and that they contain nothing from a dev/ directory.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 5_000_000;
const DEV_DIRECTORIES = ['dev', 'e2e', 'server'];
const HERMESC_BY_HOST_PLATFORM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

process.chdir(path.join(import.meta.dirname, '..'));

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

function buildBundle(platform) {
  const outputDirectory = path.join('build', 'bundles', platform);
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});

  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    {
      stdio: 'inherit',
      // These bundles are never shipped, so API_URL is a reserved domain.
      env: {...process.env, API_URL: 'https://foyer.example'},
    },
  );

  execFileSync(
    path.join(
      'node_modules/hermes-compiler/hermesc',
      HERMESC_BY_HOST_PLATFORM[process.platform],
    ),
    [
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-w',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );

  return {bundlePath, sourceMapPath, bytecodePath};
}

function findDevModules(sourceMapPath) {
  return readJson(sourceMapPath)
    .sources.map(sourcePath => path.relative('.', sourcePath))
    .filter(modulePath =>
      DEV_DIRECTORIES.includes(modulePath.split(path.sep)[0]),
    );
}

function findTestCredentials(bundlePath) {
  const bundle = fs.readFileSync(bundlePath, 'utf8');
  return readJson('server/dev/logins.json')
    .flatMap(login => [login.email, login.password])
    .filter(credential => bundle.includes(credential));
}

function reportFailure(platform, message) {
  console.error(`${platform}: ${message}`);
  process.exitCode = 1;
}

for (const platform of ['ios', 'android']) {
  const {bundlePath, sourceMapPath, bytecodePath} = buildBundle(platform);

  const {size} = fs.statSync(bytecodePath);
  console.log(`${platform}: ${bytecodePath}, ${(size / 1e6).toFixed(2)} MB`);

  if (size > MAX_BYTECODE_BYTES) {
    reportFailure(platform, `${size} bytes exceeds ${MAX_BYTECODE_BYTES}`);
  }
  for (const modulePath of findDevModules(sourceMapPath)) {
    reportFailure(platform, `bundle contains the dev module ${modulePath}`);
  }
  for (const credential of new Set(findTestCredentials(bundlePath))) {
    reportFailure(platform, `bundle contains the test login "${credential}"`);
  }
}
