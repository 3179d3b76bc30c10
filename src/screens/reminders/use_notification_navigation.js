import {reaction} from 'mobx';
import {useEffect} from 'react';
import {useStore} from '../../components/app_context';
import {openReader} from '../../components/reader/open_reader';
import {isSheetRouteFocused} from '../../components/sheets/sheet_route';

const SHEET_OPEN_NOTICE = {
  message: 'Your reminder will open when you finish here.',
};

function openPendingNotification(navigationRef, store) {
  const {library, notices, reminders, restore} = store;
  const notification = reminders.presses.pendingNotification;
  if (notification === null || restore.isBusy || !navigationRef.isReady()) {
    return;
  }
  // Navigating would discard the sheet's unsaved input, or on iOS present the target as a modal.
  if (isSheetRouteFocused(navigationRef)) {
    notices.showNotice(SHEET_OPEN_NOTICE);
    return;
  }

  reminders.presses.clearPendingNotification();
  if (notices.current === SHEET_OPEN_NOTICE) {
    notices.dismissNotice();
  }
  const book = library.getBook(notification.data.bookId);
  if (book) {
    openReader(navigationRef, {bookId: book.id});
  } else {
    navigationRef.navigate('Reminders', undefined, {pop: true});
  }
}

/**
 * Opens the book of a pressed notification, or Reminders if it has none. A press
 * waits for the navigator, for a running restore and for an open editor sheet.
 */
export function useNotificationNavigation(navigationRef) {
  const store = useStore();

  useEffect(() => {
    const handleChange = () => openPendingNotification(navigationRef, store);
    const removeListener = navigationRef.addListener('state', handleChange);
    const disposeReaction = reaction(
      () => [store.reminders.presses.pendingNotification, store.restore.isBusy],
      handleChange,
      {fireImmediately: true},
    );
    return () => {
      removeListener();
      disposeReaction();
    };
  }, [navigationRef, store]);
}
