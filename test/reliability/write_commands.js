import {BOOK_COLORS} from '../../src/theme/colors';
import {launchReader} from '../fixtures/app';
import {describeFullLibrary} from '../fixtures/backup_library';
import {setClock} from '../fixtures/clock';
import {DAILY_REVIEW} from '../fixtures/reminder_descriptions';

const LINK = {url: 'example.org/new', title: 'New'};
const IMAGE = {content: 'image'};

/** Launches a library that every command below changes, with the pages of Biology loaded. */
export async function launchWritableLibrary() {
  setClock('2027-01-11T08:00');
  const description = describeFullLibrary();
  description.categories.push({
    name: 'Work',
    books: [
      {name: 'Plans', isStarred: true, pages: [{html: '<p>Budget</p>'}]},
      {name: 'Minutes', isStarred: true},
    ],
  });
  const app = await launchReader(description);
  const voicePage = app.store.openPages.getPage(app.ids.Lecture);
  const checklistPage = app.store.openPages.getPage(app.ids.Tasks);
  await Promise.all([voicePage.loadPage(), checklistPage.loadPage()]);
  return {
    ...app,
    attachments: app.page.attachments,
    checklist: checklistPage.checklist,
    voice: voicePage.voice,
  };
}

/** Commands that commit at once, and that the user repeats after a failure. */
export const TRANSACTION_COMMANDS = {
  createCategory: ({store}) => store.library.createCategory('New'),
  renameCategory: ({store, ids}) =>
    store.library.renameCategory(ids.Work, 'New'),
  reorderCategory: ({store, ids}) => store.library.reorderCategory(ids.Work, 0),
  deleteCategory: ({store, ids}) => store.library.deleteCategory(ids.Study),
  createBook: ({store, ids}) =>
    store.library.createBook({categoryId: ids.Work, name: 'New'}),
  updateBook: ({store, ids}) =>
    store.library.updateBook(ids.Plans, {
      categoryId: ids.Study,
      name: 'New',
      color: BOOK_COLORS[3].hex,
    }),
  reorderBook: ({store, ids}) => store.library.reorderBook(ids.Minutes, 0),
  moveBook: ({store, ids}) => store.library.moveBook(ids.Plans, ids.Study),
  deleteBook: ({store, ids}) => store.library.deleteBook(ids.Biology),

  starBook: ({store, ids}) => store.revisionQueue.addBook(ids.Biology),
  unstarBook: ({store, ids}) => store.revisionQueue.removeBook(ids.Plans),
  reorderQueue: ({store, ids}) => store.revisionQueue.reorderBook(ids.Plans, 1),

  addPage: ({book}) => book.addPage('note'),
  reorderPage: ({book, ids}) => book.reorderPage(ids.Tasks, 0),
  movePage: ({book, ids}) => book.movePage(ids.Enzymes, ids.Plans),
  deletePage: ({book, ids}) => book.deletePage(ids.Enzymes),

  startRecording: ({store, ids}) => store.recorder.startRecording(ids.Lecture),
  deleteClip: ({voice}) => voice.deleteClip(voice.clips[0].id),

  addLibraryImages({services, attachments}) {
    services.imagePicker.setNextImages([IMAGE]);
    return attachments.importer.addLibraryImages();
  },
  addCameraImage({services, attachments}) {
    services.imagePicker.setNextImages([IMAGE]);
    return attachments.importer.addCameraImage();
  },
  addDocument({services, attachments}) {
    services.documentPicker.setNextPick({
      mimeType: 'application/pdf',
      content: 'pdf',
    });
    return attachments.importer.addDocument('pdf');
  },
  addLink: ({attachments}) => attachments.addLink(LINK),
  updateLink: ({attachments, ids}) => attachments.updateLink(ids.Source, LINK),
  deleteLink: ({attachments, ids}) => attachments.deleteLink(ids.Source),
  renameFile: ({attachments, ids}) =>
    attachments.renameFile(ids['Slides.pdf'], 'New'),
  deleteFile: ({attachments, ids}) => attachments.deleteFile(ids['Slides.pdf']),
  moveAttachment: ({attachments, ids}) =>
    attachments.moveAttachment(ids.Source, 1),

  createReminder: ({store}) => store.reminders.createReminder(DAILY_REVIEW),
  updateReminder: ({store, ids}) =>
    store.reminders.updateReminder(ids.Revise, DAILY_REVIEW),
  setReminderEnabled: ({store, ids}) =>
    store.reminders.setReminderEnabled(ids.Revise, false),
  deleteReminder: ({store, ids}) => store.reminders.deleteReminder(ids.Revise),
};

/** Commands whose edit stays on screen, and that autosave retries. */
export const AUTOSAVE_COMMANDS = {
  setTitle: ({page}) => page.setTitle('New'),
  setZoom: ({page}) => page.setZoom(2),
  replaceBlocks({page: {note}}) {
    note.replaceBlocks(['<p>New</p>']);
    note.publishHtml();
  },
  spliceBlocks({page: {note}}) {
    note.spliceBlocks(1, 0, ['<p>New</p>']);
    note.publishHtml();
  },
  insertItems: ({checklist}) => checklist.insertItems(1, ['A', 'B']),
  changeText: ({checklist, ids}) =>
    checklist.editor.changeText(ids.Read, 'New'),
  toggleItem: ({checklist, ids}) => checklist.toggleItem(ids.Write),
  moveItem: ({checklist, ids}) => checklist.moveItem(ids.Write, 0),
  deleteItem: ({checklist, ids}) => checklist.deleteItem(ids.Read),
  uncheckAllItems: ({checklist}) => checklist.uncheckAllItems(),
};
