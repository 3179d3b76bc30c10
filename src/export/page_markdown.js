import {gfmStrikethroughToMarkdown} from 'mdast-util-gfm-strikethrough';
import {gfmTaskListItemToMarkdown} from 'mdast-util-gfm-task-list-item';
import {toMarkdown} from 'mdast-util-to-markdown';
import {convertNoteHtml} from './note_markdown';

const MARKDOWN_OPTIONS = {
  bullet: '-',
  resourceLink: true,
  extensions: [gfmStrikethroughToMarkdown(), gfmTaskListItemToMarkdown()],
  // Many renderers would read these as a table and as mathematics.
  unsafe: ['|', '$'].map(character => ({character, inConstruct: 'phrasing'})),
};

function createText(value) {
  return {type: 'text', value};
}

function createListItem(inlineNode, checked) {
  return {
    type: 'listItem',
    checked,
    children: [{type: 'paragraph', children: [inlineNode]}],
  };
}

function createList(listItems) {
  return listItems.length === 0
    ? []
    : [{type: 'list', spread: false, children: listItems}];
}

function createHeading(depth, text) {
  return {type: 'heading', depth, children: [createText(text)]};
}

function createLinkItem({label, url}) {
  return createListItem(
    url === null
      ? createText(`${label} (file missing)`)
      : {type: 'link', url, children: [createText(label)]},
  );
}

function createLinkSection(title, links) {
  return links.length === 0
    ? []
    : [createHeading(2, title), ...createList(links.map(createLinkItem))];
}

/** A link is `{label, url}`, with a null `url` for a missing file. */
export function formatPageMarkdown({
  title,
  html,
  items,
  clipLinks,
  attachmentLinks,
}) {
  const taskItems = items
    .filter(item => item.text.trim() !== '')
    .map(item =>
      createListItem(createText(item.text.trim()), Boolean(item.done)),
    );
  const children = [
    ...(title ? [createHeading(1, title)] : []),
    ...convertNoteHtml(html),
    ...createList(taskItems),
    ...createLinkSection('Recordings', clipLinks),
    ...createLinkSection('Attachments', attachmentLinks),
  ];
  return toMarkdown({type: 'root', children}, MARKDOWN_OPTIONS);
}
