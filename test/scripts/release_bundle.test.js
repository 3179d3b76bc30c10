import path from 'node:path';
import {findSourceErrors} from '../../scripts/native_checks/release_bundle';

function findErrorsForSource(filePath) {
  return findSourceErrors([path.join(__dirname, '../..', filePath)]);
}

test.each(['dev/sample/sample_library.js', 'test/fakes/database.js'])(
  '%s in a release bundle is reported',
  filePath => {
    expect(findErrorsForSource(filePath)).toEqual([
      `${filePath} must not be in a release bundle`,
    ]);
  },
);

test.each([
  'index.js',
  'src/screens/App.js',
  'node_modules/library/dev/index.js',
])('%s in a release bundle is accepted', filePath => {
  expect(findErrorsForSource(filePath)).toEqual([]);
});
