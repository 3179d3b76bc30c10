import {hasReachedUndoLimit} from './undo_limit';

const TOOLBAR_HEADING_LEVEL = 2;
const LIST_TYPES = ['bulletList', 'orderedList'];

const COMMANDS = {
  undo: chain => chain.undo(),
  redo: chain => chain.redo(),
  bold: chain => chain.toggleBold(),
  italic: chain => chain.toggleItalic(),
  strike: chain => chain.toggleStrike(),
  highlight: chain => chain.toggleHighlight(),
  heading: (chain, editor) =>
    editor.isActive('heading')
      ? chain.setParagraph()
      : chain.setHeading({level: TOOLBAR_HEADING_LEVEL}),
  bulletList: chain => chain.toggleBulletList(),
  orderedList: chain => chain.toggleOrderedList(),
  indent: chain => chain.sinkListItem('listItem'),
  outdent: chain => chain.liftListItem('listItem'),
};

export function runCommand(editor, commandName) {
  editor.view.focus();
  COMMANDS[commandName](editor.chain(), editor).run();
}

function getInnermostListType({$from}) {
  for (let depth = $from.depth; depth > 0; depth--) {
    const typeName = $from.node(depth).type.name;
    if (LIST_TYPES.includes(typeName)) {
      return typeName;
    }
  }
  return null;
}

/** Returns `{activeCommands, disabledCommands}` for the current selection. */
export function getToolbarState(editor) {
  const listType = getInnermostListType(editor.state.selection);
  const activeFormats = [
    'bold',
    'italic',
    'strike',
    'highlight',
    'heading',
  ].filter(name => editor.isActive(name));
  const dryRun = editor.can();
  const availability = {
    undo: dryRun.undo() && !hasReachedUndoLimit(editor.state),
    redo: dryRun.redo(),
    indent: listType !== null && dryRun.sinkListItem('listItem'),
  };
  return {
    activeCommands: listType ? [...activeFormats, listType] : activeFormats,
    disabledCommands: Object.keys(availability).filter(
      name => !availability[name],
    ),
  };
}
