import {launchApp, relaunchApp} from '../fixtures/app';
import {
  exportBackup,
  listOtherFiles,
  readLibrary,
  restoreBackup,
} from '../fixtures/backup';
import {buildArchive, unzipEntries} from '../fixtures/backup_archives';
import {describeFullLibrary} from '../fixtures/backup_library';

const TIMEOUT_MS = 180000;

const METHODS_BY_SERVICE = {
  database: ['execute'],
  documentPicker: ['copyPickedFile'],
  fileSystem: [
    'appendText',
    'exists',
    'getFileSize',
    'getFreeSpace',
    'listDirectory',
    'makeDirectory',
    'moveFile',
    'readBytes',
    'readText',
    'remove',
    'writeBlob',
  ],
  hasher: ['hashFile'],
  zipArchive: ['createArchive', 'extractArchive', 'listEntries'],
};

const FAULT_MODES = {
  'one call fails': (callIndex, faultIndex) => callIndex === faultIndex,
  'the app is killed at a call': (callIndex, faultIndex) =>
    callIndex >= faultIndex,
};

/** Fails the calls for which `shouldFail(callIndex)`. Resolves with whether any did. */
async function runWithFaults({services}, shouldFail, runOperation) {
  let callIndex = 0;
  let hasFailed = false;
  for (const [serviceName, methodNames] of Object.entries(METHODS_BY_SERVICE)) {
    for (const methodName of methodNames) {
      const callMethod = services[serviceName][methodName];
      services[serviceName][methodName] = async (...args) => {
        if (shouldFail(callIndex++)) {
          hasFailed = true;
          throw new Error(`injected fault in ${serviceName}.${methodName}`);
        }
        return callMethod(...args);
      };
    }
  }
  await runOperation();
  return hasFailed;
}

/** Calls `runTrial` for each fault index, until it resolves with false because no call failed. */
async function runTrials(isFaulty, runTrial) {
  let faultIndex = 0;
  while (await runTrial(callIndex => isFaulty(callIndex, faultIndex))) {
    faultIndex++;
  }
  expect(faultIndex).toBeGreaterThan(50);
}

describe.each(Object.entries(FAULT_MODES))('wherever %s', (mode, isFaulty) => {
  test(
    'a restore leaves the whole library that it reports, and no other file',
    async () => {
      const archive = buildArchive();
      const referenceApp = await launchApp();
      await restoreBackup(referenceApp, archive);
      const newLibrary = await readLibrary(referenceApp);

      await runTrials(isFaulty, async shouldFail => {
        const app = await launchApp(describeFullLibrary());
        const oldLibrary = await readLibrary(app);

        const hasFailed = await runWithFaults(app, shouldFail, () =>
          restoreBackup(app, archive),
        );

        const expectedLibrary = app.store.restore.result
          ? newLibrary
          : oldLibrary;
        const relaunchedApp = await relaunchApp(app);
        expect(await readLibrary(relaunchedApp)).toEqual(expectedLibrary);
        expect(await listOtherFiles(relaunchedApp)).toEqual([]);
        return hasFailed;
      });
    },
    TIMEOUT_MS,
  );

  test(
    'a backup leaves the library whole, and exactly one complete zip',
    async () => {
      await runTrials(isFaulty, async shouldFail => {
        const app = await launchApp(describeFullLibrary());
        const expectedLibrary = await readLibrary(app);
        await exportBackup(app);

        const hasFailed = await runWithFaults(
          app,
          shouldFail,
          app.store.backup.createBackup,
        );

        const relaunchedApp = await relaunchApp(app);
        await relaunchedApp.store.backup.shareArchive();
        const [{blob}] = relaunchedApp.services.shareSheet.sharedItems;
        expect(
          Object.keys(unzipEntries(await blob.arrayBuffer())),
        ).toHaveLength(4);
        expect(await listOtherFiles(relaunchedApp)).toHaveLength(1);
        expect(await readLibrary(relaunchedApp)).toEqual(expectedLibrary);
        return hasFailed;
      });
    },
    TIMEOUT_MS,
  );
});
