// Column names equal the field names of the backup format, so rows need no mapping.
export const LIBRARY_SCHEMA = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    sortIndex INTEGER NOT NULL CHECK (sortIndex >= 0),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE books (
    id TEXT PRIMARY KEY,
    categoryId TEXT NOT NULL REFERENCES categories (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name <> ''),
    color TEXT NOT NULL CHECK (color GLOB '#??????'),
    sortIndex INTEGER NOT NULL CHECK (sortIndex >= 0),
    inRevisionQueue INTEGER NOT NULL DEFAULT 0,
    revisionIndex INTEGER CHECK (revisionIndex >= 0),
    lastPageIndex INTEGER NOT NULL DEFAULT 0 CHECK (lastPageIndex >= 0),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    CHECK (inRevisionQueue = (revisionIndex IS NOT NULL))
  ) STRICT`,
  'CREATE INDEX books_by_category ON books (categoryId, sortIndex)',

  `CREATE TABLE pages (
    id TEXT PRIMARY KEY,
    bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('note', 'voice', 'checklist')),
    title TEXT,
    sortIndex INTEGER NOT NULL CHECK (sortIndex >= 0),
    zoom REAL NOT NULL CHECK (zoom BETWEEN 1 AND 3),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX pages_by_book ON pages (bookId, sortIndex)',

  // html is the last column, so reading plainText skips its overflow pages.
  `CREATE TABLE note_contents (
    pageId TEXT PRIMARY KEY REFERENCES pages (id) ON DELETE CASCADE,
    revision INTEGER NOT NULL DEFAULT 0 CHECK (revision >= 0),
    plainText TEXT NOT NULL DEFAULT '',
    html TEXT NOT NULL DEFAULT ''
  ) STRICT`,

  // isRecording is 1 from before the recorder starts until its file is complete.
  `CREATE TABLE voice_clips (
    id TEXT PRIMARY KEY,
    pageId TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
    filePath TEXT NOT NULL UNIQUE CHECK (filePath GLOB 'media/?*'),
    durationMs INTEGER NOT NULL CHECK (durationMs >= 0),
    isRecording INTEGER NOT NULL DEFAULT 0 CHECK (isRecording IN (0, 1)),
    sortIndex INTEGER NOT NULL CHECK (sortIndex >= 0),
    createdAt TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX voice_clips_by_page ON voice_clips (pageId, sortIndex)',
  'CREATE INDEX unfinished_voice_clips ON voice_clips (id) WHERE isRecording = 1',

  `CREATE TABLE checklist_items (
    id TEXT PRIMARY KEY,
    pageId TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    done INTEGER NOT NULL CHECK (done IN (0, 1)),
    sortIndex INTEGER NOT NULL CHECK (sortIndex >= 0)
  ) STRICT`,
  'CREATE INDEX checklist_items_by_page ON checklist_items (pageId, sortIndex)',

  `CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    pageId TEXT NOT NULL REFERENCES pages (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('link', 'image', 'audio', 'pdf')),
    url TEXT,
    title TEXT,
    filePath TEXT UNIQUE CHECK (filePath GLOB 'media/?*'),
    mimeType TEXT,
    sizeBytes INTEGER CHECK (sizeBytes >= 0),
    sortIndex INTEGER NOT NULL CHECK (sortIndex >= 0),
    createdAt TEXT NOT NULL,
    CHECK ((kind = 'link') = (url IS NOT NULL)),
    CHECK ((kind = 'link') = (filePath IS NULL))
  ) STRICT`,
  'CREATE INDEX attachments_by_page ON attachments (pageId, sortIndex)',

  // weekdays and scheduledIds are JSON arrays. startAt has no UTC offset.
  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL CHECK (label <> ''),
    startAt TEXT NOT NULL,
    repeat TEXT NOT NULL
      CHECK (repeat IN ('none', 'daily', 'weekly', 'monthly', 'everyNDays')),
    weekdays TEXT NOT NULL DEFAULT '[]' CHECK (json_type(weekdays) = 'array'),
    monthDay INTEGER CHECK (monthDay BETWEEN 1 AND 31),
    intervalDays INTEGER CHECK (intervalDays BETWEEN 1 AND 365),
    bookId TEXT REFERENCES books (id) ON DELETE SET NULL,
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    scheduledIds TEXT NOT NULL DEFAULT '[]'
      CHECK (json_type(scheduledIds) = 'array'),
    nextFireAt TEXT,
    CHECK (repeat <> 'weekly' OR json_array_length(weekdays) > 0),
    CHECK (repeat <> 'monthly' OR monthDay IS NOT NULL),
    CHECK (repeat <> 'everyNDays' OR intervalDays IS NOT NULL)
  ) STRICT`,
  'CREATE INDEX reminders_by_book ON reminders (bookId)',
];
