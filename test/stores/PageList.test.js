import {describePageSummary} from '../../src/utils/page_summaries';
import {launchReader} from '../fixtures/app';
import {createNames, describeChecklist} from '../fixtures/checklists';
import {describeNotes, describePages} from '../fixtures/library_descriptions';

const LINK = {kind: 'link', url: 'https://example.org'};

async function loadSummary({book, page}) {
  await book.pageList.requestSummary(page.id);
  return book.pageList.getSummary(page.id);
}

test.each([
  [{title: 'T', html: '<p>a</p><p>b</p>'}, 'T', 'a b'],
  [{html: '<p></p><p>a &lt; b</p><p>c</p>'}, 'a < b', 'c'],
  [{html: '<p>a</p>'}, 'a', 'Text note'],
  [{html: ''}, 'Text note', 'No text yet'],
  [{clips: []}, 'Voice note', 'No recordings yet'],
  [
    {title: 'T', clips: [{durationMs: 60000}, {durationMs: 5000}]},
    'T',
    '2 recordings · 1:05',
  ],
  [{items: []}, 'Checklist', 'No items yet'],
  [
    {items: [{text: 'a', done: true}, {text: 'b'}], attachments: [LINK]},
    'a',
    '1 of 2 done · 1 attachment',
  ],
])(
  'the page %j is listed as "%s" and "%s"',
  async (description, heading, detail) => {
    const app = await launchReader(describePages([description]));

    const summary = await loadSummary(app);

    expect(describePageSummary(summary)).toEqual({heading, detail});
  },
);

test('a summary holds only the start of a large note', async () => {
  const app = await launchReader(
    describePages([{html: `<p>${'a'.repeat(1000000)}</p>`}]),
  );

  const {excerpt} = await loadSummary(app);

  expect(excerpt).toHaveLength(240);
});

test('a summary holds only the first items of a long checklist', async () => {
  const app = await launchReader(describeChecklist(...createNames('Item', 20)));

  const {firstItems} = await loadSummary(app);

  expect(firstItems.map(item => item.text)).toEqual(createNames('Item', 7));
});

test('a summary includes an edit that was still pending', async () => {
  const app = await launchReader(describeNotes('A'));
  app.page.setTitle('Renamed');

  const {title} = await loadSummary(app);

  expect(title).toBe('Renamed');
});

test('summaries that are requested together share one query', async () => {
  const {book, services} = await launchReader(describeNotes('A', 'B', 'C'));
  const execute = jest.spyOn(services.database, 'execute');

  await Promise.all(book.pageIds.map(id => book.pageList.requestSummary(id)));

  expect(execute).toHaveBeenCalledTimes(1);
});

test.each([
  [null, [1, 2, 3, 4]],
  [{fromIndex: 2, toIndex: 0}, [2, 3, 1, 4]],
  [{fromIndex: 1, toIndex: 3}, [1, 4, 2, 3]],
  [{fromIndex: 1, toIndex: 1}, [1, 2, 3, 4]],
])(
  'the pending move %j numbers the rows %j',
  async (pendingMove, expectedNumbers) => {
    const {book} = await launchReader(describeNotes('A', 'B', 'C', 'D'));

    book.pageList.setPendingMove(pendingMove);

    expect([0, 1, 2, 3].map(book.pageList.getPageNumber)).toEqual(
      expectedNumbers,
    );
  },
);
