import {getEnv} from 'mobx-state-tree';

/** Returns the root store. Open books and pages are separate trees, so `getRoot` cannot. */
export function getStores(node) {
  return getEnv(node).getRootStore();
}

/**
 * Runs `operation` for a user's command and shows its error in the snackbar.
 * Resolves with whether it succeeded, and never rejects.
 */
export async function runOperation(node, operation) {
  const {notices} = getStores(node);
  try {
    await operation();
    return true;
  } catch (error) {
    notices.showError(error);
    return false;
  }
}

/** `runOperation` for one database transaction. */
export function commitTransaction(node, runStatements) {
  const {database} = getEnv(node);
  return runOperation(node, () => database.runTransaction(runStatements));
}
