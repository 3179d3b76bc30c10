function createFileDeletionTrigger(table) {
  return `CREATE TRIGGER ${table}_file_deletion AFTER DELETE ON ${table}
    WHEN OLD.filePath IS NOT NULL
    BEGIN
      INSERT INTO pending_deletions (path, isReserved)
      SELECT mediaGenerationId || '/' || OLD.filePath, 0 FROM media_generation
      WHERE true
      ON CONFLICT DO UPDATE SET isReserved = 0;
    END`;
}

export const MEDIA_SCHEMA = [
  `CREATE TABLE media_generation (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    mediaGenerationId TEXT NOT NULL CHECK (mediaGenerationId <> '')
  ) STRICT`,
  'INSERT INTO media_generation VALUES (1, lower(hex(randomblob(16))))',

  // path is relative to the data directory. isReserved is 1 while a running
  // import or restore owns the path.
  `CREATE TABLE pending_deletions (
    path TEXT PRIMARY KEY CHECK (path <> ''),
    isReserved INTEGER NOT NULL CHECK (isReserved IN (0, 1))
  ) STRICT`,

  // Cascades fire these triggers too, so no delete can omit a file.
  createFileDeletionTrigger('voice_clips'),
  createFileDeletionTrigger('attachments'),
];
