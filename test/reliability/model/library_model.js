// The expected library as plain objects. It shares no code with src/.
//
//     {categories: [{id, name, books: [{id, name, color, pages}]}],
//      queuedBookIds, remindersById}
//
// A page is `{id, type, title, zoom, html, items, clips, attachments}`.

export function createModel() {
  return {
    library: {categories: [], queuedBookIds: [], remindersById: {}},
    /** `{content, libraryJson}` for each backup made so far. */
    backups: [],
  };
}

export function listCategories(model) {
  return model.library.categories;
}

export function listBooks(model) {
  return listCategories(model).flatMap(category => category.books);
}

export function listPages(model) {
  return listBooks(model).flatMap(book => book.pages);
}

export function listReminders(model) {
  return Object.values(model.library.remindersById);
}

export function getBookCategory(model, book) {
  return listCategories(model).find(category => category.books.includes(book));
}

export function getPageBook(model, page) {
  return listBooks(model).find(book => book.pages.includes(page));
}

/** Maps any non-negative `choice` to an element, or to undefined if there is none. */
export function selectElement(elements, choice) {
  return elements[choice % elements.length];
}

export function removeElement(elements, element) {
  elements.splice(elements.indexOf(element), 1);
}

/** Moves `element` to the index that `choice` selects, and returns that index. */
export function moveElement(elements, element, choice) {
  const toIndex = choice % elements.length;
  removeElement(elements, element);
  elements.splice(toIndex, 0, element);
  return toIndex;
}

/** A deleted book leaves the queue, and its reminders remain without a link. */
export function unlinkDeletedBooks(model) {
  const {library} = model;
  const bookIds = listBooks(model).map(book => book.id);
  library.queuedBookIds = library.queuedBookIds.filter(id =>
    bookIds.includes(id),
  );
  for (const reminder of listReminders(model)) {
    if (!bookIds.includes(reminder.bookId)) {
      reminder.bookId = null;
    }
  }
}

export function findMatchingPageIds(model, word) {
  return listPages(model)
    .filter(page =>
      [
        page.title,
        page.html,
        ...page.items.map(item => item.text),
        ...page.attachments.flatMap(({title, url}) => [title, url]),
      ].some(text => text?.includes(word)),
    )
    .map(page => page.id);
}
