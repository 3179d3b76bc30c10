import {wrap} from 'comlink';
import {addFullDiskControl} from '../../test/fakes/full_disk';

/** SQLite in WebAssembly, in a worker, stored in the origin's private file system. */
export function createBrowserDatabase() {
  const worker = wrap(new Worker('/database_worker.js', {type: 'module'}));
  return addFullDiskControl({
    open: () => worker.open(),
    execute: (sql, parameters) => worker.execute(sql, parameters),
    deleteDatabase: () => worker.deleteDatabase(),
  });
}
