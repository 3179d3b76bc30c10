const OBJECT_URL_LIFETIME_MS = 60000;

/** Opens the file chooser. Resolves with the chosen Files, or with none on cancellation. */
export function chooseFiles(inputProperties) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {...inputProperties, type: 'file', hidden: true});
    function finishChoice() {
      input.remove();
      resolve([...input.files]);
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
