import {BACKUP_SCHEMA} from './001_backup';
import {LIBRARY_SCHEMA} from './001_library';
import {MEDIA_SCHEMA} from './001_media';
import {SEARCH_SCHEMA} from './001_search';

/**
 * MIGRATIONS[n] holds the statements that take `user_version` from n to n + 1.
 * A released migration never changes: append a new one.
 */
export const MIGRATIONS = [
  [...LIBRARY_SCHEMA, ...MEDIA_SCHEMA, ...SEARCH_SCHEMA, ...BACKUP_SCHEMA],
];
