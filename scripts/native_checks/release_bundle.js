const {execFileSync} = require('node:child_process');
const {readFileSync} = require('node:fs');
const path = require('node:path');
const {
  PROJECT_DIRECTORY,
  runReactNativeCommand,
} = require('./react_native_cli');

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

const HERMESC_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
);
const HERMESC_PATHS_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Bundles with the options that Xcode and Gradle pass for a release build. */
function buildReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCommand('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
  });
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return {bundlePath, sourcePaths: sources};
}

/** `sourcePaths` are the absolute paths in a bundle's source map. */
function findSourceErrors(sourcePaths) {
  return sourcePaths
    .map(sourcePath =>
      path.relative(PROJECT_DIRECTORY, sourcePath).split(path.sep),
    )
    .filter(([directory]) => DEVELOPMENT_DIRECTORIES.includes(directory))
    .map(segments => `${segments.join('/')} must not be in a release bundle`);
}

function compileBytecode(bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!(host in HERMESC_PATHS_BY_HOST)) {
    console.warn(`  skipped: hermes-compiler has no binary for ${host}`);
    return;
  }
  execFileSync(
    path.join(HERMESC_DIRECTORY, HERMESC_PATHS_BY_HOST[host]),
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    {stdio: 'inherit'},
  );
}

module.exports = {buildReleaseBundle, compileBytecode, findSourceErrors};
