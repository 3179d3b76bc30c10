import {getButton, tapButton} from '../e2e/support/app';
import {editItem, getCheckbox} from '../e2e/support/checklist';
import {expectRowAbove, startDrag} from '../e2e/support/gestures';
import {launchReader} from '../e2e/support/reader';
import {launchRevision} from '../e2e/support/revision';
import {expect} from '../e2e/support/test';
import {
  describePages,
  describeStarredBook,
} from '../fixtures/library_descriptions';
import {defineState} from './support/define_state';

const ITEMS = [
  {text: 'Read chapter 9', done: true},
  {text: 'Redraw the Krebs cycle', done: true},
  {text: 'Past paper, section B, under timed conditions'},
  {text: 'Ask about uncoupling proteins'},
  {text: 'Book a study room'},
];

async function openChecklist(page, fields) {
  await launchReader(
    page,
    describePages([{title: 'Before the exam', items: ITEMS, ...fields}]),
  );
  await expect(getButton(page, 'Add item')).toBeAttached();
}

defineState('checklist_empty', async page => {
  await openChecklist(page, {items: []});
  await expect(page.getByText('No items yet')).toBeVisible();
});

defineState(
  'checklist_part_done',
  async page => {
    await openChecklist(page);
    await expect(page.getByText('2 of 5 done')).toBeVisible();
  },
  {isMainScreen: true},
);

defineState('checklist_all_done', async page => {
  await openChecklist(page, {
    items: ITEMS.map(item => ({...item, done: true})),
  });
  await expect(page.getByText('5 of 5 done')).toBeVisible();
});

defineState('checklist_editing', async page => {
  await openChecklist(page);
  await editItem(page, 'Book a study room');
  await expect(getButton(page, 'Delete item')).toBeVisible();
});

defineState('checklist_item_deleted', async page => {
  await openChecklist(page);
  await editItem(page, 'Book a study room');
  await tapButton(page, 'Delete item');
  await expect(getButton(page, 'Undo')).toBeVisible();
});

defineState('checklist_dragging', async page => {
  await openChecklist(page);
  await startDrag(
    page,
    getButton(page, 'Reorder Book a study room'),
    getButton(page, 'Reorder Redraw the Krebs cycle'),
  );
  await expectRowAbove(
    getCheckbox(page, 'Book a study room'),
    getCheckbox(page, 'Ask about uncoupling proteins'),
  );
});

defineState('checklist_zoomed', async page => {
  await openChecklist(page, {zoom: 2});
  await expect(getCheckbox(page, 'Read chapter 9')).toBeChecked();
});

defineState('checklist_read_only', async page => {
  const pages = [{title: 'Before the exam', items: ITEMS}];
  await launchRevision(page, describeStarredBook(pages));
  await expect(getCheckbox(page, 'Read chapter 9')).toBeDisabled();
});
