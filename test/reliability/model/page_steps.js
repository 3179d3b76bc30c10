import {createAudioContent} from '../../fakes/audio_player';
import {
  getPageBook,
  listBooks,
  listPages,
  moveElement,
  removeElement,
  selectElement,
} from './library_model';

const MIME_TYPES = {
  image: 'image/png',
  audio: 'audio/mpeg',
  pdf: 'application/pdf',
};

/** Defines a step on a page that `isEligible`. `run` also gets it open in the reader. */
function definePageStep(isEligible, run) {
  return {
    listTargets: model =>
      listPages(model).filter(page => isEligible(page, model)),
    async run(model, app, {target: page, ...input}) {
      const book = getPageBook(model, page);
      await app.store.reader.openBook(book.id, page.id);
      const openBook = app.store.reader.book;
      const openPage = openBook.currentPage;
      await openPage.loadPage();
      await run({...app, ...input, model, book, page, openBook, openPage});
    },
  };
}

/** Defines a step on one `child` in the page's array `listName`. */
function defineChildStep(listName, run) {
  return definePageStep(
    page => page[listName].length > 0,
    context => {
      const child = selectElement(context.page[listName], context.childChoice);
      return run({...context, child});
    },
  );
}

const isAnyPage = () => true;
const hasType = type => page => page.type === type;

export const PAGE_STEPS = {
  addPage: {
    listTargets: listBooks,
    async run(model, {store: {reader}}, {target: book, choice, childChoice}) {
      const type = selectElement(['note', 'voice', 'checklist'], choice);
      const previousPage = selectElement(book.pages, childChoice);
      await reader.openBook(book.id, previousPage?.id);
      await reader.book.addPage(type);
      await reader.book.leavePage();
      book.pages.splice(book.pages.indexOf(previousPage) + 1, 0, {
        id: reader.book.currentPage.id,
        type,
        title: '',
        zoom: 1,
        html: '',
        items: [],
        clips: [],
        attachments: [],
      });
    },
  },
  reorderPage: definePageStep(isAnyPage, ({book, page, openBook, choice}) =>
    openBook.reorderPage(page.id, moveElement(book.pages, page, choice)),
  ),
  movePage: definePageStep(
    (page, model) => listBooks(model).length > 1,
    ({model, book, page, openBook, choice}) => {
      const otherBooks = listBooks(model).filter(({id}) => id !== book.id);
      const targetBook = selectElement(otherBooks, choice);
      removeElement(book.pages, page);
      targetBook.pages.push(page);
      return openBook.movePage(page.id, targetBook.id);
    },
  ),
  deletePage: definePageStep(isAnyPage, ({book, page, openBook}) => {
    removeElement(book.pages, page);
    return openBook.deletePage(page.id);
  }),
  setTitle: definePageStep(isAnyPage, ({page, openPage, text}) => {
    page.title = text;
    openPage.setTitle(text);
  }),
  setZoom: definePageStep(isAnyPage, ({page, openPage, choice}) => {
    page.zoom = selectElement([1, 1.25, 2.37, 3], choice);
    openPage.setZoom(page.zoom);
  }),
  editNote: definePageStep(hasType('note'), ({page, openPage, text}) => {
    page.html = `<p><b>${text}</b> &amp; 🧬</p>`;
    openPage.note.replaceBlocks([page.html]);
    openPage.note.publishHtml();
  }),

  addItem: definePageStep(
    hasType('checklist'),
    ({page, openPage, text, choice}) => {
      const index = choice % (page.items.length + 1);
      const id = openPage.checklist.insertItems(index, [text]);
      page.items.splice(index, 0, {id, text, done: false});
    },
  ),
  editItem: defineChildStep('items', ({child, openPage, text}) => {
    child.text = text;
    openPage.checklist.editor.changeText(child.id, text);
  }),
  toggleItem: defineChildStep('items', ({child, openPage}) => {
    child.done = !child.done;
    return openPage.checklist.toggleItem(child.id);
  }),
  moveItem: defineChildStep('items', ({page, child, openPage, choice}) => {
    const toIndex = moveElement(page.items, child, choice);
    return openPage.checklist.moveItem(child.id, toIndex);
  }),
  deleteItem: defineChildStep('items', ({page, child, openPage}) => {
    removeElement(page.items, child);
    return openPage.checklist.deleteItem(child.id);
  }),

  recordClip: definePageStep(
    hasType('voice'),
    async ({store, services, page, openPage, choice}) => {
      const durationMs = 1000 + choice;
      await store.recorder.startRecording(page.id);
      services.audioRecorder.advanceRecording(durationMs);
      await store.recorder.stopRecording();
      const {id} = openPage.voice.clips.at(-1);
      page.clips.push({
        id,
        durationMs,
        content: createAudioContent(durationMs),
      });
    },
  ),
  deleteClip: defineChildStep('clips', ({page, child, openPage}) => {
    removeElement(page.clips, child);
    return openPage.voice.deleteClip(child.id);
  }),

  addLink: definePageStep(isAnyPage, async ({page, openPage, text, choice}) => {
    const fields = {title: text, url: `https://example.org/${choice}`};
    await openPage.attachments.addLink(fields);
    const {id} = openPage.attachments.rows.at(-1);
    page.attachments.push({id, kind: 'link', ...fields});
  }),
  addFile: definePageStep(
    isAnyPage,
    async ({services, page, openPage, text, choice}) => {
      const [kind, mimeType] = selectElement(
        Object.entries(MIME_TYPES),
        choice,
      );
      const content = `${kind} bytes ${choice}`;
      const {importer} = openPage.attachments;
      if (kind === 'image') {
        services.imagePicker.setNextImages([{name: text, mimeType, content}]);
        await importer.addLibraryImages();
      } else {
        services.documentPicker.setNextPick({name: text, mimeType, content});
        await importer.addDocument(kind);
      }
      const {id} = openPage.attachments.rows.at(-1);
      page.attachments.push({id, kind, title: text, url: null, content});
    },
  ),
  renameAttachment: defineChildStep(
    'attachments',
    ({child, openPage, text}) => {
      child.title = text;
      return child.kind === 'link'
        ? openPage.attachments.updateLink(child.id, child)
        : openPage.attachments.renameFile(child.id, text);
    },
  ),
  moveAttachment: defineChildStep(
    'attachments',
    ({page, child, openPage, choice}) => {
      const toIndex = moveElement(page.attachments, child, choice);
      return openPage.attachments.moveAttachment(child.id, toIndex);
    },
  ),
  deleteAttachment: defineChildStep(
    'attachments',
    ({page, child, openPage}) => {
      removeElement(page.attachments, child);
      return child.kind === 'link'
        ? openPage.attachments.deleteLink(child.id)
        : openPage.attachments.deleteFile(child.id);
    },
  ),
};
