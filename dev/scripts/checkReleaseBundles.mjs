import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY, REACT_NATIVE_CLI_PATH } from '../stack/paths.mjs';

const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const NON_RELEASE_PATH = /^(dev|e2e|__tests__)\//;

function runCommand(command, args) {
  execFileSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkModulePaths(platform, sourceMapPath) {
  const modulePaths = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  ).sources.map(source => path.relative(PROJECT_DIRECTORY, source));
  if (!modulePaths.includes('src/App.jsx')) {
    throw new Error(`The ${platform} source map does not list src/App.jsx`);
  }
  const forbiddenPaths = modulePaths.filter(source =>
    NON_RELEASE_PATH.test(source),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`,
    );
  }
  return modulePaths.length;
}

function checkReleaseBundle(platform, directory) {
  const basePath = path.join(directory, platform);
  runCommand(process.execPath, [
    REACT_NATIVE_CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${basePath}.js`,
    `--sourcemap-output=${basePath}.map`,
  ]);
  const moduleCount = checkModulePaths(platform, `${basePath}.map`);

  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    `${basePath}.hbc`,
    `${basePath}.js`,
  ]);
  const megabytes = (statSync(`${basePath}.hbc`).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode, ${moduleCount} modules, none from dev/`,
  );
}

const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'porchlight-'));
try {
  checkReleaseBundle('android', outputDirectory);
  checkReleaseBundle('ios', outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
