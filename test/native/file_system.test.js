import * as fs from '@dr.pogodin/react-native-fs';
import BlobUtil from 'react-native-blob-util';
import {createFileSystem} from '../../src/native/file_system';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/Documents',
  CachesDirectoryPath: '/app/Library/Caches',
  copyFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readdir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({fs: {appendFile: jest.fn()}}));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: base64 => Uint8Array.from(Buffer.from(base64, 'base64')),
}));
jest.mock('react-native-quick-crypto', () => ({
  ab2str: (arrayBuffer, encoding) =>
    Buffer.from(arrayBuffer).toString(encoding),
}));

const fileSystem = createFileSystem();

test('the data directory is inside the documents directory', () => {
  expect(fileSystem.dataDirectory).toBe('/app/Documents/NotebookPages');
});

test('makeDirectory excludes the directory from iCloud backups', async () => {
  await fileSystem.makeDirectory('/app/media');

  expect(fs.mkdir).toHaveBeenCalledWith('/app/media', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('listDirectory resolves with the entry names', async () => {
  fs.readdir.mockResolvedValue(['a.m4a', 'b.pdf']);

  expect(await fileSystem.listDirectory('/app/media')).toEqual([
    'a.m4a',
    'b.pdf',
  ]);
});

test.each(['moveFile', 'copyFile'])(
  '%s passes the source before the target',
  async methodName => {
    await fileSystem[methodName]('/source', '/target');

    expect(fs[methodName]).toHaveBeenCalledWith('/source', '/target');
  },
);

test('remove rejects for a missing path', async () => {
  fs.unlink.mockRejectedValue(new Error('File does not exist'));

  await expect(fileSystem.remove('/missing')).rejects.toThrow(
    'File does not exist',
  );
});

test('getFileSize resolves with the size in bytes', async () => {
  fs.stat.mockResolvedValue({path: '/backup.zip', size: 5000000000});

  expect(await fileSystem.getFileSize('/backup.zip')).toBe(5000000000);
});

test("getFreeSpace ignores Android's external storage", async () => {
  fs.getFSInfo.mockResolvedValue({
    totalSpace: 900,
    freeSpace: 100,
    totalSpaceEx: 800,
    freeSpaceEx: 700,
  });

  expect(await fileSystem.getFreeSpace()).toBe(100);
});

test('appendText leaves the UTF-8 encoding to native code', async () => {
  await fileSystem.appendText('/data.json', 'café');

  expect(BlobUtil.fs.appendFile).toHaveBeenCalledWith(
    '/data.json',
    'café',
    'utf8',
  );
});

test('readBytes passes byteCount before position, as the library expects', async () => {
  fs.read.mockResolvedValue('');

  await fileSystem.readBytes('/data.json', 1024, 3);

  expect(fs.read).toHaveBeenLastCalledWith('/data.json', 3, 1024, 'base64');
});

test('readBytes decodes the base64 result', async () => {
  fs.read.mockResolvedValue('AID/');

  expect(await fileSystem.readBytes('/data.json', 0, 3)).toEqual(
    Uint8Array.of(0, 128, 255),
  );
});

test('readText decodes UTF-8', async () => {
  fs.read.mockResolvedValue('Y2Fmw6k=');

  expect(await fileSystem.readText('/data.json', 0, 5)).toBe('café');
});

test('getFileUri percent-encodes the path', async () => {
  expect(await fileSystem.getFileUri('/app/week #1.pdf')).toBe(
    'file:///app/week%20%231.pdf',
  );
});
