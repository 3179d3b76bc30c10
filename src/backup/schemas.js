import {lightFormat} from 'date-fns/lightFormat';
import {z} from 'zod';
import {AppError} from '../utils/app_error';
import {hasWebScheme} from '../utils/note_format';
import {MAX_ZOOM, MIN_ZOOM} from '../utils/zoom';

// No rule here may be stricter than what the app stores, or a library could be
// backed up but not restored. Unknown keys are dropped. Rules that span several
// fields are the tables' CHECK constraints.

const WALL_CLOCK_LENGTH = '2027-01-11T07:30'.length;
const UTC_OFFSET = /(Z|[+-]\d\d:\d\d)$/;

function toWallClockTime(text) {
  return UTC_OFFSET.test(text)
    ? lightFormat(new Date(text), "yyyy-MM-dd'T'HH:mm")
    : text.slice(0, WALL_CLOCK_LENGTH);
}

function allowNull(schema) {
  return schema.nullable().default(null);
}

const id = z.string().regex(/^[\w.:-]{1,128}$/);
const name = z.string().min(1);
const nonNegativeInteger = z.int().min(0);
const zoom = z.number().min(MIN_ZOOM).max(MAX_ZOOM);
const filePath = z.string().regex(/^media\/\w[\w.-]{0,200}$/);
const timestamp = z.iso
  .datetime({offset: true})
  .overwrite(text => new Date(text).toJSON());

/** The schema of one element of each array in data.json. */
export const ENTITY_SCHEMAS = {
  categories: z.object({
    id,
    name,
    sortIndex: nonNegativeInteger,
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  books: z.object({
    id,
    categoryId: id,
    name,
    color: z.string().regex(/^#[0-9a-f]{6}$/i),
    sortIndex: nonNegativeInteger,
    inRevisionQueue: z.boolean(),
    revisionIndex: allowNull(nonNegativeInteger),
    lastPageIndex: nonNegativeInteger,
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  pages: z.object({
    id,
    bookId: id,
    type: z.enum(['note', 'voice', 'checklist']),
    title: allowNull(z.string()),
    sortIndex: nonNegativeInteger,
    zoom,
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  noteContents: z.object({
    pageId: id,
    html: z.string(),
    plainText: z.string(),
    revision: nonNegativeInteger,
  }),
  voiceClips: z.object({
    id,
    pageId: id,
    filePath,
    durationMs: nonNegativeInteger,
    sortIndex: nonNegativeInteger,
    createdAt: timestamp,
  }),
  checklistItems: z.object({
    id,
    pageId: id,
    text: z.string(),
    done: z.boolean(),
    sortIndex: nonNegativeInteger,
  }),
  attachments: z.object({
    id,
    pageId: id,
    kind: z.enum(['link', 'image', 'audio', 'pdf']),
    url: allowNull(z.string().refine(hasWebScheme)),
    title: allowNull(z.string()),
    filePath: allowNull(filePath),
    mimeType: allowNull(z.string()),
    sizeBytes: allowNull(nonNegativeInteger),
    sortIndex: nonNegativeInteger,
    createdAt: timestamp,
  }),
  reminders: z.object({
    id,
    label: name,
    startAt: z.iso
      .datetime({local: true, offset: true})
      .transform(toWallClockTime),
    repeat: z.enum(['none', 'daily', 'weekly', 'monthly', 'everyNDays']),
    weekdays: z.array(z.int().min(1).max(7)).default([]),
    monthDay: allowNull(z.int().min(1).max(31)),
    intervalDays: allowNull(z.int().min(1).max(365)),
    bookId: allowNull(id),
    enabled: z.boolean(),
    scheduledIds: z.array(z.string()).default([]),
    nextFireAt: allowNull(timestamp),
  }),
};

/** data.json with each of its arrays emptied. */
export const OUTLINE_SCHEMA = z.object({
  ...Object.fromEntries(
    Object.keys(ENTITY_SCHEMAS).map(collection => [collection, z.tuple([])]),
  ),
  settings: z.object({defaultZoom: zoom.default(MIN_ZOOM)}),
});

export const MANIFEST_SCHEMA = z.object({
  formatVersion: z.int().min(1),
  createdAt: timestamp,
  counts: z.object({
    categories: nonNegativeInteger,
    books: nonNegativeInteger,
    pages: nonNegativeInteger,
    attachments: nonNegativeInteger,
    clips: nonNegativeInteger,
    reminders: nonNegativeInteger,
  }),
  checksum: z.string().toLowerCase(),
});

/** Returns the parsed `value`. `source` names it in the error message. */
export function parseWithSchema(schema, value, source) {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new AppError(
      path.at(-1) === 'filePath' ? 'BACKUP_UNSAFE_PATH' : 'BACKUP_INVALID_DATA',
      `${[source, ...path].join('.')}: ${message}`,
    );
  }
  return result.data;
}
