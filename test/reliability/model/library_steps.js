import {BOOK_COLORS} from '../../../src/theme/colors';
import {relaunchApp} from '../../fixtures/app';
import {exportBackup, restoreBackup} from '../../fixtures/backup';
import {
  getBookCategory,
  listBooks,
  listCategories,
  listReminders,
  moveElement,
  removeElement,
  selectElement,
  unlinkDeletedBooks,
} from './library_model';

const REPEAT_RULES = [
  {repeat: 'none'},
  {repeat: 'daily'},
  {repeat: 'weekly', weekdays: [1, 4]},
  {repeat: 'monthly', monthDay: 31},
  {repeat: 'everyNDays', intervalDays: 10},
];

function createReminderFields(model, {text, choice}) {
  return {
    label: text,
    startAt: '2027-06-01T09:00',
    weekdays: [],
    monthDay: null,
    intervalDays: null,
    ...selectElement(REPEAT_RULES, choice),
    bookId: selectElement([...listBooks(model), {id: null}], choice).id,
  };
}

export const LIBRARY_STEPS = {
  createCategory: {
    async run(model, {store}, {text}) {
      const id = await store.library.createCategory(text);
      listCategories(model).push({id, name: text, books: []});
    },
  },
  renameCategory: {
    listTargets: listCategories,
    run(model, {store}, {target: category, text}) {
      category.name = text;
      return store.library.renameCategory(category.id, text);
    },
  },
  reorderCategory: {
    listTargets: listCategories,
    run(model, {store}, {target: category, choice}) {
      const toIndex = moveElement(listCategories(model), category, choice);
      return store.library.reorderCategory(category.id, toIndex);
    },
  },
  deleteCategory: {
    listTargets: listCategories,
    run(model, {store}, {target: category}) {
      removeElement(listCategories(model), category);
      unlinkDeletedBooks(model);
      return store.library.deleteCategory(category.id);
    },
  },

  createBook: {
    listTargets: listCategories,
    async run(model, {store}, {target: category, text, choice}) {
      const fields = {
        name: text,
        color: selectElement(BOOK_COLORS, choice).hex,
      };
      const id = await store.library.createBook({
        ...fields,
        categoryId: category.id,
      });
      category.books.push({id, ...fields, pages: []});
    },
  },
  updateBook: {
    listTargets: listBooks,
    run(model, {store}, {target: book, text, choice}) {
      const fields = {
        name: text,
        color: selectElement(BOOK_COLORS, choice).hex,
      };
      const categoryId = getBookCategory(model, book).id;
      Object.assign(book, fields);
      return store.library.updateBook(book.id, {...fields, categoryId});
    },
  },
  reorderBook: {
    listTargets: listBooks,
    run(model, {store}, {target: book, choice}) {
      const {books} = getBookCategory(model, book);
      const toIndex = moveElement(books, book, choice);
      return store.library.reorderBook(book.id, toIndex);
    },
  },
  moveBook: {
    listTargets: listBooks,
    run(model, {store}, {target: book, choice}) {
      const category = selectElement(listCategories(model), choice);
      if (!category.books.includes(book)) {
        removeElement(getBookCategory(model, book).books, book);
        category.books.push(book);
      }
      return store.library.moveBook(book.id, category.id);
    },
  },
  deleteBook: {
    listTargets: listBooks,
    run(model, {store}, {target: book}) {
      removeElement(getBookCategory(model, book).books, book);
      unlinkDeletedBooks(model);
      return store.library.deleteBook(book.id);
    },
  },

  toggleStar: {
    listTargets: listBooks,
    run({library: {queuedBookIds}}, {store}, {target: book}) {
      if (queuedBookIds.includes(book.id)) {
        removeElement(queuedBookIds, book.id);
      } else {
        queuedBookIds.push(book.id);
      }
      return store.revisionQueue.toggleBook(book.id);
    },
  },
  reorderQueue: {
    listTargets: model => model.library.queuedBookIds,
    run({library: {queuedBookIds}}, {store}, {target: bookId, choice}) {
      const toIndex = moveElement(queuedBookIds, bookId, choice);
      return store.revisionQueue.reorderBook(bookId, toIndex);
    },
  },

  createReminder: {
    async run(model, {store}, input) {
      const fields = createReminderFields(model, input);
      const id = await store.reminders.createReminder(fields);
      model.library.remindersById[id] = {id, ...fields, enabled: true};
    },
  },
  updateReminder: {
    listTargets: listReminders,
    run(model, {store}, {target: reminder, ...input}) {
      const fields = createReminderFields(model, input);
      const enabled = reminder.enabled || fields.repeat !== reminder.repeat;
      Object.assign(reminder, fields, {enabled});
      return store.reminders.updateReminder(reminder.id, fields);
    },
  },
  toggleReminder: {
    listTargets: listReminders,
    run(model, {store}, {target: reminder}) {
      reminder.enabled = !reminder.enabled;
      return store.reminders.setReminderEnabled(reminder.id, reminder.enabled);
    },
  },
  deleteReminder: {
    listTargets: listReminders,
    run(model, {store}, {target: reminder}) {
      delete model.library.remindersById[reminder.id];
      return store.reminders.deleteReminder(reminder.id);
    },
  },

  createBackup: {
    async run(model, app) {
      const content = await exportBackup(app);
      model.backups.push({content, libraryJson: JSON.stringify(model.library)});
    },
  },
  restoreBackup: {
    listTargets: model => model.backups,
    async run(model, app, {target: backup}) {
      const {reader} = app.store;
      model.library = JSON.parse(backup.libraryJson);
      // The Backup screen opens from the Library.
      await reader.closeBook(reader.book?.id);
      expect(await restoreBackup(app, backup.content)).toBe(true);
    },
  },
  relaunchApp: {
    async run(model, app) {
      Object.assign(app, await relaunchApp(app));
    },
  },
};
