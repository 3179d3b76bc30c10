import {COLLECTIONS} from '../database/backup_collections';
import {readBatchJson} from '../database/backup_export';
import {assertNotAborted} from '../utils/tasks';

/** Writes data.json to `path`, holding one of `batches` in memory at a time. */
export async function writeDataFile(
  {fileSystem, transaction, path, batches, settings},
  task,
) {
  let writtenBatchCount = 0;
  await fileSystem.appendText(path, `{"settings":${JSON.stringify(settings)}`);
  for (const collection of Object.keys(COLLECTIONS)) {
    await fileSystem.appendText(path, `,\n"${collection}":[`);
    const collectionBatches = batches.filter(
      batch => batch.collection === collection,
    );
    for (const [index, batch] of collectionBatches.entries()) {
      assertNotAborted(task.signal);
      const separator = index === 0 ? '\n' : ',\n';
      const json = await readBatchJson(transaction, batch);
      await fileSystem.appendText(path, separator + json);
      writtenBatchCount++;
      task.onProgress(writtenBatchCount / batches.length);
    }
    await fileSystem.appendText(path, ']');
  }
  await fileSystem.appendText(path, '}\n');
}
