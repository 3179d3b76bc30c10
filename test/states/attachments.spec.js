import {
  callService,
  getButton,
  suspendService,
  tapButton,
} from '../e2e/support/app';
import {
  addFiles,
  chooseSource,
  fillLinkEditor,
  getAddressField,
  getChip,
  getTray,
  launchTray,
  launchViewer,
  LOCKED_PDF_FILE,
  PDF_FILE,
  submitPassword,
} from '../e2e/support/attachments';
import {getCenter, startDrag} from '../e2e/support/gestures';
import {expectPosition, launchSampleReader} from '../e2e/support/reader';
import {expect} from '../e2e/support/test';
import {
  describeFile,
  describeLink,
  describeMissingFile,
} from '../fixtures/attachments';
import {MEGABYTE} from '../fixtures/sizes';
import {defineState} from './support/define_state';

const MAIN_SCREEN = {isMainScreen: true};

async function openSamplePage(page) {
  await launchSampleReader(page);
  await expect(getChip(page, 'Slide')).toBeVisible();
}

async function openSampleAttachment(page, title) {
  await openSamplePage(page);
  await getChip(page, title).tap();
}

defineState('attachments_none', async page => {
  await launchTray(page);
  await expect(getTray(page)).toHaveText('Add attachment');
});

defineState('attachments_image_and_pdf', openSamplePage, MAIN_SCREEN);

defineState('attachments_audio_and_link', async page => {
  await openSamplePage(page);
  await getButton(page, 'Delete Cellular respiration').scrollIntoViewIfNeeded();
  await expect(getChip(page, 'Cellular respiration')).toBeInViewport();
});

defineState(
  'attachments_add',
  async page => {
    await openSamplePage(page);
    await tapButton(page, 'Add attachment');
    await expect(getButton(page, 'Camera')).toBeVisible();
  },
  MAIN_SCREEN,
);

defineState('attachments_dragging', async page => {
  await launchTray(page, describeFile('pdf', 'Notes'), describeLink('Wiki'));
  const {x, y} = await getCenter(getChip(page, 'Notes'));
  await startDrag(page, getChip(page, 'Notes'), {x: x + 70, y});
  await expect
    .poll(async () => (await getChip(page, 'Notes').boundingBox()).x)
    .toBeGreaterThan(x);
});

defineState('attachments_importing', async page => {
  await launchTray(page, describeLink('Wiki'));
  await suspendService(page, 'documentPicker', 'copyPickedFile');
  await addFiles(page, 'PDF', PDF_FILE);
  await expect(page.getByRole('progressbar')).toHaveAccessibleName(
    'Adding 1 file',
  );
});

defineState('attachments_link_valid', async page => {
  await openSamplePage(page);
  await tapButton(page, 'Edit Cellular respiration');
  await expect(getAddressField(page)).toHaveValue(/Cellular_respiration$/);
});

defineState('attachments_link_invalid', async page => {
  await launchTray(page);
  await chooseSource(page, 'Link');
  await fillLinkEditor(page, 'not a url');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineState('attachments_too_large', async page => {
  await launchTray(page);
  await page.evaluate(sizeBytes => {
    window.previewServices.documentPicker.pickFile = async () => ({
      name: 'Atlas of histology.pdf',
      sizeBytes,
      hasRequestedType: true,
    });
  }, 72 * MEGABYTE);
  await chooseSource(page, 'PDF');
  await expect(page.getByRole('status')).toContainText('is 72 MB');
});

defineState('attachments_file_missing', async page => {
  await launchTray(page, describeMissingFile('pdf', 'Past paper.pdf'));
  await expect(getTray(page)).toContainText('File missing');
});

defineState('attachments_camera_denied', async page => {
  await launchTray(page);
  await callService(page, 'permissions', 'setPermission', 'camera', false);
  await chooseSource(page, 'Camera');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

defineState('attachments_delete_confirmation', async page => {
  await openSamplePage(page);
  await tapButton(page, 'Delete Slide');
  await expect(getButton(page, 'Delete attachment')).toBeVisible();
});

defineState(
  'viewer_image',
  async page => {
    await openSampleAttachment(page, 'Slide');
    await expect(page.getByRole('img', {name: 'Slide'})).toBeVisible();
  },
  MAIN_SCREEN,
);

defineState(
  'viewer_audio',
  async page => {
    await openSampleAttachment(page, 'Tutorial.wav');
    await expect(getButton(page, 'Pause Tutorial.wav')).toBeVisible();
  },
  MAIN_SCREEN,
);

defineState(
  'viewer_pdf',
  async page => {
    await openSampleAttachment(page, 'Lecture 4 handout');
    await expectPosition(page, 'Page 1 of 4');
  },
  MAIN_SCREEN,
);

defineState('viewer_rename', async page => {
  await launchViewer(page, 'PDF', PDF_FILE);
  await tapButton(page, 'Rename');
  await expect(page.getByLabel('File name')).toHaveValue('Notes.pdf');
});

defineState(
  'viewer_pdf_password',
  async page => {
    await launchViewer(page, 'PDF', LOCKED_PDF_FILE);
    await submitPassword(page, 'calvin');
    await expect(page.getByRole('alert')).toBeVisible();
  },
  MAIN_SCREEN,
);

for (const kind of ['image', 'pdf']) {
  defineState(`viewer_${kind}_unreadable`, async page => {
    await launchTray(page, describeFile(kind, 'Scan'));
    await getChip(page, 'Scan').tap();
    await expect(page.getByText('This file can’t be shown')).toBeVisible();
  });
}
