import {
  chooseMenuItem,
  getButton,
  launchApp,
  tapButton,
} from '../e2e/support/app';
import {expectRowAbove, startDrag, swipeBy} from '../e2e/support/gestures';
import {getBookRow, launchSampleReader} from '../e2e/support/reader';
import {expect} from '../e2e/support/test';
import {describeBooks} from '../fixtures/library_descriptions';
import {defineState} from './support/define_state';

const LONG_NAME =
  'Principles of Cardiovascular and Respiratory Physiology, II.';

defineState(
  'library_first_launch',
  async page => {
    await launchApp(page);
    await expect(page.getByText('Create your first category')).toBeVisible();
  },
  {isMainScreen: true},
);

defineState(
  'library_filled',
  async page => {
    await launchSampleReader(page);
    await tapButton(page, 'Back');
    await expect(
      getButton(page, 'Continue Cell Biology, page 3'),
    ).toBeVisible();
  },
  {isMainScreen: true},
);

defineState('library_empty_and_collapsed_categories', async page => {
  await launchApp(
    page,
    describeBooks({
      Medicine: [],
      Spanish: ['Irregular Verbs'],
      Work: ['Ward Handover'],
    }),
  );
  await tapButton(page, 'Spanish, 1 book');
  await expect(getBookRow(page, 'Irregular Verbs')).toBeHidden();
});

defineState('library_dragging', async page => {
  await launchApp(page, 'sample');
  await startDrag(page, getBookRow(page, 'Anatomy of the Thorax'), {
    x: 180,
    y: 315,
  });
  await expectRowAbove(
    getBookRow(page, 'Anatomy of the Thorax'),
    getBookRow(page, 'Pharmacology'),
  );
});

defineState('library_swipe_actions', async page => {
  await launchApp(page, 'sample');
  await swipeBy(page, getBookRow(page, 'Pharmacology'), {x: -130});
  await expect(getButton(page, 'Edit')).toBeVisible();
});

defineState(
  'library_long_names',
  async page => {
    await launchApp(
      page,
      describeBooks({
        [LONG_NAME]: [LONG_NAME, 'W'.repeat(60), '🧬 Genetics', '中国历史'],
      }),
    );
    await expect(getBookRow(page, 'W'.repeat(60))).toBeInViewport({ratio: 1});
  },
  {isMainScreen: true},
);

defineState('library_category_menu', async page => {
  await launchApp(page, 'sample');
  await tapButton(page, 'Options for Spanish');
  await expect(page.getByRole('menu')).toBeVisible();
});

defineState('category_editor_new', async page => {
  await launchApp(page);
  await tapButton(page, 'New category');
  await expect(page.getByRole('dialog', {name: 'New category'})).toBeVisible();
});

defineState('category_editor_invalid_name', async page => {
  await launchApp(page, 'sample');
  await chooseMenuItem(page, 'Options for Spanish', 'Rename');
  await page.getByLabel('Category name').fill(`${LONG_NAME} Part 2`);
  await tapButton(page, 'Save');
  await expect(page.getByText('Use 60 characters or fewer.')).toBeVisible();
});

defineState('category_delete_confirmation', async page => {
  await launchApp(page, 'sample');
  await chooseMenuItem(page, 'Options for Spanish', 'Delete');
  await expect(getButton(page, 'Delete category')).toBeVisible();
});

defineState('book_editor_new', async page => {
  await launchApp(page, 'sample');
  await tapButton(page, 'Add book to Spanish');
  await expect(page.getByRole('dialog', {name: 'New book'})).toBeVisible();
});

defineState(
  'book_editor_edit',
  async page => {
    await launchApp(page, 'sample');
    await swipeBy(page, getBookRow(page, 'Cell Biology'), {x: -130});
    await tapButton(page, 'Edit');
    await expect(page.getByRole('dialog', {name: 'Edit book'})).toBeVisible();
  },
  {isMainScreen: true},
);
