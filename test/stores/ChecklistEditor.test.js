import {launchReader} from '../fixtures/app';
import {createNames, describeChecklist} from '../fixtures/checklists';

/** Launches a checklist of `texts`, with the input of `focusedText` focused. */
async function launchEditor(texts, focusedText) {
  const app = await launchReader(describeChecklist(...texts));
  const {checklist} = app.page;
  checklist.editor.startEditing(app.ids[focusedText]);
  checklist.editor.handleFocus(app.ids[focusedText]);
  return {...app, checklist, editor: checklist.editor};
}

function getTexts(checklist) {
  return checklist.items.map(item => item.text);
}

test.each([
  ['A ', ['A ', 'B']],
  ['A\n', ['A', '', 'B']],
  ['\nA', ['A', '', 'B']],
  ['one\n two', ['one', 'two', 'B']],
  ['x\ny\nz', ['x', 'y', 'z', 'B']],
  ['x\r\n\r\ny\r\nz\r\n', ['x', 'y', 'z', 'B']],
  ['x\u2028y', ['x', 'y', 'B']],
  ['x\0y', ['xy', 'B']],
  ['\n', ['B']],
])('the input text %j gives the items %j', async (inputText, expectedTexts) => {
  const {checklist, editor, ids} = await launchEditor(['A', 'B'], 'A');

  editor.changeText(ids.A, inputText);

  expect(getTexts(checklist)).toEqual(expectedTexts);
});

test('editing continues in the last pasted item', async () => {
  const {checklist, editor, ids} = await launchEditor(['A', 'B'], 'A');

  editor.changeText(ids.A, 'x\ny\nz');

  expect(checklist.getItem(editor.editedItemId).text).toBe('z');
});

test('the focused input stays mounted until the next one has the focus', async () => {
  const {editor, ids} = await launchEditor(['A', 'B'], 'A');

  editor.startEditing(ids.B);
  editor.handleBlur(ids.A);

  expect(editor.hasInput(ids.A)).toBe(true);
});

test('an empty item is removed when the adjacent input takes the focus', async () => {
  const {checklist, editor, ids} = await launchEditor(['A', 'B', 'C'], 'B');
  editor.changeText(ids.B, '');

  editor.leaveEmptyItem(ids.B);
  editor.handleFocus(ids.A);

  expect(getTexts(checklist)).toEqual(['A', 'C']);
});

test('leaving the empty first item edits the second', async () => {
  const {editor, ids} = await launchEditor(['A', 'B'], 'A');
  editor.changeText(ids.A, '');

  editor.leaveEmptyItem(ids.A);

  expect(editor.editedItemId).toBe(ids.B);
});

test('leaving the only item empties the checklist', async () => {
  const {checklist, editor, ids} = await launchEditor(['A'], 'A');
  editor.changeText(ids.A, '');

  editor.leaveEmptyItem(ids.A);

  expect(checklist.items).toEqual([]);
});

test('leaving the page removes an item that was added and left blank', async () => {
  const {book, editor, database} = await launchEditor(['A'], 'A');
  editor.appendItem();

  await book.leavePage();

  expect(await database.execute('SELECT text FROM checklist_items')).toEqual([
    {text: 'A'},
  ]);
});

test('a late change to a deleted item adds nothing', async () => {
  const {checklist, editor, ids} = await launchEditor(['A', 'B'], 'A');
  await checklist.deleteItem(ids.A);

  editor.changeText(ids.A, 'x\ny');

  expect(getTexts(checklist)).toEqual(['B']);
});

test('a paste of 1,000 lines is accepted', async () => {
  const {checklist, editor, ids} = await launchEditor(['A'], 'A');

  editor.changeText(ids.A, createNames('Item', 1000).join('\n'));

  expect(checklist.items).toHaveLength(1000);
});

test('an emoji counts as one character toward the item limit', async () => {
  const {checklist, editor, ids} = await launchEditor(['A'], 'A');

  editor.changeText(ids.A, '🧪'.repeat(5000));

  expect(getTexts(checklist)).toEqual(['🧪'.repeat(5000)]);
});

test.each([
  {
    inputText: createNames('Item', 1001).join('\n'),
    expectedMessage: 'Paste up to 1,000 lines at a time.',
  },
  {
    inputText: 'a'.repeat(5001),
    expectedMessage:
      'An item holds up to 5,000 characters. Split it, or use a text note.',
  },
])(
  'input over a limit is refused with "$expectedMessage"',
  async ({inputText, expectedMessage}) => {
    const {checklist, editor, ids, store} = await launchEditor(['A'], 'A');

    editor.changeText(ids.A, inputText);

    expect(getTexts(checklist)).toEqual(['A']);
    expect(store.notices.current.message).toBe(expectedMessage);
  },
);
