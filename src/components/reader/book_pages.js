import {observer} from 'mobx-react';
import {useState} from 'react';
import {useStore} from '../app_context';
import PageView from '../pages/page_view';
import NoteEditorOverlay from '../pages/note/note_editor_overlay';
import EmptyBook from './empty_book';
import Pager from './pager';

/** The pages of an OpenBook, with its one preloaded editor above them. */
function BookPages({book}) {
  const {highlightMask} = useStore().reader;
  const [bodyTop, setBodyTop] = useState(0);
  const bookColor = book.row.color;
  const {isEditing} = book.editor;

  function renderPage(pageId, isCurrent) {
    return (
      <PageView
        pageId={pageId}
        bookColor={bookColor}
        highlightMask={highlightMask}
        isCurrent={isCurrent}
        isEditingNote={isCurrent && isEditing}
        onEditNote={book.editNote}
        onBodyTopChange={setBodyTop}
      />
    );
  }

  return (
    <>
      {book.isEmpty ? (
        <EmptyBook onAddPage={book.addPage} />
      ) : (
        <Pager
          itemKeys={book.pageIds}
          currentIndex={book.currentIndex}
          isEnabled={!isEditing}
          renderItem={renderPage}
          onIndexChange={book.goToIndex}
        />
      )}
      <NoteEditorOverlay book={book} top={bodyTop} />
    </>
  );
}

export default observer(BookPages);
