import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {
  getStringsOutsideText,
  pressButton,
  renderApp,
} from '../fixtures/rendering';
import {describeClip, describeLecture} from '../fixtures/voice';

async function renderVoicePage() {
  const app = await renderApp(
    describeLecture([describeClip(60000), {durationMs: 1000}]),
  );
  await pressButton('Biology, 2 pages');
  await screen.findByText('Recording 1');
  return app;
}

test('a page that plays has no string outside Text', async () => {
  await renderVoicePage();

  await pressButton('Play Recording 1');

  expect(await screen.findByText('0:00 / 1:00')).toBeOnTheScreen();
  expect(getStringsOutsideText()).toEqual([]);
});

test('the recording bar has no string outside Text', async () => {
  await renderVoicePage();

  await pressButton('Record');
  await pressButton('Back');

  expect(await screen.findByLabelText('Go to the recording')).toBeOnTheScreen();
  expect(getStringsOutsideText()).toEqual([]);
});

test('the timer advances without rendering the list', async () => {
  const {services} = await renderVoicePage();
  await pressButton('Record');
  const renderList = jest.spyOn(FlatList.prototype, 'render');

  await act(async () => services.audioRecorder.advanceRecording(42000));

  expect(screen.getByRole('timer')).toHaveTextContent('0:42');
  expect(renderList).not.toHaveBeenCalled();
});

test('a screen reader’s change of the seek bar moves playback', async () => {
  const {services} = await renderVoicePage();
  await pressButton('Play Recording 1');

  await fireEventAsync(
    screen.getByLabelText('Position in Recording 1'),
    'valueChange',
    500,
  );

  expect(services.audioPlayer.getPlayback().positionMs).toBe(30000);
});
