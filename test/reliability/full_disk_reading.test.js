import {destroy} from 'mobx-state-tree';
import {getRootStore} from '../../src/stores/RootStore';
import {createFakeServices} from '../fakes/services';
import {getTitles, runSearch} from '../fixtures/search';
import {launchWritableLibrary} from './write_commands';

/** Starts the app again with no space for the database, files or settings. */
async function relaunchOnFullDisk({store: killedStore, device, ids}) {
  destroy(killedStore);
  const services = createFakeServices(device);
  services.database.setDiskFull(true);
  services.fileSystem.setFreeSpace(0);
  jest
    .spyOn(services.settingsStorage, 'setItem')
    .mockRejectedValue(new Error('database or disk is full'));
  const store = getRootStore(services);
  await store.startApp();
  return {store, services, ids};
}

async function launchOnFullDisk() {
  const app = await launchWritableLibrary();
  await app.store.search.indexStalePages();
  return relaunchOnFullDisk(app);
}

test('the Library shows without a message', async () => {
  const {store} = await launchOnFullDisk();

  expect(store.library.categories).toMatchObject([
    {name: 'Study'},
    {name: 'Work'},
  ]);
  expect(store.notices.current).toBeNull();
});

test('a note shows without a message', async () => {
  const {store, ids} = await launchOnFullDisk();

  await store.reader.openBook(ids.Plans);
  await store.reader.book.currentPage.loadPage();

  expect(store.reader.book.currentPage.note.displayedHtml).toBe(
    '<p>Budget</p>',
  );
  expect(store.notices.current).toBeNull();
});

test('a page turns without a message', async () => {
  const {store, ids} = await launchOnFullDisk();
  await store.reader.openBook(ids.Biology);

  store.reader.book.goToIndex(2);
  await store.reader.book.currentPage.loadPage();

  expect(store.reader.book.currentPage.checklist.items).toHaveLength(2);
  expect(store.notices.current).toBeNull();
});

test('revision mode advances without a message', async () => {
  const {notices, revision} = (await launchOnFullDisk()).store;
  await revision.loadSteps();

  await revision.goToIndex(1);

  expect([revision.currentIndex, notices.current]).toEqual([1, null]);
});

test('a search finds the pages that are indexed', async () => {
  const app = await launchOnFullDisk();

  expect(getTitles(await runSearch(app, 'lock'))).toEqual(['Enzymes']);
});

test('a search reports an index that cannot be brought up to date', async () => {
  const app = await relaunchOnFullDisk(await launchWritableLibrary());

  expect((await runSearch(app, 'lock')).results.isIndexCurrent).toBe(false);
});

test('reminders are scheduled', async () => {
  const app = await launchWritableLibrary();
  await app.services.notificationScheduler.cancelAll();

  const {services} = await relaunchOnFullDisk(app);

  expect(services.notificationScheduler.listPending()).toHaveLength(50);
});

test('a setting that the user changes reports the full disk', async () => {
  const {backup, notices} = (await launchOnFullDisk()).store;

  await backup.dismissReminder();

  expect(notices.current.title).toBe('Your phone is out of space');
});
