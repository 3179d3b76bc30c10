import {listPageIds} from '../../src/database/page_repository';

// Both snapshots have the shape of the model's library. `tables` is the result
// of `readLibrary`, and `files` maps each stored `filePath` to its content.

function convertClip({id, durationMs, filePath}, files) {
  return {id, durationMs, content: files[filePath]};
}

function convertAttachment({id, kind, title, url, filePath}, files) {
  return {id, kind, title, url, content: files[filePath]};
}

function indexReminders(rows) {
  return Object.fromEntries(
    rows.map(({scheduledIds, nextFireAt, nextOccurrence, ...reminder}) => [
      reminder.id,
      reminder,
    ]),
  );
}

/** Returns `rows` in order, and asserts that their indexes are contiguous from 0. */
function sortSiblings(rows, indexColumn = 'sortIndex') {
  const sortedRows = [...rows].sort(
    (first, second) => first[indexColumn] - second[indexColumn],
  );
  expect(sortedRows.map(row => row[indexColumn])).toEqual([...rows.keys()]);
  return sortedRows;
}

function listChildren(rows, parentColumn, parentId) {
  return sortSiblings(rows.filter(row => row[parentColumn] === parentId));
}

function buildStoredPage(tables, {id, type, title, zoom}) {
  return {
    id,
    type,
    title: title ?? '',
    zoom,
    html: tables.note_contents.find(note => note.pageId === id)?.html ?? '',
    items: listChildren(tables.checklist_items, 'pageId', id).map(item => ({
      id: item.id,
      text: item.text,
      done: item.done === 1,
    })),
    clips: listChildren(tables.voice_clips, 'pageId', id).map(row =>
      convertClip(row, tables.files),
    ),
    attachments: listChildren(tables.attachments, 'pageId', id).map(row =>
      convertAttachment(row, tables.files),
    ),
  };
}

/** Returns what the database holds, and asserts that every list's indexes are contiguous. */
export function buildStoredSnapshot(tables) {
  const queuedBooks = tables.books.filter(book => book.inRevisionQueue);
  return {
    categories: sortSiblings(tables.categories).map(category => ({
      id: category.id,
      name: category.name,
      books: listChildren(tables.books, 'categoryId', category.id).map(
        ({id, name, color}) => ({
          id,
          name,
          color,
          pages: listChildren(tables.pages, 'bookId', id).map(page =>
            buildStoredPage(tables, page),
          ),
        }),
      ),
    })),
    queuedBookIds: sortSiblings(queuedBooks, 'revisionIndex').map(({id}) => id),
    remindersById: indexReminders(
      tables.reminders.map(row => ({
        ...row,
        weekdays: JSON.parse(row.weekdays),
        enabled: row.enabled === 1,
      })),
    ),
  };
}

async function readDisplayedPage({openPages}, pageId, files) {
  const page = openPages.getPage(pageId);
  // Reloading a loaded page would hide a model that a command left out of date.
  if (!page.isLoaded) {
    await page.loadPage();
  }
  return {
    id: page.id,
    type: page.type,
    title: page.title,
    zoom: page.zoom,
    html: page.note.displayedHtml,
    items: page.checklist.items,
    clips: page.voice.clips.map(row => convertClip(row, files)),
    attachments: page.attachments.rows.map(row =>
      convertAttachment(row, files),
    ),
  };
}

async function readDisplayedBook({store, database}, book, files) {
  const pageIds =
    store.reader.book?.id === book.id
      ? store.reader.book.pageIds
      : await listPageIds(database, book.id);
  expect(book.pageCount).toBe(pageIds.length);
  const pages = await Promise.all(
    pageIds.map(pageId => readDisplayedPage(store, pageId, files)),
  );
  return {id: book.id, name: book.name, color: book.color, pages};
}

/** Resolves with what the stores give to the screens. */
export async function readDisplayedSnapshot(app, files) {
  const {library, reminders, revisionQueue} = app.store;
  const categories = [];
  for (const {id, name} of library.categories) {
    const books = await Promise.all(
      library
        .getCategoryBooks(id)
        .map(book => readDisplayedBook(app, book, files)),
    );
    categories.push({id, name, books});
  }
  return {
    categories,
    queuedBookIds: revisionQueue.books.map(book => book.id),
    remindersById: indexReminders(reminders.rows),
  };
}
