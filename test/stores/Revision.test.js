import {launchApp, relaunchApp} from '../fixtures/app';
import {REVISION_LIBRARY} from '../fixtures/revision_library';

async function launchRevision() {
  const app = await launchApp(REVISION_LIBRARY);
  await app.store.revision.loadSteps();
  return {...app, revision: app.store.revision};
}

function getStepPageIds(revision) {
  return revision.steps.map(step => step.pageId);
}

test('each book that has pages contributes its pages and an end step', async () => {
  const {revision, ids} = await launchRevision();

  expect(getStepPageIds(revision)).toEqual([
    ids.Cells,
    ids.Tissues,
    ids.Organs,
    null,
    ids.Verbs,
    null,
  ]);
});

test('revision resumes at the same page after a relaunch', async () => {
  const app = await launchRevision();
  await app.revision.goToIndex(2);

  const {store} = await relaunchApp(app);
  await store.revision.loadSteps();

  expect(store.revision.currentPage.id).toBe(app.ids.Organs);
});

test('a finished revision starts from the first page next time', async () => {
  const {revision} = await launchRevision();
  await revision.goToIndex(5);

  await revision.loadSteps();

  expect(revision.currentIndex).toBe(0);
});

test('revision starts from the first page when its book has left the queue', async () => {
  const {revision, store, ids} = await launchRevision();
  await revision.goToIndex(2);
  await store.revisionQueue.removeBook(ids.Biology);

  await revision.loadSteps();

  expect(revision.currentPage.id).toBe(ids.Verbs);
});

test('revision resumes at the next page when its page has been deleted', async () => {
  const {revision, store, ids} = await launchRevision();
  await revision.goToIndex(1);
  await store.reader.openBook(ids.Biology);
  await store.reader.book.deletePage(ids.Tissues);

  await revision.loadSteps();

  expect(revision.currentPage.id).toBe(ids.Organs);
});

test('skipBook goes to the first page of the next book', async () => {
  const {revision, ids} = await launchRevision();

  await revision.skipBook();

  expect(revision.currentPage.id).toBe(ids.Verbs);
});

test('skipBook in the last book finishes the revision', async () => {
  const {revision} = await launchRevision();
  await revision.goToIndex(4);

  await revision.skipBook();

  expect(revision.isFinished).toBe(true);
});

test('the highlights filter keeps only pages with highlights', async () => {
  const {revision, ids} = await launchRevision();

  await revision.setHighlightedPagesOnly(true);

  expect(getStepPageIds(revision)).toEqual([ids.Cells, ids.Organs, null]);
});

test('the highlights filter moves from an excluded page to the next included one', async () => {
  const {revision, ids} = await launchRevision();
  await revision.goToIndex(1);

  await revision.setHighlightedPagesOnly(true);

  expect(revision.currentPage.id).toBe(ids.Organs);
});
