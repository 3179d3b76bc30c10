import {setImmediate} from 'node:timers/promises';
import {setFlagsFromString} from 'node:v8';
import {runInNewContext} from 'node:vm';
import {launchApp} from '../fixtures/app';
import {describeChecklist} from '../fixtures/checklists';

async function collectGarbage() {
  // A WeakRef keeps its target until the job that last read it ends.
  await setImmediate();
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
}

/** Calls `changePage` on a page that no screen holds, then collects garbage. */
async function changeAndReleasePage(changePage) {
  const app = await launchApp(describeChecklist('A', 'B'));
  const [{id: pageId}] = await app.database.execute('SELECT id FROM pages');
  await loadPage(app, pageId).then(page => changePage(page, app));
  await collectGarbage();
  return {...app, pageId};
}

async function loadPage({store}, pageId) {
  const page = store.openPages.getPage(pageId);
  await page.loadPage();
  return page;
}

test('a page whose edits are stored is collected', async () => {
  const {store, pageId} = await changeAndReleasePage((page, {ids}) =>
    page.checklist.toggleItem(ids.A),
  );

  expect(store.openPages.findPage(pageId)).toBeUndefined();
});

test('a page with an unsaved edit still shows it after a collection', async () => {
  const app = await changeAndReleasePage((page, {ids, services}) => {
    services.database.setDiskFull(true);
    return page.checklist.toggleItem(ids.A);
  });

  expect((await loadPage(app, app.pageId)).checklist.doneCount).toBe(1);
});

test('an Undo after a collection reaches the page on screen', async () => {
  const app = await changeAndReleasePage((page, {ids}) =>
    page.checklist.deleteItem(ids.A),
  );
  const page = await loadPage(app, app.pageId);

  await app.store.notices.current.action.onPress();

  expect(page.checklist.items).toMatchObject([{text: 'A'}, {text: 'B'}]);
});
