import {callService, getButton, tapButton} from '../e2e/support/app';
import {expect} from '../e2e/support/test';
import {
  describePlayableClip,
  openVoicePage,
  startRecording,
  tapRecordWhileDenied,
} from '../e2e/support/voice';
import {defineState} from './support/define_state';

const CLIPS = [65000, 17000].map(describePlayableClip);
const MAIN_SCREEN = {isMainScreen: true};

async function openRecording(page, clips) {
  await openVoicePage(page, {clips});
  await startRecording(page);
  await callService(page, 'audioRecorder', 'advanceRecording', 40000);
}

async function openPlayback(page, zoom) {
  await openVoicePage(page, {clips: CLIPS, zoom});
  await tapButton(page, 'Play Recording 1');
  await expect(page.getByText(/^0:(?!00)\d\d \//)).toBeVisible();
  await tapButton(page, 'Forward 15 seconds');
  await expect(getButton(page, 'Pause Recording 1')).toBeVisible();
}

async function openRecordingBar(page, buttonName) {
  await openRecording(page, []);
  await tapButton(page, buttonName);
  await expect(getButton(page, 'Go to the recording')).toBeVisible();
}

async function interruptRecording(page) {
  await callService(page, 'audioRecorder', 'simulateCall');
  await expect(getButton(page, 'Continue recording')).toBeVisible();
}

defineState(
  'voice_no_recordings',
  async page => {
    await openVoicePage(page);
    await expect(page.getByText('No recordings yet')).toBeVisible();
  },
  MAIN_SCREEN,
);

defineState(
  'voice_first_recording',
  page => openRecording(page, []),
  MAIN_SCREEN,
);

defineState('voice_recording', page => openRecording(page, CLIPS), MAIN_SCREEN);

defineState(
  'voice_recording_bar',
  page => openRecordingBar(page, 'Next page'),
  MAIN_SCREEN,
);

defineState('voice_playing', page => openPlayback(page, 1), MAIN_SCREEN);

defineState('voice_zoomed', page => openPlayback(page, 3), MAIN_SCREEN);

defineState('voice_limit_reached', async page => {
  await openRecording(page, []);
  await callService(page, 'audioRecorder', 'advanceRecording', 3600000);
  await expect(page.getByText('It reached the 60-minute limit.')).toBeVisible();
});

defineState('voice_interrupted', async page => {
  await openRecording(page, CLIPS);
  await interruptRecording(page);
});

defineState('voice_interrupted_in_library', async page => {
  await openRecordingBar(page, 'Back');
  await interruptRecording(page);
});

defineState(
  'voice_microphone_denied',
  async page => {
    await openVoicePage(page);
    await tapRecordWhileDenied(page);
  },
  MAIN_SCREEN,
);

defineState('voice_microphone_denied_with_clips', async page => {
  await openVoicePage(page, {clips: CLIPS});
  await tapRecordWhileDenied(page);
});

defineState('voice_file_missing', async page => {
  await openVoicePage(page, {clips: [CLIPS[0], {durationMs: 167000}]});
  await expect(page.getByText('File missing')).toBeVisible();
});

defineState('voice_delete_confirmation', async page => {
  await openVoicePage(page, {clips: CLIPS});
  await tapButton(page, 'Delete Recording 1');
  await expect(getButton(page, 'Delete recording')).toBeVisible();
});
