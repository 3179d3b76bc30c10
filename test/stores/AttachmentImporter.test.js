import {relaunchApp} from '../fixtures/app';
import {
  launchAttachments,
  readFileContents,
  readStoredAttachments,
  readStoredTitles,
} from '../fixtures/attachment_app';
import {MEGABYTE} from '../fixtures/sizes';

function addDocument(app, kind, pick) {
  app.services.documentPicker.setNextPick({content: 'Text', ...pick});
  return app.attachments.importer.addDocument(kind);
}

function addPdf(app, pick) {
  const defaults = {name: 'Notes.pdf', mimeType: 'application/pdf'};
  return addDocument(app, 'pdf', {...defaults, ...pick});
}

function addImages(app, images) {
  app.services.imagePicker.setNextImages(images);
  return app.attachments.importer.addLibraryImages();
}

/** Suspends an import after its copy. Resolves with a function that completes it. */
function startSuspendedImport(app) {
  const {documentPicker} = app.services;
  const {copyPickedFile} = documentPicker;
  return new Promise(resolveSuspension => {
    documentPicker.copyPickedFile = async (file, path) => {
      await copyPickedFile(file, path);
      await new Promise(resolveCopy =>
        resolveSuspension(() => {
          resolveCopy();
          return importPromise;
        }),
      );
    };
    const importPromise = addPdf(app);
  });
}

async function expectNothingStored(app) {
  expect(await readStoredAttachments(app)).toEqual([]);
  expect((await readFileContents(app)).length).toBe(0);
}

test('addDocument copies the file and stores its row', async () => {
  const app = await launchAttachments();

  await addPdf(app, {name: 'Résumé 100% #2.pdf', content: 'Curriculum'});

  expect(await readStoredAttachments(app)).toMatchObject([
    {
      kind: 'pdf',
      title: 'Résumé 100% #2.pdf',
      filePath: expect.stringMatching(/^media\/[0-9a-f-]{36}\.pdf$/),
      mimeType: 'application/pdf',
      sizeBytes: 10,
    },
  ]);
  expect(await readFileContents(app)).toEqual(['Curriculum']);
});

test('an imported file survives the clean-up at the next launch', async () => {
  const app = await launchAttachments();
  await addPdf(app, {content: 'Kept'});

  expect(await readFileContents(await relaunchApp(app))).toEqual(['Kept']);
});

test('two files with one name keep that name and their own contents', async () => {
  const app = await launchAttachments();

  await addPdf(app, {content: 'First'});
  await addPdf(app, {content: 'Second'});

  expect(await readStoredTitles(app)).toEqual(['Notes.pdf', 'Notes.pdf']);
  expect(await readFileContents(app)).toEqual(['First', 'Second']);
});

test.each([
  [{name: 'Lecture 4.2', mimeType: 'audio/mpeg'}, 'mp3'],
  [{name: 'Memo.AIFF', mimeType: 'audio/aiff'}, 'aiff'],
  [{name: null, mimeType: 'audio/aiff'}, 'bin'],
])('the audio file %j is stored as .%s', async (pick, expectedExtension) => {
  const app = await launchAttachments();

  await addDocument(app, 'audio', pick);

  const [{id, filePath}] = await readStoredAttachments(app);
  expect(filePath).toBe(`media/${id}.${expectedExtension}`);
});

test('a file of exactly 50 MB is accepted', async () => {
  const app = await launchAttachments();

  await addPdf(app, {content: new Uint8Array(50 * MEGABYTE)});

  expect(await readStoredTitles(app)).toEqual(['Notes.pdf']);
});

test.each([
  [
    'a file that is reported as 51 MB',
    {sizeBytes: 51 * MEGABYTE},
    '“Notes.pdf” is 51 MB. Choose a file of up to 50 MB.',
  ],
  [
    'a file that is one byte over the limit',
    {sizeBytes: 50 * MEGABYTE + 1},
    '“Notes.pdf” is just over 50 MB. Choose a file of up to 50 MB.',
  ],
  [
    'a 51 MB file with no reported size',
    {sizeBytes: null, content: new Uint8Array(51 * MEGABYTE)},
    '“Notes.pdf” is 51 MB. Choose a file of up to 50 MB.',
  ],
  [
    'a file that the picker cannot copy',
    {content: ''},
    '“Notes.pdf” couldn’t be read. If it is on a cloud drive, download it first.',
  ],
  ['a file of another type', {mimeType: 'text/plain'}, 'Choose another file.'],
])('%s is refused and leaves nothing', async (_, pick, expectedMessage) => {
  const app = await launchAttachments();

  await addPdf(app, pick);

  expect(app.store.notices.current.message).toBe(expectedMessage);
  await expectNothingStored(app);
});

