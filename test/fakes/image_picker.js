import {createId} from '../../src/utils/ids';

/** Writes `{name?, mimeType?, content}` to a temporary file, as the native picker does. */
export async function writePickedImage(
  fileSystem,
  {name = null, mimeType = 'image/jpeg', content},
) {
  const path = `${fileSystem.cacheDirectory}/picked_${createId()}`;
  await fileSystem.writeBlob(path, new Blob([content]));
  return {path, name, mimeType};
}

/** Each picker is cancelled unless `setNextImages` has supplied its result. */
export function createFakeImagePicker(fileSystem) {
  const nextImages = [];

  function takeNextImages() {
    return Promise.all(
      nextImages.splice(0).map(image => writePickedImage(fileSystem, image)),
    );
  }

  return {
    pickImages: takeNextImages,
    captureImages: takeNextImages,

    setNextImages(images) {
      nextImages.push(...images);
    },
  };
}
