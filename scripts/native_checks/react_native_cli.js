const {spawnSync} = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const CLI_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native/cli.js',
);
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the command's stdout. Throws, with all of its output, when it fails. */
function runReactNativeCommand(commandName, options = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    String(value),
  ]);
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    [CLI_PATH, commandName, ...flags],
    {cwd: PROJECT_DIRECTORY, encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES},
  );
  if (status !== 0) {
    throw new Error(
      `react-native ${commandName} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

module.exports = {PROJECT_DIRECTORY, runReactNativeCommand};
