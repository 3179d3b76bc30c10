import {AppError} from '../utils/app_error';
import {assertNotAborted} from '../utils/tasks';
import {DATA_FILE_NAME} from './format';
import {createJsonSplitter} from './json_splitter';
import {ENTITY_SCHEMAS, OUTLINE_SCHEMA, parseWithSchema} from './schemas';
import {readTextChunks} from './text_chunks';

const BATCH_SCHEMAS = new Map(
  Object.entries(ENTITY_SCHEMAS).map(([collection, schema]) => [
    collection,
    schema.array(),
  ]),
);

/**
 * Awaits `onEntities(collection, entities)` for each validated batch in the
 * data.json at `path`, and resolves with its settings.
 */
export async function readDataFile({fileSystem, path, onEntities}, task) {
  const splitter = createJsonSplitter();

  async function handleChunk(text, fractionRead) {
    assertNotAborted(task.signal);
    for (const {key, elements} of splitter.writeChunk(text)) {
      const schema = BATCH_SCHEMAS.get(key);
      if (schema !== undefined) {
        await onEntities(key, parseWithSchema(schema, elements, key));
      }
    }
    task.onProgress(fractionRead);
  }

  try {
    await readTextChunks(fileSystem, path, handleChunk);
    const outline = splitter.parseOutline();
    return parseWithSchema(OUTLINE_SCHEMA, outline, DATA_FILE_NAME).settings;
  } catch (error) {
    throw error.name === 'SyntaxError'
      ? new AppError(
          'BACKUP_INVALID_DATA',
          `${DATA_FILE_NAME}: ${error.message}`,
        )
      : error;
  }
}
