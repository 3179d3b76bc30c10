import {screen} from '@testing-library/react-native';
import {describePages} from '../fixtures/library_descriptions';
import {
  getStringsOutsideText,
  pressButton,
  renderApp,
} from '../fixtures/rendering';

test('the Page List has no string outside Text for any page type', async () => {
  await renderApp(
    describePages([
      {html: ''},
      {clips: []},
      {title: 'Kit', items: [{text: 'Coat'}]},
    ]),
  );
  await pressButton('Biology, 3 pages');

  await pressButton('Pages');
  await screen.findByRole('button', {name: 'Page 3, Kit'});

  expect(getStringsOutsideText()).toEqual([]);
});
