import {launchReader} from '../fixtures/app';
import {connectEditorPage, readStoredNotes} from '../fixtures/editor';
import {describeNotes} from '../fixtures/library_descriptions';

const FIRST_CHANGE = {
  type: 'blocksReplaced',
  documentId: 0,
  sequenceNumber: 1,
  blocks: ['<p>a</p>', '<p>b</p>'],
};
const SPLICE = {
  type: 'blocksSpliced',
  documentId: 0,
  startIndex: 1,
  deleteCount: 1,
  blocks: ['<p>c</p>'],
};

async function launchEditor() {
  const app = await launchReader(describeNotes('A', 'B'));
  const editorPage = connectEditorPage(app.book);
  app.book.editNote(app.page);
  return {...app, ...editorPage};
}

test('a splice replaces only its blocks', async () => {
  const {book, database, emitMessage} = await launchEditor();
  emitMessage(FIRST_CHANGE);

  emitMessage({...SPLICE, sequenceNumber: 2});
  await book.leavePage();

  expect(await readStoredNotes(database)).toEqual([
    '<p>a</p><p>c</p>',
    '<p>Text of B</p>',
  ]);
});

test('a change that arrives after the next page was loaded is stored on its own page', async () => {
  const {book, database, emitMessage} = await launchEditor();
  book.goToIndex(1);
  await book.currentPage.loadPage();
  book.editNote(book.currentPage);

  emitMessage(FIRST_CHANGE);
  await book.leavePage();

  expect(await readStoredNotes(database)).toEqual([
    '<p>a</p><p>b</p>',
    '<p>Text of B</p>',
  ]);
});

test('a gap in sequenceNumber requests all blocks', async () => {
  const {sentMessages, emitMessage} = await launchEditor();
  emitMessage(FIRST_CHANGE);

  emitMessage({...SPLICE, sequenceNumber: 3});

  expect(sentMessages.at(-1)).toMatchObject({
    type: 'resendBlocks',
    documentId: 0,
  });
});

test('a restarted editor page receives the unsaved text', async () => {
  const {sentMessages, emitMessage} = await launchEditor();
  emitMessage(FIRST_CHANGE);

  emitMessage({type: 'editorStarted'});

  expect(
    sentMessages.findLast(message => message.type === 'loadDocument').html,
  ).toBe('<p>a</p><p>b</p>');
});

test('typing does not change the reading view', async () => {
  const {page, emitMessage} = await launchEditor();

  emitMessage(FIRST_CHANGE);

  expect(page.note.displayedHtml).toBe('<p>Text of A</p>');
});

test('editing requested before the editor page starts begins when it has started', async () => {
  const {book, page} = await launchReader(describeNotes('A'));
  book.editNote(page);

  const {sentMessages} = connectEditorPage(book);

  expect(sentMessages.map(message => message.type)).toEqual([
    'setAppearance',
    'loadDocument',
    'focusEditor',
  ]);
});
