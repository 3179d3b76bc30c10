import {useCallback, useEffect, useState} from 'react';
import {logError} from '../../utils/app_error';

/**
 * Resolves a row's `filePath` to `uri`, which is undefined at first. A view that
 * cannot decode the file calls `reportReadError(error)`, which sets `isUnreadable`.
 */
export function useFileUri(attachments, filePath) {
  const [uri, setUri] = useState(undefined);
  const [isUnreadable, setIsUnreadable] = useState(false);

  const reportReadError = useCallback(error => {
    logError(error);
    setIsUnreadable(true);
  }, []);

  useEffect(() => {
    attachments.files.getFileUri(filePath).then(setUri, reportReadError);
  }, [attachments, filePath, reportReadError]);

  return {uri, isUnreadable, reportReadError};
}