test('a copy onto a full disk is reported as too little space', async () => {
  const app = await launchAttachments();
  app.services.fileSystem.setFreeSpace(1);

  await addPdf(app);

  expect(app.store.notices.current.title).toBe('Your phone is out of space');
  await expectNothingStored(app);
});

test.each([
  ['document picker', importer => importer.addDocument('pdf')],
  ['photo library', importer => importer.addLibraryImages()],
  ['camera', importer => importer.addCameraImage()],
])('cancelling the %s stores and reports nothing', async (_, addFile) => {
  const app = await launchAttachments();

  await addFile(app.attachments.importer);

  expect(app.store.notices.current).toBeNull();
  await expectNothingStored(app);
});

test('isImporting is true only until the import ends', async () => {
  const app = await launchAttachments();
  const completeImport = await startSuspendedImport(app);
  expect(app.attachments.importer.isImporting).toBe(true);

  await completeImport();

  expect(app.attachments.importer.isImporting).toBe(false);
});

test('an import that ends after a page turn is stored on its own page', async () => {
  const app = await launchAttachments();
  const completeImport = await startSuspendedImport(app);

  await app.book.goToIndex(1);
  await completeImport();

  expect(await readStoredAttachments(app)).toMatchObject([
    {pageId: app.ids.Mitosis},
  ]);
});

test('an import that ends after its page is deleted leaves nothing', async () => {
  const app = await launchAttachments();
  const completeImport = await startSuspendedImport(app);

  await app.book.deletePage(app.ids.Mitosis);
  await completeImport();

  expect(app.store.notices.current.title).toBe('The attachment wasn’t saved');
  await expectNothingStored(app);
});

test('an import whose row cannot be stored removes its copy', async () => {
  const app = await launchAttachments();
  const completeImport = await startSuspendedImport(app);

  app.services.database.setDiskFull(true);
  await completeImport();

  await expectNothingStored(app);
});

test('a kill during an import leaves nothing after the next launch', async () => {
  const app = await launchAttachments();
  await startSuspendedImport(app);

  await expectNothingStored(await relaunchApp(app));
});

test('several images are stored in order, and unnamed ones are numbered', async () => {
  const app = await launchAttachments();

  await addImages(app, [
    {content: 'A'},
    {content: 'B', name: 'Slide.jpg'},
    {content: 'C'},
  ]);

  expect(await readStoredTitles(app)).toEqual([
    'Image 1',
    'Slide.jpg',
    'Image 2',
  ]);
});

test('one refused image does not stop the others', async () => {
  const app = await launchAttachments();

  await addImages(app, [{content: 'A'}, {content: ''}, {content: 'C'}]);

  expect(await readFileContents(app)).toEqual(['A', 'C']);
  expect(app.store.notices.current.title).toBe(
    '1 of 3 files couldn’t be added',
  );
});

test('a failed image import removes the temporary file of the picker', async () => {
  const app = await launchAttachments();
  app.services.database.setDiskFull(true);

  await addImages(app, [{content: 'A'}]);

  await expectNothingStored(app);
});

test('addCameraImage stores the picture', async () => {
  const app = await launchAttachments();
  app.services.imagePicker.setNextImages([{content: 'Picture'}]);

  await app.attachments.importer.addCameraImage();

  expect(await readStoredTitles(app)).toEqual(['Image 1']);
});

test('a denied camera offers Settings and takes no picture', async () => {
  const app = await launchAttachments();
  app.services.permissions.setPermission('camera', false);
  app.services.imagePicker.setNextImages([{content: 'Picture'}]);

  await app.attachments.importer.addCameraImage();

  expect(app.store.notices.current).toMatchObject({
    title: 'Camera is off',
    action: {label: 'Open Settings'},
  });
  await expectNothingStored(app);
});
