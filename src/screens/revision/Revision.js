import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import PaintBrushIcon from 'react-native-heroicons/outline/PaintBrushIcon';
import {useStore} from '../../components/app_context';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import ProgressBar from '../../components/common/progress_bar';
import Screen from '../../components/common/screen';
import ScreenHeader from '../../components/header/screen_header';
import KeyboardSpacer from '../../components/keyboard/keyboard_spacer';
import PageView from '../../components/pages/page_view';
import {PAGE_AREA_STYLE} from '../../components/reader/page_surface';
import Pager from '../../components/reader/pager';
import BookEndCard from '../../components/revision/book_end_card';
import {NO_HIGHLIGHTS_HINT} from '../../components/revision/reveal_control';
import RevisionFooter from '../../components/revision/revision_footer';
import RevisionHeader, {
  StopRevisingButton,
} from '../../components/revision/revision_header';
import {getReaderBackgroundColor} from '../../theme/colors';
import {SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/use_theme';

function NoHighlightsScreen({onIncludeAllPages}) {
  return (
    <Screen>
      <ScreenHeader title="Revision" left={<StopRevisingButton />} />
      <EmptyState
        icon={PaintBrushIcon}
        title="No pages with highlights"
        message={NO_HIGHLIGHTS_HINT}>
        <Button label="Revise all pages" onPress={onIncludeAllPages} />
      </EmptyState>
    </Screen>
  );
}

/** Reads the queued books one after another, without editing. */
function RevisionScreen({navigation}) {
  const {library, revision, revisionQueue} = useStore();
  const theme = useTheme();
  const book = library.getBook(revision.currentStep?.bookId);

  // The reader, opened from here, may have changed pages or emptied the queue.
  useFocusEffect(
    useCallback(() => {
      if (revisionQueue.pageCount === 0) {
        navigation.goBack();
      } else {
        revision.loadSteps();
      }
    }, [navigation, revision, revisionQueue]),
  );
  useEffect(() => revision.closeRevision, [revision]);

  function renderStep(key, isCurrent, stepIndex) {
    const {bookId, pageId} = revision.steps[stepIndex];
    if (pageId === null) {
      return <BookEndCard stepIndex={stepIndex} />;
    }
    return (
      <PageView
        pageId={pageId}
        bookColor={library.getBook(bookId)?.color}
        highlightMask={revision.highlightMask}
        isCurrent={isCurrent}
        isReadOnly
      />
    );
  }

  if (revision.isLoaded && revision.steps.length === 0) {
    return (
      <NoHighlightsScreen
        onIncludeAllPages={() => revision.setHighlightedPagesOnly(false)}
      />
    );
  }
  if (!revision.isLoaded || book === undefined) {
    return <Screen />;
  }
  return (
    <Screen backgroundColor={getReaderBackgroundColor(theme, book.color)}>
      <RevisionHeader book={book} />
      <ProgressBar
        label="Revision progress"
        progress={revision.progress}
        style={styles.progress}
      />
      <View style={PAGE_AREA_STYLE}>
        <Pager
          itemKeys={revision.stepKeys}
          currentIndex={revision.currentIndex}
          renderItem={renderStep}
          onIndexChange={revision.goToIndex}
        />
      </View>
      <RevisionFooter book={book} />
      <KeyboardSpacer />
    </Screen>
  );
}

export default observer(RevisionScreen);

const styles = StyleSheet.create({
  progress: {marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md},
});
