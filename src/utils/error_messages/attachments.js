import {formatBytes} from '../formatting';

/** A size that rounds to the limit would read as if it were allowed. */
function formatExcessiveSize(sizeBytes, maxBytes) {
  const size = formatBytes(sizeBytes);
  return size === formatBytes(maxBytes) ? `just over ${size}` : size;
}

export const ATTACHMENT_MESSAGES = {
  ATTACHMENT_TOO_LARGE: ({title, sizeBytes, maxBytes}) => ({
    title: 'This file is too large',
    message: `“${title}” is ${formatExcessiveSize(sizeBytes, maxBytes)}. Choose a file of up to ${formatBytes(maxBytes)}.`,
  }),
  ATTACHMENT_EMPTY: ({title}) => ({
    title: 'This file is empty',
    message: `There is nothing in “${title}”. If it is on a cloud drive, download it first.`,
  }),
  ATTACHMENT_WRONG_TYPE: ({kind}) => ({
    title: kind === 'pdf' ? 'This isn’t a PDF' : 'This isn’t an audio file',
    message: 'Choose another file.',
  }),
  ATTACHMENT_COPY_FAILED: ({title}) => ({
    title: 'This file couldn’t be added',
    message: `“${title}” couldn’t be read. If it is on a cloud drive, download it first.`,
  }),
  ATTACHMENT_PAGE_DELETED: () => ({
    title: 'The attachment wasn’t saved',
    message: 'Its page has been deleted or replaced.',
  }),
  ATTACHMENT_MISSING: () => ({
    title: 'File missing',
    message:
      'This file is no longer on your phone. Delete the attachment and add it again.',
  }),
  ATTACHMENT_UNREADABLE: () => ({
    title: 'This file can’t be shown',
    message:
      'It may be damaged, or in a format that this phone can’t read. Another app may be able to open it.',
  }),
  CAMERA_DENIED: () => ({
    title: 'Camera is off',
    message: 'To take pictures, let Notebook Pages use the camera.',
  }),
  CAMERA_UNAVAILABLE: () => ({
    title: 'No camera found',
    message: 'Choose a picture from your photo library instead.',
  }),
  IMAGE_PICKER_FAILED: () => ({
    title: 'The picture couldn’t be added',
    message: 'Try again, or choose another picture.',
  }),
};
