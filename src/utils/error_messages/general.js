export const GENERAL_MESSAGES = {
  UNEXPECTED: () => ({
    title: 'Something went wrong',
    message: 'Try again. If it keeps happening, close and reopen the app.',
  }),
  STORAGE_FULL: () => ({
    title: 'Your phone is out of space',
    message: 'Free up some space, then try again.',
  }),
  DATABASE_OPEN_FAILED: () => ({
    title: 'Your notes can’t be opened',
    message:
      'Nothing has been changed or deleted. Try again, or restart your phone. Don’t uninstall the app: that would erase your notes.',
  }),
  DATABASE_TOO_NEW: () => ({
    title: 'Update the app to open your notes',
    message:
      'They were saved by a newer version of Notebook Pages. Nothing has been changed or deleted.',
  }),
  NAME_EMPTY: () => ({title: 'Name needed', message: 'Enter a name.'}),
  NAME_TOO_LONG: ({maxLength}) => ({
    title: 'Too long',
    message: `Use ${maxLength} characters or fewer.`,
  }),
  PAGE_NUMBER_INVALID: ({pageCount}) => ({
    title: 'No such page',
    message: `Enter a page from 1 to ${pageCount}.`,
  }),
  NOTE_FILE_PASTED: () => ({
    title: 'Pictures and files go in attachments',
    message: 'Tap Done, then the paperclip.',
  }),
  NOTE_TOO_LARGE: () => ({
    title: 'That’s too much for one page',
    message: 'A note holds up to 1 MB. Paste less, or use a new page.',
  }),
  CHECKLIST_ITEM_TOO_LONG: ({maxLength}) => ({
    title: 'That’s too long for one item',
    message: `An item holds up to ${maxLength.toLocaleString()} characters. Split it, or use a text note.`,
  }),
  CHECKLIST_PASTE_TOO_LARGE: ({maxLineCount}) => ({
    title: 'That’s too many items at once',
    message: `Paste up to ${maxLineCount.toLocaleString()} lines at a time.`,
  }),
  EXPORT_EDITS_UNSAVED: () => ({
    title: 'Your latest changes aren’t saved yet',
    message: 'Try again once the page says “Saved”.',
  }),
  EXPORT_PAGE_EMPTY: () => ({
    title: 'Nothing to share',
    message: 'This page is empty.',
  }),
  LINK_INVALID: () => ({
    title: 'Not a web address',
    message: 'Enter a web address, such as example.org/page.',
  }),
  LINK_SCHEME_REFUSED: () => ({
    title: 'This link can’t be opened',
    message: 'Only links to web pages open from here.',
  }),
  LINK_OPEN_FAILED: () => ({
    title: 'This link can’t be opened',
    message: 'Check that this phone has a web browser.',
  }),
};
