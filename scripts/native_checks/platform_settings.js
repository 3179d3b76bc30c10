const {ANDROID_FILES} = require('./android_settings');
const {IOS_FILES} = require('./ios_settings');

/** `requirements` maps a description to a predicate of the parsed file and package.json. */
function findFileErrors(
  {filePath, parseFile, requirements},
  readFile,
  packageJson,
) {
  let contents;
  try {
    contents = parseFile(readFile(filePath));
  } catch (error) {
    return [`${filePath} cannot be read: ${error.message}`];
  }
  return Object.entries(requirements)
    .filter(([, isSatisfied]) => !isSatisfied(contents, packageJson))
    .map(([description]) => `${filePath} must ${description}`);
}

/**
 * Returns one message for each missing setting. `readFile` takes a path
 * relative to the project and returns a Buffer.
 */
function findSettingErrors(readFile) {
  const packageJson = JSON.parse(readFile('package.json'));
  return [...IOS_FILES, ...ANDROID_FILES].flatMap(file =>
    findFileErrors(file, readFile, packageJson),
  );
}

module.exports = {findSettingErrors};
