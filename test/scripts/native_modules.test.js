import {findAutolinkingErrors} from '../../scripts/native_checks/native_modules';

const BOTH_PLATFORMS = {ios: {}, android: {}};

function createConfig({
  name = 'library',
  project = BOTH_PLATFORMS,
  platforms = BOTH_PLATFORMS,
}) {
  return {project, dependencies: {[name]: {name, platforms}}};
}

test('a library that links on both platforms is accepted', () => {
  expect(findAutolinkingErrors(createConfig({}))).toEqual([]);
});

test('a library that links on one platform is reported', () => {
  const config = createConfig({platforms: {ios: {}, android: null}});

  expect(findAutolinkingErrors(config)).toEqual([
    'library is not linked on android',
  ]);
});

test('a platform that react-native.config.js disables is accepted', () => {
  const config = createConfig({
    name: 'react-native-incall-manager',
    platforms: {ios: null, android: {}},
  });

  expect(findAutolinkingErrors(config)).toEqual([]);
});

test('a missing native project is reported', () => {
  const config = createConfig({project: {ios: null, android: {}}});

  expect(findAutolinkingErrors(config)).toEqual([
    'react-native config found no ios project',
  ]);
});
