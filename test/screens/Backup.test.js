import {act, configure, fireEvent, screen} from '@testing-library/react-native';
import {buildArchive} from '../fixtures/backup_archives';
import {describeFullLibrary} from '../fixtures/backup_library';
import {getStringsOutsideText, renderApp} from '../fixtures/rendering';

configure({asyncUtilTimeout: 15000});

// The handler is not awaited: that of "Choose a backup" settles when the preview closes.
async function pressButtonWithoutWaiting(name) {
  const button = await screen.findByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
  });
}

test('a cancelled share renders its banner', async () => {
  const {services} = await renderApp(describeFullLibrary());
  services.shareSheet.setNextResult(false);

  await pressButtonWithoutWaiting('Backup & Restore');
  await pressButtonWithoutWaiting('Create backup');

  expect(
    await screen.findByText('Not saved outside this phone'),
  ).toBeOnTheScreen();
  expect(getStringsOutsideText()).toEqual([]);
});

test('choosing a backup renders its preview', async () => {
  const {services} = await renderApp(describeFullLibrary());
  services.documentPicker.setNextPick({content: buildArchive()});

  await pressButtonWithoutWaiting('Backup & Restore');
  await pressButtonWithoutWaiting('Choose a backup');

  expect(
    await screen.findByText(
      'This replaces the 1 book, 3 pages and 1 reminder now on this phone.',
    ),
  ).toBeOnTheScreen();
  expect(getStringsOutsideText()).toEqual([]);
});
