import ChoiceSheet from '../sheets/choice_sheet';
import ConfirmationSheet from '../sheets/confirmation_sheet';
import {useShowSheet} from '../sheets/sheet_host';
import {PAGE_TYPE_OPTIONS} from './page_types';

/** Commands on the pages of an OpenBook that ask the user something first. */
export function usePageCommands(book) {
  const showSheet = useShowSheet();

  /** Resolves with the chosen type, or undefined. */
  function choosePageType() {
    return showSheet(ChoiceSheet, {
      title: 'Add page',
      options: PAGE_TYPE_OPTIONS,
    });
  }

  return {
    choosePageType,

    /** Resolves with whether a page was added. */
    async requestNewPage() {
      const type = await choosePageType();
      return type !== undefined && book.addPage(type);
    },

    async requestPageDeletion({id, title}) {
      const pageNumber = book.pageIds.indexOf(id) + 1;
      const pageName = title ? `“${title}”` : 'the page';
      const isConfirmed = await showSheet(ConfirmationSheet, {
        title: `Delete page ${pageNumber}?`,
        message: `This removes ${pageName}, with its recordings and attachments.`,
        confirmLabel: 'Delete page',
      });
      if (isConfirmed) {
        await book.deletePage(id);
      }
    },
  };
}
