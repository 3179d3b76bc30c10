import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {AppError, logError} from '../utils/app_error';
import {toFilePath} from '../utils/file_uris';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

function getPickerOptions() {
  return {
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    // iOS labels every unknown format as JPEG, and converts it only below 1.
    // Android converts HEIC regardless, and below 1 would re-encode every image.
    quality: Platform.OS === 'ios' ? 0.9 : 1,
  };
}

function toPickedImage({uri, fileName, type}) {
  const path = toFilePath(uri);
  return {
    path,
    // iOS and the Android camera report the generated name of the temporary file.
    name: path.endsWith(`/${fileName}`) ? null : fileName,
    mimeType: type === 'image/jpg' ? 'image/jpeg' : type,
  };
}

function readResponse({assets = [], errorCode, errorMessage}) {
  if (errorCode) {
    throw new AppError(
      errorCode === 'camera_unavailable'
        ? 'CAMERA_UNAVAILABLE'
        : 'IMAGE_PICKER_FAILED',
      `errorCode ${errorCode}, errorMessage ${errorMessage}`,
    );
  }
  return assets.map(toPickedImage);
}

/**
 * Both methods resolve with an array of `{path, name, mimeType}`, empty after a
 * cancellation. `name` may be null. `path` is a temporary file that the caller owns.
 */
export function createImagePicker(fileSystem) {
  async function listAndroidCopies() {
    const names = await fileSystem.listDirectory(fileSystem.cacheDirectory);
    return names
      .filter(name => name.startsWith(ANDROID_COPY_PREFIX))
      .map(name => `${fileSystem.cacheDirectory}/${name}`);
  }

  // On Android the library copies each image twice, and reports only one copy.
  async function removeAndroidCopies(retainedPaths) {
    for (const path of await listAndroidCopies()) {
      if (!retainedPaths.includes(path)) {
        await fileSystem.remove(path);
      }
    }
  }

  return {
    async pickImages() {
      const options = {...getPickerOptions(), selectionLimit: 0};
      // The import of an earlier pick may still need these.
      const earlierPaths = await listAndroidCopies();
      const images = readResponse(await launchImageLibrary(options));
      await removeAndroidCopies([
        ...earlierPaths,
        ...images.map(({path}) => path),
      ]).catch(logError);
      return images;
    },

    /** Request the camera permission first: the library does not. */
    async captureImages() {
      return readResponse(await launchCamera(getPickerOptions()));
    },
  };
}
