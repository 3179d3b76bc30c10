import {useRef, useState} from 'react';
import {useStore} from '../../components/app_context';
import TextField from '../../components/common/text_field';
import {useTextField} from '../../components/common/use_text_field';
import {useLibraryDeletion} from '../../components/library/use_library_deletion';
import EditorSheet from '../../components/sheets/editor_sheet';
import {MAX_NAME_LENGTH, parseName} from '../../utils/names';

/** Route parameters: `{categoryId}` to edit, `{}` to create. */
export default function CategoryEditorScreen({route}) {
  const {library} = useStore();
  const {requestCategoryDeletion} = useLibraryDeletion();
  const editorRef = useRef(null);
  const [category] = useState(() =>
    library.getCategory(route.params.categoryId),
  );
  const nameField = useTextField(category?.name ?? '', parseName);

  function saveCategory() {
    if (!nameField.validate()) {
      return false;
    }
    return category
      ? library.renameCategory(category.id, nameField.value)
      : library.createCategory(nameField.value);
  }

  return (
    <EditorSheet
      ref={editorRef}
      title={category ? 'Edit category' : 'New category'}
      hasChanges={nameField.hasChanged}
      onSave={saveCategory}
      deleteLabel="Delete category"
      onDelete={category && (() => requestCategoryDeletion(category))}>
      <TextField
        {...nameField.props}
        label="Category name"
        lengthLimit={MAX_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => editorRef.current.submit()}
      />
    </EditorSheet>
  );
}
