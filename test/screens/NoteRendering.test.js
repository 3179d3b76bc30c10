import {act, screen} from '@testing-library/react-native';
import {connectEditorPage} from '../fixtures/editor';
import {describeNotes} from '../fixtures/library_descriptions';
import {pressButton, renderApp} from '../fixtures/rendering';

const FIRST_EDIT = {
  type: 'blocksReplaced',
  documentId: 0,
  sequenceNumber: 1,
  blocks: ['<p>a</p>'],
};

const SECOND_EDIT = {
  type: 'blocksSpliced',
  documentId: 0,
  sequenceNumber: 2,
  startIndex: 0,
  deleteCount: 1,
  blocks: ['<p>ab</p>'],
};

async function renderEditor() {
  const {store} = await renderApp(describeNotes('First', 'Second'));
  await pressButton('Biology, 2 pages');
  await screen.findByDisplayValue('First');
  // Autosave commits only when a test asks for it.
  jest.useFakeTimers();
  const {book} = store.reader;
  const {emitMessage} = connectEditorPage(book);
  await act(async () => book.editNote(book.currentPage));
  return {store, emitMessage};
}

/**
 * Resolves with the names of the outermost components that `action` renders.
 * A component has rendered if one of its children has a new props object.
 */
async function listRenderedComponents(action) {
  const root = screen.UNSAFE_root;
  const previousProps = new Set(
    root.findAll(() => true).map(instance => instance.props),
  );
  const findRenderedNames = instance => {
    const children = instance.children.filter(child => child.props);
    return children.every(child => previousProps.has(child.props))
      ? children.flatMap(findRenderedNames)
      : [instance.type.name];
  };

  await act(async () => action());
  return findRenderedNames(root);
}

test('the first unsaved edit renders only the save status', async () => {
  const {emitMessage} = await renderEditor();

  const names = await listRenderedComponents(() => emitMessage(FIRST_EDIT));

  expect(names).toEqual(['SaveStatus']);
});

test('a further unsaved edit renders nothing', async () => {
  const {emitMessage} = await renderEditor();
  await act(async () => emitMessage(FIRST_EDIT));

  const names = await listRenderedComponents(() => emitMessage(SECOND_EDIT));

  expect(names).toEqual([]);
});

test('an autosave renders only the save status', async () => {
  const {store, emitMessage} = await renderEditor();
  await act(async () => emitMessage(FIRST_EDIT));

  const names = await listRenderedComponents(store.autosave.flushEdits);

  expect(names).toEqual(['SaveStatus']);
});

test('a change of format at the caret renders only the toolbar', async () => {
  const {emitMessage} = await renderEditor();

  const names = await listRenderedComponents(() =>
    emitMessage({
      type: 'toolbarChanged',
      toolbarState: {activeCommands: ['bold'], disabledCommands: []},
    }),
  );

  expect(names).toEqual(['EditorToolbar']);
});
