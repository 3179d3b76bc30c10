import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from '../../components/app_context';
import BookCover from '../../components/common/book_cover';
import ChipGroup from '../../components/common/chip_group';
import FormSection from '../../components/common/form_section';
import TextField from '../../components/common/text_field';
import {useIsCompactHeight} from '../../components/common/use_is_compact_height';
import {useTextField} from '../../components/common/use_text_field';
import ColorPicker from '../../components/library/color_picker';
import {useLibraryDeletion} from '../../components/library/use_library_deletion';
import EditorSheet from '../../components/sheets/editor_sheet';
import {MAX_NAME_LENGTH, parseName} from '../../utils/names';

/** Route parameters: `{bookId}` to edit, `{categoryId}` to create. */
export default function BookEditorScreen({route}) {
  const {library} = useStore();
  const {requestBookDeletion} = useLibraryDeletion();
  const isCompactHeight = useIsCompactHeight();
  const editorRef = useRef(null);
  const [book] = useState(
    () =>
      library.getBook(route.params.bookId) ?? {
        name: '',
        categoryId: route.params.categoryId,
        color: library.nextBookColor,
      },
  );
  const isNew = book.id === undefined;
  const nameField = useTextField(book.name, parseName);
  const [categoryId, setCategoryId] = useState(book.categoryId);
  const [color, setColor] = useState(book.color);

  function saveBook() {
    if (!nameField.validate()) {
      return false;
    }
    const fields = {name: nameField.value, categoryId, color};
    if (!isNew) {
      return library.updateBook(book.id, fields);
    }
    library.setCategoryCollapsed(categoryId, false);
    return library.createBook(fields);
  }

  return (
    <EditorSheet
      ref={editorRef}
      title={isNew ? 'New book' : 'Edit book'}
      hasChanges={
        nameField.hasChanged ||
        categoryId !== book.categoryId ||
        color !== book.color
      }
      onSave={saveBook}
      deleteLabel="Delete book"
      onDelete={isNew ? undefined : () => requestBookDeletion(book)}>
      {!isCompactHeight && (
        <BookCover
          name={nameField.text}
          color={color}
          width={80}
          style={styles.cover}
        />
      )}
      <TextField
        {...nameField.props}
        label="Book name"
        lengthLimit={MAX_NAME_LENGTH}
        autoFocus={isNew}
        returnKeyType="done"
        onSubmitEditing={() => editorRef.current.submit()}
      />
      <FormSection title="Category">
        <ChipGroup
          label="Category"
          options={library.categories.map(({id, name}) => ({
            value: id,
            label: name,
          }))}
          value={categoryId}
          onChange={setCategoryId}
        />
      </FormSection>
      <FormSection title="Colour">
        <ColorPicker value={color} onChange={setColor} />
      </FormSection>
    </EditorSheet>
  );
}

const styles = StyleSheet.create({cover: {alignSelf: 'center'}});
