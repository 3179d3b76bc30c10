import {cancel, subscribe, unzip, zip} from 'react-native-zip-archive';
import {createZipArchive} from '../../src/native/zip_archive';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  cancel: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const subscription = {remove: jest.fn()};
const zipArchive = createZipArchive();

function createNativeError(code, message) {
  return Object.assign(new Error(message), {code});
}

beforeEach(() => {
  jest.resetAllMocks();
  subscribe.mockReturnValue(subscription);
});

test('createArchive passes the sources as an array, with the signal', async () => {
  const {signal} = new AbortController();

  await zipArchive.createArchive(['/a'], '/b.zip', {signal});

  expect(zip).toHaveBeenCalledWith(['/a'], '/b.zip', {
    compressionLevel: 1,
    signal,
  });
});

test('progress is reported although iOS names the entry, not the archive', async () => {
  const onProgress = jest.fn();
  unzip.mockImplementation(async () =>
    subscribe.mock.lastCall[0]({progress: 0.5, filePath: 'data.json'}),
  );

  await zipArchive.extractArchive('/b.zip', '/output', {onProgress});

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('a failure keeps its code and removes the progress listener', async () => {
  zip.mockRejectedValue(createNativeError('ERR_ZIP', 'unable to zip'));

  await expect(
    zipArchive.createArchive(['/a'], '/b.zip'),
  ).rejects.toMatchObject({code: 'ERR_ZIP'});

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('extractArchive selects entryPaths', async () => {
  await zipArchive.extractArchive('/b.zip', '/output', {
    entryPaths: ['a.json'],
  });

  expect(unzip).toHaveBeenCalledWith('/b.zip', '/output', {
    entries: ['a.json'],
  });
});

test('an aborted extraction rejects through the native cancellation', async () => {
  const controller = new AbortController();
  unzip.mockReturnValue(
    new Promise((resolve, reject) =>
      cancel.mockImplementation(async () =>
        reject(createNativeError('ERR_CANCELLED', 'Operation cancelled')),
      ),
    ),
  );
  const extraction = zipArchive.extractArchive('/b.zip', '/output', {
    signal: controller.signal,
  });

  controller.abort();

  await expect(extraction).rejects.toMatchObject({code: 'ERR_CANCELLED'});
});

test('a failed write on iOS is reported as ENOSPC', async () => {
  unzip.mockRejectedValue(
    createNativeError('ERR_UNZIP', 'failed to write extracted file'),
  );

  await expect(
    zipArchive.extractArchive('/b.zip', '/output'),
  ).rejects.toMatchObject({code: 'ENOSPC'});
});
