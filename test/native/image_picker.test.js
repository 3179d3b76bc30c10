import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {createImagePicker} from '../../src/native/image_picker';
import {createFakeFileSystem} from '../fakes/file_system';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const REPORTED_PATH = '/caches/rn_image_picker_lib_temp_1.png';
const UNREPORTED_PATH = '/caches/rn_image_picker_lib_temp_2.png';

let fileSystem;
let imagePicker;

beforeEach(async () => {
  fileSystem = createFakeFileSystem({});
  await fileSystem.makeDirectory(fileSystem.cacheDirectory);
  imagePicker = createImagePicker(fileSystem);
});

function mockAndroidPick() {
  launchImageLibrary.mockImplementation(async () => {
    await fileSystem.appendText(REPORTED_PATH, 'picture');
    await fileSystem.appendText(UNREPORTED_PATH, 'picture');
    return {
      assets: [
        {
          uri: `file://${REPORTED_PATH}`,
          fileName: 'Slide.png',
          type: 'image/png',
        },
      ],
    };
  });
}

test('an iOS asset has a standard MIME type and no generated name', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      {
        uri: 'file:///My%20App/tmp/6F1C.jpg',
        fileName: '6F1C.jpg',
        type: 'image/jpg',
      },
    ],
  });

  expect(await imagePicker.pickImages()).toEqual([
    {path: '/My App/tmp/6F1C.jpg', name: null, mimeType: 'image/jpeg'},
  ]);
});

test('an Android library asset keeps its display name', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      {
        uri: 'file:///cache/rn_image_picker_lib_temp_6f1c.png',
        fileName: 'Slide.png',
        type: 'image/png',
      },
    ],
  });

  expect(await imagePicker.pickImages()).toMatchObject([{name: 'Slide.png'}]);
});

test('an Android pick leaves only the reported copy in the cache', async () => {
  mockAndroidPick();

  await imagePicker.pickImages();

  expect(await fileSystem.listDirectory('/caches')).toEqual([
    'rn_image_picker_lib_temp_1.png',
  ]);
});

test('an Android pick keeps the copy from an earlier pick', async () => {
  const earlierPath = '/caches/rn_image_picker_lib_temp_0.png';
  await fileSystem.appendText(earlierPath, 'picture');
  mockAndroidPick();

  await imagePicker.pickImages();

  expect(await fileSystem.exists(earlierPath)).toBe(true);
});

test.each([
  ['ios', 0.9],
  ['android', 1],
])(
  'on %s any number of pictures is picked at quality %d',
  async (platform, quality) => {
    jest.replaceProperty(Platform, 'OS', platform);
    launchImageLibrary.mockResolvedValue({didCancel: true});

    await imagePicker.pickImages();

    expect(launchImageLibrary).toHaveBeenLastCalledWith({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
      selectionLimit: 0,
      quality,
    });
  },
);

test('a cancellation resolves with no images', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await imagePicker.captureImages()).toEqual([]);
});

test.each([
  ['camera_unavailable', 'CAMERA_UNAVAILABLE'],
  ['others', 'IMAGE_PICKER_FAILED'],
])('errorCode %s rejects with %s', async (errorCode, expectedCode) => {
  launchCamera.mockResolvedValue({errorCode});

  await expect(imagePicker.captureImages()).rejects.toMatchObject({
    code: expectedCode,
  });
});
