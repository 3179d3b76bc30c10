const OBJECT_URL_LIFETIME_MS = 60000;

/** Opens the file chooser. Resolves with the File, or with null on cancellation. */
export function chooseFile(accept) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', accept, hidden: true});
    function finishChoice() {
      input.remove();
      resolve(input.files[0] ?? null);
    }
    input.addEventListener('change', finishChoice);
    input.addEventListener('cancel', finishChoice);
    document.body.append(input);
    input.click();
  });
}

export function downloadFile({name, mimeType, blob}) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([blob], {type: mimeType}));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
