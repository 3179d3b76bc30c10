import {writePickedImage} from '../../test/fakes/image_picker';
import {chooseFiles} from './file_transfer';

/** Picks with the file chooser, which opens the camera in a phone's browser. */
export function createBrowserImagePicker(fileSystem) {
  function writeFile(file, name) {
    return writePickedImage(fileSystem, {
      name,
      mimeType: file.type || null,
      content: file,
    });
  }

  return {
    async pickImages() {
      const files = await chooseFiles({accept: 'image/*', multiple: true});
      return Promise.all(files.map(file => writeFile(file, file.name)));
    },

    async captureImages() {
      const files = await chooseFiles({
        accept: 'image/*',
        capture: 'environment',
      });
      return Promise.all(files.map(file => writeFile(file, null)));
    },
  };
}
