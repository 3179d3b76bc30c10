import {createHasher} from '../../src/native/hasher';
import {createFakeFileSystem} from '../fakes/file_system';
import {createFakeHasher} from '../fakes/hasher';

// The library implements Node's crypto API.
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

test.each([0, 3, 1024 * 1024, 2 * 1024 * 1024 + 1])(
  'hashFile equals Web Crypto’s SHA-256 for %s bytes',
  async byteCount => {
    const fileSystem = createFakeFileSystem({});
    await fileSystem.appendText('/caches/data', ''.padEnd(byteCount, 'abc'));

    const checksum = await createHasher(fileSystem).hashFile('/caches/data');

    expect(checksum).toBe(
      await createFakeHasher(fileSystem).hashFile('/caches/data'),
    );
  },
);
