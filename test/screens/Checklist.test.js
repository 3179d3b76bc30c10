import {fireEventAsync, screen} from '@testing-library/react-native';
import {describeChecklist} from '../fixtures/checklists';
import {
  getStringsOutsideText,
  pressButton,
  renderApp,
} from '../fixtures/rendering';

async function renderChecklist(...texts) {
  await renderApp(describeChecklist(...texts));
  await pressButton('Biology, 1 page');
  await screen.findByRole('button', {name: 'Add item'});
}

async function focusItem(text) {
  await pressButton(`Edit ${text}`);
  const input = await screen.findByLabelText('Item text');
  await fireEventAsync(input, 'focus');
  return input;
}

function getItemLabels() {
  return screen
    .getAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);
}

test('a checklist with an edited item has no string outside Text', async () => {
  await renderChecklist('A', 'B');

  await focusItem('A');

  expect(getStringsOutsideText()).toEqual([]);
});

test('a tick does not render the other rows', async () => {
  await renderChecklist('A', 'B');
  const otherTextProps = screen.getByText('B').props;

  await fireEventAsync.press(screen.getByRole('checkbox', {name: 'A'}));

  expect(screen.getByRole('checkbox', {name: 'A'})).toBeChecked();
  expect(screen.getByText('B').props).toBe(otherTextProps);
});

test('the return key splits the item at the caret', async () => {
  await renderChecklist('milk eggs');
  const input = await focusItem('milk eggs');
  await fireEventAsync(input, 'selectionChange', {
    nativeEvent: {selection: {start: 4, end: 4}},
  });

  await fireEventAsync(input, 'submitEditing', {
    nativeEvent: {text: 'milk eggs'},
  });

  expect(getItemLabels()).toEqual(['milk', 'eggs']);
});

test('the Move down accessibility action reorders an item', async () => {
  await renderChecklist('A', 'B');

  await fireEventAsync(
    screen.getByRole('button', {name: 'Reorder A'}),
    'accessibilityAction',
    {
      nativeEvent: {actionName: 'Move down'},
    },
  );

  expect(getItemLabels()).toEqual(['B', 'A']);
});
