import fc from 'fast-check';
import {launchApp} from '../fixtures/app';
import {listOtherFiles, readLibrary} from '../fixtures/backup';
import {setClock} from '../fixtures/clock';
import {runSearch} from '../fixtures/search';
import {
  createModel,
  findMatchingPageIds,
  listReminders,
  selectElement,
} from './model/library_model';
import {LIBRARY_STEPS} from './model/library_steps';
import {PAGE_STEPS} from './model/page_steps';
import {buildStoredSnapshot, readDisplayedSnapshot} from './snapshots';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 10);
const MAX_STEP_COUNT = 100;
// Leaves time to shrink a failing sequence.
const TIMEOUT_MS = RUN_COUNT * 30000;
const DURABILITY_LIMIT_MS = 800;

/** "ox" is too short for the trigram index, so its search scans the text. */
const WORDS = ['mitosis', 'café', '文件目录', 'ox'];

/**
 * A step is `{listTargets?(model), run(model, app, input)}`, and changes both the
 * model and the app. It is skipped while `listTargets` is empty.
 */
const STEPS = {...LIBRARY_STEPS, ...PAGE_STEPS};

/** `[stepName, repeatCount]` pairs that give each sequence every kind of entity. */
const INITIAL_STEPS = [
  ['createCategory', 3],
  ['createBook', 4],
  ['addPage', 9],
  ['editNote', 2],
  ['addItem', 7],
  ['recordClip', 4],
  ['addFile', 3],
  ['addLink', 3],
  ['toggleStar', 3],
  ['createReminder', 2],
  ['createBackup', 1],
];

const inputArbitrary = fc.record({
  targetChoice: fc.nat(59),
  childChoice: fc.nat(59),
  choice: fc.nat(59),
  text: fc
    .shuffledSubarray(WORDS, {minLength: 1, maxLength: 2})
    .map(words => words.join(' ')),
});

async function runStep(step, model, app, {targetChoice, ...input}) {
  const target = selectElement(step.listTargets?.(model) ?? [], targetChoice);
  await step.run(model, app, {...input, target});
  await jest.advanceTimersByTimeAsync(DURABILITY_LIMIT_MS);
}

async function createInitialState() {
  const model = createModel();
  const app = await launchApp();
  for (const [stepName, repeatCount] of INITIAL_STEPS) {
    for (let index = 0; index < repeatCount; index++) {
      await runStep(STEPS[stepName], model, app, {
        targetChoice: index,
        childChoice: index,
        choice: index,
        text: selectElement(WORDS, index),
      });
    }
  }
  return {model, real: app};
}

async function assertFiles(app, tables) {
  const filePaths = [...tables.voice_clips, ...tables.attachments]
    .map(row => row.filePath)
    .filter(filePath => filePath !== null);
  expect(Object.keys(tables.files).sort()).toEqual(filePaths.sort());
  expect(await listOtherFiles(app)).toEqual([
    app.store.backup.archive.fileName,
  ]);
}

async function assertSearchResults(model, app) {
  for (const word of WORDS) {
    const {results} = await runSearch(app, word);
    const expectedPageIds = findMatchingPageIds(model, word).sort();
    expect(results.pages.map(page => page.pageId).sort()).toEqual(
      expectedPageIds,
    );
    expect(results.pageCount).toBe(expectedPageIds.length);
  }
}

function assertNotifications(model, {services}) {
  const notifications = services.notificationScheduler.listPending();
  const enabledReminders = listReminders(model).filter(({enabled}) => enabled);
  expect(notifications.length > 0).toBe(enabledReminders.length > 0);
  for (const {title, data} of notifications) {
    expect(model.library.remindersById[data.reminderId]).toMatchObject({
      label: title,
      bookId: data.bookId ?? null,
      enabled: true,
    });
  }
}

async function assertInvariants(model, app) {
  const tables = await readLibrary(app);
  expect(buildStoredSnapshot(tables)).toEqual(model.library);
  expect(await readDisplayedSnapshot(app, tables.files)).toEqual(model.library);
  expect(await app.database.execute('PRAGMA foreign_key_check')).toEqual([]);
  await assertFiles(app, tables);
  await assertSearchResults(model, app);
  assertNotifications(model, app);
}

function createCommandArbitrary(stepName, executedStepNames) {
  const step = STEPS[stepName];
  return inputArbitrary.map(input => ({
    check: model => step.listTargets?.(model).length !== 0,
    async run(model, app) {
      executedStepNames.add(stepName);
      await runStep(step, model, app, input);
      await assertInvariants(model, app);
    },
    toString: () => `${stepName}(${JSON.stringify(input)})`,
  }));
}

test(
  'the app equals the model after each step of random sequences',
  async () => {
    setClock('2027-01-11T08:00');
    const executedStepNames = new Set();
    const commandsArbitrary = fc.commands(
      Object.keys(STEPS).map(stepName =>
        createCommandArbitrary(stepName, executedStepNames),
      ),
      {maxCommands: MAX_STEP_COUNT, size: 'max'},
    );

    await fc.assert(
      fc.asyncProperty(commandsArbitrary, commands =>
        fc.asyncModelRun(createInitialState, commands),
      ),
      {
        seed: SEED,
        numRuns: RUN_COUNT,
        unbiased: true,
        includeErrorInReport: true,
      },
    );

    expect(executedStepNames).toEqual(new Set(Object.keys(STEPS)));
  },
  TIMEOUT_MS,
);
