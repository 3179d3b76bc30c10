import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {MAX_ZOOM, MIN_ZOOM, ZOOM_STEP} from '../../utils/zoom';
import {useStore} from '../app_context';
import MenuButton from '../common/menu_button';
import {useShowSheet} from '../sheets/sheet_host';
import ExportSheet from './export_sheet';

function getZoomActions(page, {settings, notices}) {
  async function saveDefaultZoom() {
    if (await settings.updateSettings({defaultZoom: page.zoom})) {
      notices.showNotice({
        message: `New pages will open at ${Math.round(page.zoom * 100)}%`,
      });
    }
  }

  return [
    {
      title: 'Zoom in',
      symbol: 'plus.magnifyingglass',
      isDisabled: page.zoom === MAX_ZOOM,
      onPress: () => page.setZoom(page.zoom + ZOOM_STEP),
    },
    {
      title: 'Zoom out',
      symbol: 'minus.magnifyingglass',
      isDisabled: page.zoom === MIN_ZOOM,
      onPress: () => page.setZoom(page.zoom - ZOOM_STEP),
    },
    {
      title: 'Use this zoom for new pages',
      symbol: 'textformat.size',
      isDisabled: page.zoom === settings.defaultZoom,
      onPress: saveDefaultZoom,
    },
  ];
}

function ReaderMenu({book}) {
  const navigation = useNavigation();
  const store = useStore();
  const {highlightMask} = store.reader;
  const showSheet = useShowSheet();

  async function exportBook() {
    const archivePath = await showSheet(ExportSheet, {book: book.row});
    if (archivePath) {
      await store.exporter.shareArchive(archivePath);
    }
  }

  const pageActions = book.isEmpty
    ? []
    : getZoomActions(book.currentPage, store);
  const actions = [
    {
      title: 'Search this book',
      symbol: 'magnifyingglass',
      isDisabled: book.isEmpty,
      onPress: () => navigation.push('Search', {bookId: book.id}),
    },
    {
      title: 'Hide highlights',
      symbol: 'eye.slash',
      isDisabled: book.isEmpty,
      isChecked: highlightMask.isEnabled,
      onPress: () => highlightMask.setEnabled(!highlightMask.isEnabled),
    },
    ...pageActions,
    {
      title: 'Share page as text',
      symbol: 'square.and.arrow.up',
      isDisabled: book.isEmpty,
      onPress: () => store.exporter.sharePage(book.currentPage.id),
    },
    {
      title: 'Export book',
      symbol: 'doc.zipper',
      isDisabled: book.isEmpty,
      onPress: exportBook,
    },
    {
      title: 'Remind me…',
      symbol: 'bell',
      onPress: () => navigation.navigate('ReminderEditor', {bookId: book.id}),
    },
    {
      title: 'Edit book',
      symbol: 'pencil',
      onPress: () => navigation.navigate('BookEditor', {bookId: book.id}),
    },
  ];
  return <MenuButton label="Book options" actions={actions} />;
}

export default observer(ReaderMenu);
