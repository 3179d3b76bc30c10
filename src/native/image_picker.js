import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {AppError} from '../utils/app_error';
import {toFilePath} from '../utils/file_uris';

function getPickerOptions() {
  return {
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    // iOS labels every unknown format as JPEG, and converts it only below 1.
    // Android converts HEIC regardless, and below 1 would re-encode every picture.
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
export function createImagePicker() {
  return {
    async pickImages() {
      const options = {...getPickerOptions(), selectionLimit: 0};
      return readResponse(await launchImageLibrary(options));
    },

    /** Request the camera permission first: the library does not. */
    async captureImages() {
      return readResponse(await launchCamera(getPickerOptions()));
    },
  };
}
