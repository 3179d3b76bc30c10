import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect, useLayoutEffect} from 'react';
import {View} from 'react-native';
import {useStore} from '../../components/app_context';
import Screen from '../../components/common/screen';
import KeyboardSpacer from '../../components/keyboard/keyboard_spacer';
import BookPages from '../../components/reader/book_pages';
import {PAGE_AREA_STYLE} from '../../components/reader/page_surface';
import ReaderFooter from '../../components/reader/reader_footer';
import ReaderHeader from '../../components/reader/reader_header';
import {getReaderBackgroundColor} from '../../theme/colors';
import {useTheme} from '../../theme/use_theme';

/** Route parameters: `{bookId, pageId?}`. Navigate here with `openReader`. */
function ReaderScreen({navigation, route: {params}}) {
  const {library, reader} = useStore();
  const theme = useTheme();
  const isFocused = useIsFocused();
  const {book} = reader;
  const isDeleted = library.getBook(params.bookId) === undefined;

  useLayoutEffect(() => {
    reader.openBook(params.bookId, params.pageId);
  }, [params, reader]);

  useEffect(() => {
    return () => {
      reader.closeBook(params.bookId);
    };
  }, [params.bookId, reader]);

  // Ends editing while the WebView is still mounted and can finish a composition.
  useEffect(
    () => navigation.addListener('beforeRemove', () => book?.leavePage()),
    [book, navigation],
  );

  // The book editor above the reader deletes the book, and closes first.
  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  if (isDeleted || book?.id !== params.bookId) {
    return <Screen />;
  }
  return (
    <Screen
      key={book.id}
      backgroundColor={getReaderBackgroundColor(theme, book.row.color)}>
      <ReaderHeader book={book} />
      <View style={PAGE_AREA_STYLE}>
        {book.isLoaded && <BookPages book={book} />}
      </View>
      {book.isLoaded && <ReaderFooter book={book} />}
      <KeyboardSpacer />
    </Screen>
  );
}

export default observer(ReaderScreen);
