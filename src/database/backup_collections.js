/** The table and the fields of each array in data.json, parents first. */
export const COLLECTIONS = {
  categories: {
    table: 'categories',
    columns: ['id', 'name', 'sortIndex', 'createdAt', 'updatedAt'],
  },
  books: {
    table: 'books',
    columns: [
      'id',
      'categoryId',
      'name',
      'color',
      'sortIndex',
      'inRevisionQueue',
      'revisionIndex',
      'lastPageIndex',
      'createdAt',
      'updatedAt',
    ],
  },
  pages: {
    table: 'pages',
    columns: [
      'id',
      'bookId',
      'type',
      'title',
      'sortIndex',
      'zoom',
      'createdAt',
      'updatedAt',
    ],
  },
  noteContents: {
    table: 'note_contents',
    columns: ['pageId', 'html', 'plainText', 'revision'],
  },
  voiceClips: {
    table: 'voice_clips',
    columns: [
      'id',
      'pageId',
      'filePath',
      'durationMs',
      'sortIndex',
      'createdAt',
    ],
  },
  checklistItems: {
    table: 'checklist_items',
    columns: ['id', 'pageId', 'text', 'done', 'sortIndex'],
  },
  attachments: {
    table: 'attachments',
    columns: [
      'id',
      'pageId',
      'kind',
      'url',
      'title',
      'filePath',
      'mimeType',
      'sizeBytes',
      'sortIndex',
      'createdAt',
    ],
  },
  reminders: {
    table: 'reminders',
    columns: [
      'id',
      'label',
      'startAt',
      'repeat',
      'weekdays',
      'monthDay',
      'intervalDays',
      'bookId',
      'enabled',
      'scheduledIds',
      'nextFireAt',
    ],
  },
};

/** Stored as 0 or 1. */
export const BOOLEAN_COLUMNS = ['inRevisionQueue', 'done', 'enabled'];

/** Stored as JSON text. */
export const ARRAY_COLUMNS = ['weekdays', 'scheduledIds'];
