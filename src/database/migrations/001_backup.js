// Reading state (zoom, lastPageIndex) and notification state are not changes.
const CONTENT_COLUMNS = {
  categories: 'name, sortIndex',
  books: 'categoryId, name, color, sortIndex, revisionIndex',
  pages: 'bookId, title, sortIndex',
  note_contents: 'html',
  voice_clips: 'pageId, durationMs, sortIndex',
  checklist_items: 'pageId, text, done, sortIndex',
  attachments: 'pageId, url, title, sortIndex',
  reminders:
    'label, startAt, repeat, weekdays, monthDay, intervalDays, bookId, enabled',
};

function createChangeTrigger(name, event) {
  return `CREATE TRIGGER ${name} AFTER ${event}
    BEGIN
      UPDATE backup_status SET
        firstChangeSinceBackupAt =
          coalesce(firstChangeSinceBackupAt, strftime('%Y-%m-%dT%H:%M:%fZ')),
        firstChangeSinceArchiveAt =
          coalesce(firstChangeSinceArchiveAt, strftime('%Y-%m-%dT%H:%M:%fZ'))
      WHERE firstChangeSinceBackupAt IS NULL OR firstChangeSinceArchiveAt IS NULL;
    END`;
}

export const BACKUP_SCHEMA = [
  // firstChangeSinceBackupAt is the time of the oldest change that no backup
  // outside the phone holds. firstChangeSinceArchiveAt is the same for the file
  // in local_archive, which can be exported later. NULL means no change.
  `CREATE TABLE backup_status (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    firstChangeSinceBackupAt TEXT,
    firstChangeSinceArchiveAt TEXT
  ) STRICT`,
  'INSERT INTO backup_status (id) VALUES (1)',

  ...Object.entries(CONTENT_COLUMNS).flatMap(([table, columns]) => [
    createChangeTrigger(`${table}_backup_insertion`, `INSERT ON ${table}`),
    createChangeTrigger(
      `${table}_backup_update`,
      `UPDATE OF ${columns} ON ${table}`,
    ),
    createChangeTrigger(`${table}_backup_deletion`, `DELETE ON ${table}`),
  ]),

  // The newest backup file in app storage. directory is relative to the data directory.
  `CREATE TABLE local_archive (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    directory TEXT NOT NULL CHECK (directory GLOB 'backups/?*'),
    fileName TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL CHECK (sizeBytes >= 0),
    missingFileCount INTEGER NOT NULL CHECK (missingFileCount >= 0),
    isExported INTEGER NOT NULL CHECK (isExported IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT`,
  `CREATE TRIGGER local_archive_file_deletion AFTER DELETE ON local_archive
    BEGIN
      INSERT INTO pending_deletions (path, isReserved) VALUES (OLD.directory, 0);
    END`,
];
