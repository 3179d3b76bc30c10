import Share from 'react-native-share';
import {toFileUri} from '../utils/file_uris';

async function openShareSheet(options) {
  const {success} = await Share.open({...options, failOnCancel: false});
  return success;
}

/**
 * Both methods resolve with false when the user cancels. On iOS true means that
 * the chosen activity completed; on Android, only that a target was chosen.
 */
export function createShareSheet() {
  return {
    /**
     * The recipient sees the base name of `path`. Android shares only from the
     * cache directory and from `<dataDirectory>/backups/`.
     */
    shareFile: ({path, mimeType}) =>
      openShareSheet({url: toFileUri(path), type: mimeType}),

    shareText: ({title, text}) =>
      openShareSheet({subject: title, message: text}),
  };
}
