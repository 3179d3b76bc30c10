// Checks everything about the phone builds that needs no phone SDK.
const {mkdirSync, readFileSync, rmSync} = require('node:fs');
const path = require('node:path');
const {
  findAutolinkingErrors,
  readAutolinkingConfig,
  runCodegen,
} = require('./native_checks/native_modules');
const {findSettingErrors} = require('./native_checks/platform_settings');
const {PROJECT_DIRECTORY} = require('./native_checks/react_native_cli');
const {
  buildReleaseBundle,
  compileBytecode,
  findSourceErrors,
} = require('./native_checks/release_bundle');

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/native');

function readProjectFile(filePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath));
}

function reportErrors(errors) {
  for (const error of errors) {
    console.error(`  error: ${error}`);
    process.exitCode = 1;
  }
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});

console.log('Checking the platform settings');
reportErrors(findSettingErrors(readProjectFile));

console.log('Checking autolinking');
reportErrors(findAutolinkingErrors(readAutolinkingConfig()));

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  mkdirSync(outputDirectory, {recursive: true});

  console.log(`Running codegen for ${platform}`);
  runCodegen(platform, outputDirectory);

  console.log(`Building the ${platform} release bundle`);
  const {bundlePath, sourcePaths} = buildReleaseBundle(
    platform,
    outputDirectory,
  );
  reportErrors(findSourceErrors(sourcePaths));

  console.log(`Compiling the ${platform} bundle with hermesc`);
  compileBytecode(bundlePath);
}

console.log(process.exitCode ? 'check:native failed' : 'check:native passed');
