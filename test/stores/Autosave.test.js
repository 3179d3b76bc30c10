import {launchReader, relaunchApp} from '../fixtures/app';
import {readStoredNotes} from '../fixtures/editor';
import {describePages} from '../fixtures/library_descriptions';

async function launchEmptyNote() {
  const app = await launchReader(describePages([{html: ''}]));
  jest.useFakeTimers();
  return app;
}

test('an edit is stored within 800 ms', async () => {
  const {page, database} = await launchEmptyNote();

  page.note.replaceBlocks(['<p>a</p>']);
  await jest.advanceTimersByTimeAsync(800);

  expect(await readStoredNotes(database)).toEqual(['<p>a</p>']);
});

test('a kill after 5 s of continuous typing loses at most the last 800 ms', async () => {
  const app = await launchEmptyNote();
  for (let elapsedMs = 100; elapsedMs <= 5000; elapsedMs += 100) {
    await jest.advanceTimersByTimeAsync(100);
    app.page.note.replaceBlocks([`<p>${elapsedMs}</p>`]);
  }

  const {database} = await relaunchApp(app);

  const [{plainText}] = await database.execute(
    'SELECT plainText FROM note_contents',
  );
  expect(Number(plainText)).toBeGreaterThanOrEqual(4200);
});

test('the status is saved only after the commit', async () => {
  const {page, store} = await launchEmptyNote();
  page.note.replaceBlocks(['<p>a</p>']);

  const flush = store.autosave.flushEdits();
  const statusDuringCommit = page.saveStatus;
  await flush;

  expect([statusDuringCommit, page.saveStatus]).toEqual(['saving', 'saved']);
});

test('an edit made during a commit is stored by the next one', async () => {
  const {page, services, database} = await launchEmptyNote();
  const {execute} = services.database;
  jest
    .spyOn(services.database, 'execute')
    .mockImplementation((sql, parameters) => {
      if (sql === 'COMMIT') {
        page.note.replaceBlocks(['<p>ab</p>']);
      }
      return execute(sql, parameters);
    });

  page.note.replaceBlocks(['<p>a</p>']);
  await jest.advanceTimersByTimeAsync(1600);

  expect(await readStoredNotes(database)).toEqual(['<p>ab</p>']);
});

test.each(['inactive', 'background'])(
  'the %s app state stores an edit without waiting',
  async appState => {
    const {page, store, database} = await launchEmptyNote();
    page.note.replaceBlocks(['<p>a</p>']);

    await store.handleAppStateChange(appState);

    expect(await readStoredNotes(database)).toEqual(['<p>a</p>']);
  },
);

test('closing the book stores an edit without waiting', async () => {
  const {page, book, store, database} = await launchEmptyNote();
  page.note.replaceBlocks(['<p>abc</p>']);

  await store.reader.closeBook(book.id);

  expect(await readStoredNotes(database)).toEqual(['<p>abc</p>']);
});

test('a failed save is retried after the book was closed', async () => {
  const {page, book, store, services, database} = await launchEmptyNote();
  services.database.setDiskFull(true);
  page.note.replaceBlocks(['<p>a</p>']);
  await store.reader.closeBook(book.id);

  services.database.setDiskFull(false);
  await jest.advanceTimersByTimeAsync(3000);

  expect(await readStoredNotes(database)).toEqual(['<p>a</p>']);
});

test('a page reopened after a failed save shows the unsaved text', async () => {
  const {page, book, store, services} = await launchEmptyNote();
  services.database.setDiskFull(true);
  page.note.replaceBlocks(['<p>a</p>']);
  await store.reader.closeBook(book.id);

  await store.reader.openBook(book.id);
  await store.reader.book.currentPage.loadPage();

  expect(store.reader.book.currentPage.note.displayedHtml).toBe('<p>a</p>');
});

test('deleting a page with a pending save reports no error and writes nothing back', async () => {
  const {page, book, store, database} = await launchEmptyNote();
  page.note.replaceBlocks(['<p>a</p>']);

  await book.deletePage(page.id);
  await jest.advanceTimersByTimeAsync(800);

  expect(await readStoredNotes(database)).toEqual([]);
  expect(store.notices.current).toBeNull();
});
