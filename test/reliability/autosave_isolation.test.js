import {RETRY_DELAY_MS} from '../../src/stores/Autosave';
import {limitDatabaseSize} from './database_size_limit';
import {launchWritableLibrary} from './write_commands';

const LONG_TEXT = 'x'.repeat(200000);
const FAILURE_TITLE = 'Your latest changes aren’t saved yet';

/** Leaves an edit of the page Enzymes that does not fit, on a disk where small edits do. */
async function launchWithOversizedEdit() {
  const app = await launchWritableLibrary();
  const removeLimit = await limitDatabaseSize(app);
  app.page.note.replaceBlocks([`<p>${LONG_TEXT}</p>`]);
  await app.store.autosave.flushEdits();
  return {...app, removeLimit};
}

async function readItemTexts({database}) {
  const rows = await database.execute(
    'SELECT text FROM checklist_items ORDER BY sortIndex',
  );
  return rows.map(row => row.text);
}

describe('while the edit of one page does not fit', () => {
  test('a flush stores the edit of another page', async () => {
    const app = await launchWithOversizedEdit();
    app.checklist.updateItem(app.ids.Read, {text: 'Skim'});

    await app.store.autosave.flushEdits();

    expect(await readItemTexts(app)).toEqual(['Skim', 'Write']);
  });

  test('the edit of another page does not wait for the retry', async () => {
    const app = await launchWithOversizedEdit();

    app.checklist.updateItem(app.ids.Read, {text: 'Skim'});
    await jest.advanceTimersByTimeAsync(800);

    expect(await readItemTexts(app)).toEqual(['Skim', 'Write']);
  });

  test('only that page has the status failed', async () => {
    const {
      checklist,
      ids,
      store: {autosave},
    } = await launchWithOversizedEdit();

    checklist.updateItem(ids.Read, {text: 'Skim'});

    expect(autosave.getStatus(ids.Enzymes)).toBe('failed');
    expect(autosave.getStatus(ids.Tasks)).toBe('saving');
  });

  test('a flush that stores only the other page resolves with false', async () => {
    const {checklist, ids, store} = await launchWithOversizedEdit();
    checklist.updateItem(ids.Read, {text: 'Skim'});

    expect(await store.autosave.flushEdits()).toBe(false);
  });

  test('retries do not repeat a dismissed message', async () => {
    const {notices} = (await launchWithOversizedEdit()).store;
    notices.dismissNotice();

    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(notices.current).toBeNull();
  });
});

test('an edit that did not fit is stored whole once it does', async () => {
  const {database, ids, removeLimit} = await launchWithOversizedEdit();

  await removeLimit();
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(
    await database.execute(
      'SELECT plainText FROM note_contents WHERE pageId = ?',
      [ids.Enzymes],
    ),
  ).toEqual([{plainText: LONG_TEXT}]);
});

describe('a failed save during an Undo notice', () => {
  async function deleteItemOnFullDisk() {
    const {checklist, ids, services, store} = await launchWritableLibrary();
    services.database.setDiskFull(true);
    await checklist.deleteItem(ids.Read);
    return store;
  }

  test('leaves the Undo on screen', async () => {
    const {notices} = await deleteItemOnFullDisk();

    expect(notices.current).toMatchObject({action: {label: 'Undo'}});
  });

  test('is reported by the first retry after the Undo is dismissed', async () => {
    const {notices} = await deleteItemOnFullDisk();

    notices.dismissNotice();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(notices.current).toMatchObject({title: FAILURE_TITLE});
  });
});
