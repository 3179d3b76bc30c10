import {fireEventAsync, screen} from '@testing-library/react-native';
import {
  getStringsOutsideText,
  pressButton,
  renderApp,
} from '../fixtures/rendering';
import {SEARCH_LIBRARY} from '../fixtures/search_library';

test.each([
  ['', 'Search your library'],
  ['log', '2 books and 1 page'],
  ['zebra', 'No results'],
])(
  'the query %j shows %j, with every string inside Text',
  async (queryText, expectedText) => {
    await renderApp(SEARCH_LIBRARY);
    await pressButton('Search all pages');

    await fireEventAsync.changeText(screen.getByRole('searchbox'), queryText);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(getStringsOutsideText()).toEqual([]);
  },
);
