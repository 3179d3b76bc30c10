import {observer} from 'mobx-react';
import {useStore} from '../app_context';
import EditorToolbar from '../keyboard/editor_toolbar';
import {useIsKeyboardVisible} from '../keyboard/use_is_keyboard_visible';
import RevealControl from '../revision/reveal_control';
import FooterLayout from './footer_layout';
import PageNumberField from './page_number_field';
import PageStepper from './page_stepper';
import ReaderToolbar from './reader_toolbar';

function ReaderFooter({book}) {
  const {highlightMask} = useStore().reader;
  const isKeyboardVisible = useIsKeyboardVisible();
  const {currentIndex, pageCount, goToIndex} = book;

  if (book.editor.isEditing) {
    return <EditorToolbar editor={book.editor} />;
  }

  const stepper = !book.isEmpty && (
    <PageStepper
      currentIndex={currentIndex}
      itemCount={pageCount}
      onIndexChange={goToIndex}>
      <PageNumberField
        currentIndex={currentIndex}
        pageCount={pageCount}
        onIndexChange={goToIndex}
      />
    </PageStepper>
  );
  const controls = highlightMask.isEnabled ? (
    <RevealControl
      highlightMask={highlightMask}
      bookId={book.id}
      page={book.currentPage}
    />
  ) : (
    <ReaderToolbar book={book} />
  );
  return (
    <FooterLayout stepper={stepper}>
      {!isKeyboardVisible && controls}
    </FooterLayout>
  );
}

export default observer(ReaderFooter);
