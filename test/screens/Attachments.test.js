import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {Image, Linking, Platform} from 'react-native';
import {readStoredTitles} from '../fixtures/attachment_app';
import {
  describeAttachments,
  describeFile,
  describeLink,
  describeMissingFile,
} from '../fixtures/attachments';
import {
  getStringsOutsideText,
  pressButton,
  renderApp,
  runAccessibilityAction,
} from '../fixtures/rendering';

afterEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

async function renderPage(...attachments) {
  const app = await renderApp(describeAttachments(...attachments));
  await pressButton('Biology, 2 pages');
  await screen.findByRole('button', {name: 'Add attachment'});
  return app;
}

async function renderPdfViewer() {
  await renderPage(describeFile('pdf', 'A'));
  await pressButton('A, PDF');
  return screen.findByTestId('pdf-view');
}

test('the tray and the inline player render no string outside Text', async () => {
  await renderPage(
    describeFile('audio', 'A'),
    describeLink('B'),
    describeMissingFile('image', 'C'),
  );

  await pressButton('A, Audio');
  await screen.findByRole('button', {name: 'Pause A'});

  expect(getStringsOutsideText()).toEqual([]);
});

test('the image viewer renders no string outside Text', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((uri, onSize) => onSize(600, 400));
  await renderPage(describeFile('image', 'A'));

  await pressButton('A, Image');
  await screen.findByRole('img', {name: 'A'});

  expect(getStringsOutsideText()).toEqual([]);
});

test('the PDF password form renders no string outside Text', async () => {
  await fireEventAsync(await renderPdfViewer(), 'passwordRequired');

  expect(screen.getByText('This PDF is locked')).toBeOnTheScreen();
  expect(getStringsOutsideText()).toEqual([]);
});

test('the Move up accessibility action reorders a chip', async () => {
  const app = await renderPage(describeLink('A'), describeLink('B'));

  await runAccessibilityAction('B, example.org', 'Move up');

  expect(await readStoredTitles(app)).toEqual(['B', 'A']);
});

test('a link in a PDF is not opened unless it is a web address', async () => {
  await fireEventAsync(await renderPdfViewer(), 'linkPress', 'tel:123');

  expect(screen.getByText('This link can’t be opened')).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('on Android the PDF view is hidden before it is unmounted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const pdfView = await renderPdfViewer();
  jest.useFakeTimers();

  await fireEventAsync.press(screen.getByRole('button', {name: 'Back'}));
  expect(pdfView).toBeOnTheScreen();
  expect(pdfView).not.toBeVisible();

  await act(() => jest.runOnlyPendingTimersAsync());
  expect(pdfView).not.toBeOnTheScreen();
});
