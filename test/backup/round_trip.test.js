import fc from 'fast-check';
import {CHUNK_BYTES} from '../../src/backup/text_chunks';
import {MAX_NOTE_BYTES} from '../../src/utils/note_format';
import {launchApp} from '../fixtures/app';
import {
  exportBackup,
  interceptStatements,
  readLibrary,
  restoreBackup,
} from '../fixtures/backup';
import {describePages} from '../fixtures/library_descriptions';

const SEED = 20270108;

const character = fc.oneof(
  fc.constantFrom(...'"\\{}[],:\n\t\u0001\u2028\ufeff\'%'),
  fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
);
const text = fc.string({unit: character, maxLength: 20});
const name = fc.string({unit: character, minLength: 1, maxLength: 20});
const content = fc.option(fc.uint8Array({maxLength: 40}), {nil: undefined});

function generateList(arbitrary) {
  return fc.array(arbitrary, {maxLength: 3});
}

const attachment = fc.oneof(
  fc.record({
    kind: fc.constant('link'),
    url: fc.webUrl(),
    title: fc.option(text),
  }),
  fc.record({
    kind: fc.constantFrom('image', 'audio', 'pdf'),
    extension: fc.constantFrom('jpg', 'mp3', 'pdf'),
    title: fc.option(text),
    sizeBytes: fc.option(fc.nat()),
    content,
  }),
);
const pageFields = {
  title: fc.option(text),
  zoom: fc.integer({min: 100, max: 300}).map(percentage => percentage / 100),
  attachments: generateList(attachment),
};
const page = fc.oneof(
  fc.record({...pageFields, html: text}),
  fc.record({
    ...pageFields,
    items: generateList(fc.record({text, done: fc.boolean()})),
  }),
  fc.record({
    ...pageFields,
    clips: generateList(fc.record({durationMs: fc.nat(), content})),
  }),
);
const book = fc.record({
  name: fc.oneof(fc.constant('Linked'), name),
  isStarred: fc.boolean(),
  pages: generateList(page),
});
const reminderFields = {
  label: name,
  startAt: fc.constantFrom('2026-01-31T23:59', '2040-02-29T00:00'),
  enabled: fc.boolean(),
  bookName: fc.constantFrom('Linked', undefined),
};
const reminder = fc.oneof(
  fc.record({...reminderFields, repeat: fc.constantFrom('none', 'daily')}),
  fc.record({
    ...reminderFields,
    repeat: fc.constant('weekly'),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
  }),
  fc.record({
    ...reminderFields,
    repeat: fc.constant('monthly'),
    monthDay: fc.integer({min: 1, max: 31}),
  }),
  fc.record({
    ...reminderFields,
    repeat: fc.constant('everyNDays'),
    intervalDays: fc.integer({min: 1, max: 365}),
  }),
);
const library = fc.record({
  categories: generateList(fc.record({name, books: generateList(book)})),
  reminders: generateList(reminder),
});

async function expectRoundTrip(description) {
  const sourceApp = await launchApp(description);
  const targetApp = await launchApp();

  await restoreBackup(targetApp, await exportBackup(sourceApp));

  expect(targetApp.store.restore.error).toBeNull();
  expect(await readLibrary(targetApp)).toEqual(await readLibrary(sourceApp));
}

test(
  'a random library restores on a fresh install with equal rows and identical files',
  () =>
    fc.assert(fc.asyncProperty(library, expectRoundTrip), {
      seed: SEED,
      numRuns: 40,
    }),
  120000,
);

test('an empty library restores', () => expectRoundTrip({categories: []}));

test.each([0, 1, 2, 3])(
  'emoji across a read chunk are intact at byte offset %s',
  offset =>
    expectRoundTrip(
      describePages([
        {html: 'a'.repeat(offset) + '🧬'.repeat(CHUNK_BYTES / 4)},
      ]),
    ),
);

test('a note at the size limit restores, even when JSON escapes every character', () =>
  expectRoundTrip(describePages([{html: '"\\'.repeat(MAX_NOTE_BYTES / 2)}])));

test(
  'more rows than one statement can bind restore',
  () => expectRoundTrip(describePages([{items: Array(7000).fill({text: ''})}])),
  60000,
);

describe('a 4 MB data.json', () => {
  const description = describePages(Array(100).fill({html: 'a'.repeat(20000)}));

  test('is written in pieces under 1 MB', async () => {
    const app = await launchApp(description);
    const appendText = jest.spyOn(app.services.fileSystem, 'appendText');

    await exportBackup(app);

    const lengths = appendText.mock.calls.map(([, piece]) => piece.length);
    expect(Math.max(...lengths)).toBeLessThan(1024 * 1024);
  });

  test('is inserted while it is read', async () => {
    const archive = await exportBackup(await launchApp(description));
    const app = await launchApp();
    const readText = jest.spyOn(app.services.fileSystem, 'readText');
    const readCounts = new Set();
    interceptStatements(app, sql => {
      if (sql.startsWith('INSERT INTO note_contents')) {
        readCounts.add(readText.mock.calls.length);
      }
    });

    await restoreBackup(app, archive);

    expect(readCounts.size).toBe(8);
  });
});
