import {fireEventAsync, screen} from '@testing-library/react-native';
import {
  getStringsOutsideText,
  pressButton,
  renderApp,
} from '../fixtures/rendering';
import {REVISION_LIBRARY} from '../fixtures/revision_library';

async function renderHiddenHighlights() {
  await renderApp(REVISION_LIBRARY);
  for (const name of ['Revision Queue', 'Start revising', 'Hide highlights']) {
    await pressButton(name);
  }
  return screen.findByLabelText(
    'In the (Hidden passage) or the (Hidden passage)',
  );
}

test('revision mode renders no string outside Text', async () => {
  await renderHiddenHighlights();

  expect(getStringsOutsideText()).toEqual([]);
});

test('a screen reader reveals the first hidden passage by activating its paragraph', async () => {
  const paragraph = await renderHiddenHighlights();

  await fireEventAsync(paragraph, 'accessibilityAction', {
    nativeEvent: {actionName: 'activate'},
  });

  expect(
    screen.getByLabelText('In the cytosol or the (Hidden passage)'),
  ).toBeOnTheScreen();
});
