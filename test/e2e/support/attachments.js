import {readFileSync} from 'node:fs';
import path from 'node:path';
import {expect} from '@playwright/test';
import {createSampleAudio} from '../../../dev/sample/sample_audio';
import {createSamplePdf} from '../../../dev/sample/sample_pdf';
import {describeAttachments} from '../../fixtures/attachments';
import {closeSheetWith, tapButton} from './app';
import {selectFiles} from './file_transfer';
import {launchReader} from './reader';

function readFixtureFile(fileName) {
  return readFileSync(path.join(__dirname, '../../fixtures/files', fileName));
}

export const IMAGE_FILE = {
  name: 'Cell.png',
  mimeType: 'image/png',
  buffer: readFixtureFile('cell.png'),
};

export const AUDIO_FILE = {
  name: 'Tutorial.wav',
  mimeType: 'audio/wav',
  buffer: Buffer.from(createSampleAudio(90000)),
};

/** Has four pages. */
export const PDF_FILE = {
  name: 'Notes.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(createSamplePdf()),
};

export const PDF_PASSWORD = 'krebs';

/** PDF_FILE, encrypted with PDF_PASSWORD. */
export const LOCKED_PDF_FILE = {
  ...PDF_FILE,
  buffer: readFixtureFile('locked.pdf'),
};

export function launchTray(page, ...attachments) {
  return launchReader(page, describeAttachments(...attachments));
}

export function getTray(page) {
  return page.getByRole('group', {name: 'Attachments'});
}

export function getChip(page, title) {
  return getTray(page).getByRole('button', {name: `${title}, `});
}

export function expectChipOrder(page, expectedTitles) {
  return expect(getChip(page, '')).toContainText(expectedTitles);
}

export async function chooseSource(page, sourceTitle) {
  await tapButton(page, 'Add attachment');
  await closeSheetWith(page, sourceTitle);
}

export function getAddressField(page) {
  return page.getByRole('textbox', {name: 'Web address'});
}

export async function fillLinkEditor(page, address, title = '') {
  await getAddressField(page).fill(address);
  await page.getByRole('textbox', {name: 'Title (optional)'}).fill(title);
}

export async function addLink(page, address, title) {
  await chooseSource(page, 'Link');
  await fillLinkEditor(page, address, title);
  await closeSheetWith(page, 'Save');
}

export function addFiles(page, sourceTitle, ...files) {
  return selectFiles(page, files, () => chooseSource(page, sourceTitle));
}

/** Launches the app, attaches `file` to the first page and taps its chip. */
export async function launchViewer(page, sourceTitle, file) {
  await launchTray(page);
  await addFiles(page, sourceTitle, file);
  await getChip(page, file.name).tap();
}

export function getPdfPage(page, pageNumber) {
  return page.getByRole('img', {name: `PDF page ${pageNumber}`});
}

export async function submitPassword(page, password) {
  await page.getByLabel('Password').fill(password);
  await tapButton(page, 'Open PDF');
}
