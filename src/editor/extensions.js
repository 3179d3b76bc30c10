import {
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CodeBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HighlightBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  StrikeBridge,
} from '@10play/tentap-editor/web';
import {hasWebScheme} from '../utils/note_format';
import {MAX_UNDO_STEPS} from './undo_limit';

const AUTOMATIC_DIRECTION = {HTMLAttributes: {dir: 'auto'}};

/** The schema has a node or a mark for each of ALLOWED_TAGS, and nothing else. */
export const EXTENSIONS = [
  CoreBridge.tiptapExtension,
  ...CoreBridge.tiptapExtensionDeps,
  HardBreakBridge.tiptapExtension,
  HeadingBridge.tiptapExtension.configure({levels: [1, 2, 3]}),
  BlockquoteBridge.tiptapExtension.configure(AUTOMATIC_DIRECTION),
  BulletListBridge.tiptapExtension.configure(AUTOMATIC_DIRECTION),
  OrderedListBridge.tiptapExtension.configure(AUTOMATIC_DIRECTION),
  ListItemBridge.tiptapExtension,
  // Text typed after a link is not part of it, and a pasted URL replaces the selection.
  LinkBridge.tiptapExtension
    .extend({inclusive: false})
    .configure({isAllowedUri: hasWebScheme, linkOnPaste: false}),
  HighlightBridge.tiptapExtension.configure({multicolor: false}),
  BoldBridge.tiptapExtension,
  ItalicBridge.tiptapExtension,
  StrikeBridge.tiptapExtension,
  // By default code excludes every other mark, which would drop a link around it.
  CodeBridge.tiptapExtension.extend({excludes: 'code'}),
  HistoryBridge.tiptapExtension.configure({depth: MAX_UNDO_STEPS}),
];
