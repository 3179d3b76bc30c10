import {
  callService,
  closeSheetWith,
  getButton,
  queryDatabase,
  relaunchApp,
  setAppState,
  tapButton,
} from './support/app';
import {swipeBy} from './support/gestures';
import {
  expectPosition,
  getEditor,
  readStoredNotes,
  openBook,
  startEditing,
} from './support/reader';
import {expect, test} from './support/test';
import {
  describePlayableClip,
  getClip,
  openVoicePage,
  startRecording,
  tapRecordWhileDenied,
} from './support/voice';

const ONE_CLIP = {clips: [describePlayableClip(40000)]};

function getRecordingBar(page) {
  return page.getByRole('toolbar', {name: 'Recording'});
}

function pollPlayback(page, propertyName) {
  return expect.poll(
    async () =>
      (await callService(page, 'audioPlayer', 'getPlayback'))[propertyName],
  );
}

test('acceptance 7: with the microphone denied, Record explains, offers Settings and creates no clip', async ({
  page,
}) => {
  await openVoicePage(page);

  await tapRecordWhileDenied(page);

  await expect(
    page.getByText('let Notebook Pages use the microphone'),
  ).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  expect(await queryDatabase(page, 'SELECT id FROM voice_clips')).toEqual([]);
});

test('a clip still plays with the microphone denied', async ({page}) => {
  await openVoicePage(page, ONE_CLIP);
  await tapRecordWhileDenied(page);

  await tapButton(page, 'Play Recording 1');

  await pollPlayback(page, 'positionMs').toBeGreaterThan(0);
});

test('a recording from the microphone plays back after a relaunch', async ({
  page,
}) => {
  await openVoicePage(page);
  await startRecording(page);
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
  await tapButton(page, 'Stop recording');
  await expect(getClip(page, 1)).toBeVisible();

  await relaunchApp(page);
  await openBook(page);
  await tapButton(page, 'Play Recording 1');

  await expect(getClip(page, 1)).toContainText(/0:0[1-9] \//);
});

test('a recording continues while typing on another page, and its clip is on the first', async ({
  page,
}) => {
  await openVoicePage(page);
  await startRecording(page);

  await tapButton(page, 'Next page');
  await startEditing(page);
  await getEditor(page).pressSequentially('ATP');
  await tapButton(getRecordingBar(page), 'Stop recording');
  await expect(getRecordingBar(page)).toBeHidden();
  await tapButton(page, 'Done');
  await tapButton(page, 'Previous page');

  await expect(getClip(page, 1)).toBeVisible();
  await expect.poll(() => readStoredNotes(page)).toEqual(['<p>ATP</p>']);
});

test('the recording bar leads back to its page, where it hides', async ({
  page,
}) => {
  await openVoicePage(page);
  await startRecording(page);
  await tapButton(page, 'Next page');
  await tapButton(page, 'Back');

  await tapButton(page, 'Go to the recording');

  await expectPosition(page, 'Page 1 of 2');
  await expect(getRecordingBar(page)).toBeHidden();
});

test('locking the screen saves the clip and says that the recording stopped', async ({
  page,
}) => {
  await openVoicePage(page);
  await startRecording(page);

  await setAppState(page, 'background');
  await setAppState(page, 'active');

  await expect(getClip(page, 1)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    'You locked the phone or left the app.',
  );
});

test('Continue recording on another page adds a second clip to the first page', async ({
  page,
}) => {
  await openVoicePage(page);
  await startRecording(page);
  await tapButton(page, 'Next page');
  await expect(getRecordingBar(page)).toBeVisible();
  await callService(page, 'audioRecorder', 'simulateCall');

  await tapButton(page, 'Continue recording');
  await expect(page.getByRole('timer')).toHaveText(/[1-9]/);
  await tapButton(page, 'Stop recording');
  await tapButton(page, 'Previous page');

  await expect(getClip(page, 2)).toBeVisible();
});

test('a kill during a recording is reported at the next launch', async ({
  page,
}) => {
  await openVoicePage(page);
  await startRecording(page);

  await relaunchApp(page);

  await expect(page.getByText('A recording was lost')).toBeVisible();
});

test('a new clip scrolls into view', async ({page}) => {
  await openVoicePage(page, {
    clips: new Array(14).fill(describePlayableClip(1000)),
  });
  await startRecording(page);

  await tapButton(page, 'Stop recording');

  await expect(getClip(page, 15)).toBeInViewport({ratio: 0.9});
});

test('dragging the seek bar before playing sets the position without turning the page', async ({
  page,
}) => {
  await openVoicePage(page, ONE_CLIP);
  const {x, y, width, height} = await page.getByRole('slider').boundingBox();

  await swipeBy(
    page,
    {x: x + width - 4, y: y + height / 2},
    {x: 6 - width / 2},
  );

  await expect(getClip(page, 1)).toContainText('0:20 / 0:40');
  await expectPosition(page, 'Page 1 of 2');
});

test('the speed button changes the speed of the sound', async ({page}) => {
  await openVoicePage(page, ONE_CLIP);
  await tapButton(page, 'Play Recording 1');

  await tapButton(page, 'Speed 1×');

  await pollPlayback(page, 'speed').toBe(1.5);
});

for (const buttonName of ['Next page', 'Back']) {
  test(`"${buttonName}" stops the sound of the page that it leaves`, async ({
    page,
  }) => {
    await openVoicePage(page, ONE_CLIP);
    await tapButton(page, 'Play Recording 1');
    await pollPlayback(page, 'isPlaying').toBe(true);

    await tapButton(page, buttonName);

    await pollPlayback(page, 'isPlaying').toBe(false);
  });
}

test('deleting the only recording shows the empty page', async ({page}) => {
  await openVoicePage(page, ONE_CLIP);

  await tapButton(page, 'Delete Recording 1');
  await closeSheetWith(page, 'Delete recording');

  await expect(page.getByText('No recordings yet')).toBeVisible();
});

test('playing a clip keeps the page zoomed', async ({page}) => {
  await openVoicePage(page, {...ONE_CLIP, zoom: 3});

  await tapButton(page, 'Play Recording 1');
  await pollPlayback(page, 'positionMs').toBeGreaterThan(1000);

  await expect(page.getByText('Recording 1')).toHaveCSS('font-size', '45px');
});

test('the recording bar does not discard the text in an editor sheet', async ({
  page,
}) => {
  await openVoicePage(page);
  await startRecording(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'New category');
  const nameField = page.getByRole('dialog').getByRole('textbox');
  await nameField.fill('Work');

  // In a browser the sheet's backdrop extends over the bar, so a tap cannot reach it.
  await getButton(page, 'Go to the recording').press('Enter');

  await expect(
    page.getByText('Save or cancel your changes first.'),
  ).toBeVisible();
  await expect(nameField).toHaveValue('Work');
});
