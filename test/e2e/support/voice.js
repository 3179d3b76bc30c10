import {expect} from '@playwright/test';
import {createSampleAudio} from '../../../dev/sample/sample_audio';
import {describePages} from '../../fixtures/library_descriptions';
import {callService, tapButton} from './app';
import {launchReader} from './reader';

export function describePlayableClip(durationMs) {
  return {durationMs, content: createSampleAudio(durationMs)};
}

/** Opens a voice page that has `fields`, and is followed by an empty note page. */
export function openVoicePage(page, fields) {
  return launchReader(
    page,
    describePages([
      {title: 'Lecture 4', clips: [], ...fields},
      {title: 'Lecture notes', html: ''},
    ]),
  );
}

/** Resolves once the recording has run for a second. */
export async function startRecording(page) {
  await tapButton(page, 'Record');
  await expect(page.getByRole('timer')).toHaveText(/[1-9]/);
}

export async function tapRecordWhileDenied(page) {
  await callService(page, 'permissions', 'setPermission', 'microphone', false);
  await tapButton(page, 'Record');
  await expect(page.getByText('Microphone is off')).toBeVisible();
}

export function getClip(page, clipNumber) {
  return page.getByRole('group', {
    name: `Recording ${clipNumber}`,
    exact: true,
  });
}
