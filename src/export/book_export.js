import {listPageIds} from '../database/page_repository';
import {logError} from '../utils/app_error';
import {createFileName, getFileExtension} from '../utils/file_names';
import {assertNotAborted, createSubtask} from '../utils/tasks';
import {recreateDirectory} from './file_sharing';
import {readPageContent} from './page_content';
import {formatPageMarkdown} from './page_markdown';
import {formatClipLabel} from './page_text';

const FILES_DIRECTORY_NAME = 'files';

/** The fraction of the progress bar for writing pages; zipping takes the rest. */
const PAGE_PROGRESS_FRACTION = 0.7;

/** Resolves with the copy's relative URL, or null when the file is missing. */
async function copyMediaFile(
  {fileSystem, mediaStorage},
  outputDirectory,
  filePath,
  title,
) {
  if (!(await mediaStorage.hasFile(filePath))) {
    return null;
  }
  const sourcePath = mediaStorage.resolveFilePath(filePath);
  const filesDirectory = `${outputDirectory}/${FILES_DIRECTORY_NAME}`;
  const fileName = createFileName(title, getFileExtension(filePath));
  await fileSystem.makeDirectory(filesDirectory);
  await fileSystem.copyFile(sourcePath, `${filesDirectory}/${fileName}`);
  return `${FILES_DIRECTORY_NAME}/${encodeURIComponent(fileName)}`;
}

/** Every file name starts with `pageNumber`, which keeps the names ordered and unique. */
async function writePage(services, outputDirectory, pageId, pageNumber) {
  const content = await readPageContent(services.database, pageId);
  let fileCount = 0;

  function exportFile(filePath, title) {
    fileCount += 1;
    return copyMediaFile(
      services,
      outputDirectory,
      filePath,
      `${pageNumber}-${fileCount} ${title}`,
    );
  }

  const clipLinks = [];
  for (const [clipIndex, clip] of content.clips.entries()) {
    clipLinks.push({
      label: formatClipLabel(clip, clipIndex),
      url: await exportFile(clip.filePath, 'Recording'),
    });
  }
  const attachmentLinks = [];
  for (const {title, url, filePath} of content.attachments) {
    const label = title ?? url ?? 'Attachment';
    attachmentLinks.push({
      label,
      url: url ?? (await exportFile(filePath, label)),
    });
  }

  const fileName = createFileName(
    `${pageNumber} ${content.title ?? 'Untitled'}`,
    'md',
  );
  await services.fileSystem.appendText(
    `${outputDirectory}/${fileName}`,
    formatPageMarkdown({...content, clipLinks, attachmentLinks}),
  );
}

/** Writes a zip with one Markdown file for each page of the book, and the pages' files. */
export async function writeBookArchive(services, bookId, archivePath, task) {
  const {database, fileSystem, zipArchive} = services;
  const outputDirectory = `${fileSystem.cacheDirectory}/export`;
  const pageIds = await listPageIds(database, bookId);
  const digitCount = Math.max(String(pageIds.length).length, 2);

  await recreateDirectory(fileSystem, outputDirectory);
  try {
    for (const [pageIndex, pageId] of pageIds.entries()) {
      assertNotAborted(task.signal);
      await writePage(
        services,
        outputDirectory,
        pageId,
        String(pageIndex + 1).padStart(digitCount, '0'),
      );
      task.onProgress(
        ((pageIndex + 1) / pageIds.length) * PAGE_PROGRESS_FRACTION,
      );
    }
    await zipArchive.createArchive(
      [outputDirectory],
      archivePath,
      createSubtask(task, PAGE_PROGRESS_FRACTION, 1),
    );
  } finally {
    await fileSystem.remove(outputDirectory).catch(logError);
  }
}
