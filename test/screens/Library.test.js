import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {describeBooks, describeNotes} from '../fixtures/library_descriptions';
import {
  pressButton,
  renderApp,
  runAccessibilityAction,
} from '../fixtures/rendering';

test('the Move up accessibility action reorders a book', async () => {
  await renderApp(describeBooks({Study: ['A', 'B']}));

  await runAccessibilityAction('B, 0 pages', 'Move up');

  expect(
    screen.getAllByRole('button', {name: /0 pages$/})[0],
  ).toHaveAccessibleName('B, 0 pages');
});

test('the Move down accessibility action on the last book moves it to the next category', async () => {
  await renderApp(describeBooks({Study: ['A'], Work: []}));

  await runAccessibilityAction('A, 0 pages', 'Move down');

  expect(screen.getByRole('button', {name: 'Work, 1 book'})).toBeOnTheScreen();
});

test('pressing a book shows its first page in the reader', async () => {
  await renderApp(describeNotes('Mitosis'));

  await pressButton('Biology, 1 page');

  expect(await screen.findByText('Text of Mitosis')).toBeOnTheScreen();
});

test('a field error is announced to the screen reader', async () => {
  await renderApp(describeBooks({Study: []}));
  await pressButton('New category');

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter a name.',
  );
});
