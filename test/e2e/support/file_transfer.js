import {readFile} from 'node:fs/promises';

/** Resolves with the `{name, content}` of the file that `startDownload` shares or saves. */
export async function captureDownload(page, startDownload) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    startDownload(),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}

/** Selects `files` in the file chooser that `openChooser` opens. */
export async function selectFiles(page, files, openChooser) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openChooser(),
  ]);
  await fileChooser.setFiles(files);
}
