import {launchAttachments} from '../fixtures/attachment_app';
import {describeFile} from '../fixtures/attachments';

test('shareFile offers the content under the title of the attachment', async () => {
  const {attachments, services} = await launchAttachments(
    describeFile('pdf', 'Exam 1/2'),
  );

  await attachments.files.shareFile(attachments.rows[0]);

  const [{name, mimeType, blob}] = services.shareSheet.sharedItems;
  expect({name, mimeType, content: await blob.text()}).toEqual({
    name: 'Exam 1 2.pdf',
    mimeType: 'application/pdf',
    content: 'Content of Exam 1/2',
  });
});

test('shareFile removes the copy of the previous share', async () => {
  const {attachments, services} = await launchAttachments(
    describeFile('pdf', 'A'),
    describeFile('image', 'B'),
  );
  await attachments.files.shareFile(attachments.rows[0]);

  await attachments.files.shareFile(attachments.rows[1]);

  expect(await services.fileSystem.listFiles('/caches')).toEqual([
    '/caches/share/B.png',
  ]);
});

test('two simultaneous shares open one share sheet', async () => {
  const {attachments, services, store} = await launchAttachments(
    describeFile('pdf', 'A'),
  );
  const {files, rows} = attachments;

  await Promise.all([files.shareFile(rows[0]), files.shareFile(rows[0])]);

  expect(services.shareSheet.sharedItems).toHaveLength(1);
  expect(store.notices.current).toBeNull();
});

test('verifyFile marks a file that disappeared after the page was loaded', async () => {
  const {attachments, services} = await launchAttachments(
    describeFile('pdf', 'A'),
  );
  await services.fileSystem.remove(services.fileSystem.dataDirectory);

  const isPresent = await attachments.files.verifyFile(attachments.rows[0]);

  expect(isPresent).toBe(false);
  expect(attachments.rows[0].isMissing).toBe(true);
});

test('playAudio opens the inline player and plays the file', async () => {
  const {attachments, store} = await launchAttachments(
    describeFile('audio', 'A'),
  );

  await attachments.files.playAudio(attachments.rows[0]);

  expect(attachments.files.openAudio.title).toBe('A');
  expect(store.player.isPlaying).toBe(true);
});

test('closeAudio closes the inline player and stops the sound', async () => {
  const {attachments, services} = await launchAttachments(
    describeFile('audio', 'A'),
  );
  await attachments.files.playAudio(attachments.rows[0]);

  await attachments.files.closeAudio(attachments.rows[0]);

  expect(attachments.files.openAudio).toBeUndefined();
  expect(services.audioPlayer.getPlayback()).toBeNull();
});

test('deleting the playing file closes the inline player and stops the sound', async () => {
  const {attachments, ids, services} = await launchAttachments(
    describeFile('audio', 'A'),
  );
  await attachments.files.playAudio(attachments.rows[0]);

  await attachments.deleteFile(ids.A);

  expect(attachments.files.openAudio).toBeUndefined();
  expect(services.audioPlayer.getPlayback()).toBeNull();
});
