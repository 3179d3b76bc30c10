import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {createDocumentPicker} from '../../src/native/document_picker';
import {createFakeFileSystem} from '../fakes/file_system';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {audio: 'audio/*', pdf: 'application/pdf', zip: 'application/zip'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = {code: 'OPERATION_CANCELED', message: 'user canceled'};
const SAVE_OPTIONS = {fileName: 'A b.zip', mimeType: 'application/zip'};
const uri = 'content://documents/1';

let fileSystem;
let picker;

beforeEach(() => {
  fileSystem = createFakeFileSystem({});
  picker = createDocumentPicker(fileSystem);
});

afterEach(() => jest.restoreAllMocks());

async function mockLocalCopy() {
  await fileSystem.makeDirectory('/caches/copy 1');
  await fileSystem.appendText('/caches/copy 1/picked_file', 'content');
  keepLocalCopy.mockResolvedValue([
    {
      status: 'success',
      sourceUri: uri,
      localUri: 'file:///caches/copy%201/picked_file',
    },
  ]);
}

test('pickFile keeps metadata that the provider reports as null', async () => {
  pick.mockResolvedValue([
    {
      uri,
      name: 'a.pdf',
      type: null,
      size: null,
      error: null,
      hasRequestedType: true,
    },
  ]);

  expect(await picker.pickFile('pdf')).toEqual({
    uri,
    name: 'a.pdf',
    mimeType: null,
    sizeBytes: null,
    hasRequestedType: true,
  });
});

test.each([
  ['android', true],
  ['ios', false],
])(
  'on %s, a zip can have the generic binary type: %s',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    pick.mockResolvedValue([{uri}]);

    await picker.pickFile('zip');

    expect(
      pick.mock.lastCall[0].type.includes('application/octet-stream'),
    ).toBe(expected);
  },
);

test('a cancelled pick resolves with null', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await picker.pickFile('audio')).toBeNull();
});

test('any other pick error rejects', async () => {
  pick.mockRejectedValue({code: 'ASYNC_OP_IN_PROGRESS'});

  await expect(picker.pickFile('audio')).rejects.toEqual({
    code: 'ASYNC_OP_IN_PROGRESS',
  });
});

test('copyPickedFile moves the copy and removes the library’s directory', async () => {
  await mockLocalCopy();

  await picker.copyPickedFile({uri}, '/documents/a.pdf');

  expect(await fileSystem.listDirectory('/documents')).toEqual(['a.pdf']);
  expect(await fileSystem.listDirectory('/caches')).toEqual([]);
});

test('copyPickedFile removes the copy when the move fails', async () => {
  await mockLocalCopy();

  await expect(
    picker.copyPickedFile({uri}, '/documents/absent/a.pdf'),
  ).rejects.toThrow('ENOENT');

  expect(await fileSystem.listDirectory('/caches')).toEqual([]);
});

test('copyPickedFile rejects when the library resolves with an error', async () => {
  keepLocalCopy.mockResolvedValue([
    {status: 'error', sourceUri: uri, copyError: 'write failed: ENOSPC'},
  ]);

  await expect(
    picker.copyPickedFile({uri}, '/documents/a.pdf'),
  ).rejects.toThrow('ENOSPC');
});

test('saveFile copies, so that iOS does not move the file', async () => {
  saveDocuments.mockResolvedValue([{uri, name: 'A b.zip', error: null}]);

  expect(await picker.saveFile('/caches/A b.zip', SAVE_OPTIONS)).toBe(true);

  expect(saveDocuments).toHaveBeenLastCalledWith({
    ...SAVE_OPTIONS,
    sourceUris: ['file:///caches/A%20b.zip'],
    copy: true,
  });
});

test('a cancelled save resolves with false', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  expect(await picker.saveFile('/caches/A b.zip', SAVE_OPTIONS)).toBe(false);
});

test('saveFile rejects when the result holds an error', async () => {
  saveDocuments.mockResolvedValue([
    {uri, name: null, error: 'No data was copied'},
  ]);

  await expect(
    picker.saveFile('/caches/A b.zip', SAVE_OPTIONS),
  ).rejects.toThrow('No data was copied');
});
