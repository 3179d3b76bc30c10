import {View} from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import {useTheme} from '../../theme/use_theme';
import BookSwatch from '../common/book_swatch';
import FormSection from '../common/form_section';
import BookChooserSheet from '../sheets/book_chooser_sheet';
import {useShowSheet} from '../sheets/sheet_host';
import FieldButton from './field_button';

const NO_BOOK_LABEL = 'No book';

/** `book` is undefined when no book is linked. `onChange` receives a book id or null. */
export default function LinkedBookSection({book, onChange}) {
  const showSheet = useShowSheet();
  const {colors} = useTheme();

  async function chooseBook() {
    const bookId = await showSheet(BookChooserSheet, {
      title: 'Book to open',
      selectedBookId: book?.id ?? null,
      noBookLabel: NO_BOOK_LABEL,
    });
    if (bookId !== undefined) {
      onChange(bookId);
    }
  }

  return (
    <FormSection title="Opens">
      <FieldButton
        label="Linked book"
        value={book?.name ?? NO_BOOK_LABEL}
        left={book && <BookSwatch color={book.color} height={19} />}
        right={
          <View>
            <ChevronRightIcon
              size={17}
              color={colors.textSecondary}
              strokeWidth={2}
            />
          </View>
        }
        onPress={chooseBook}
      />
    </FormSection>
  );
}
