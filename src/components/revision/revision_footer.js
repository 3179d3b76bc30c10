import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {MAX_BAR_FONT_SCALE, SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {useStore} from '../app_context';
import AppText from '../common/app_text';
import Button from '../common/button';
import FooterLayout from '../reader/footer_layout';
import PageStepper from '../reader/page_stepper';
import RevealControl from './reveal_control';

const BookEndButtons = observer(function BookEndButtons() {
  const navigation = useNavigation();
  const {revision} = useStore();
  const buttonProps = {maxFontScale: MAX_BAR_FONT_SCALE, style: styles.button};
  return (
    <View style={styles.buttons}>
      {revision.isFinished ? (
        <>
          <Button
            {...buttonProps}
            variant="outlined"
            label="Start again"
            onPress={() => revision.goToIndex(0)}
          />
          <Button
            {...buttonProps}
            label="Done"
            onPress={() => navigation.goBack()}
          />
        </>
      ) : (
        <Button
          {...buttonProps}
          label="Next book"
          onPress={revision.skipBook}
        />
      )}
    </View>
  );
});

function RevisionFooter({book}) {
  const {revision} = useStore();
  const {currentPage, currentStep, highlightMask} = revision;

  const stepper = (
    <PageStepper
      currentIndex={revision.currentIndex}
      itemCount={revision.steps.length}
      onIndexChange={revision.goToIndex}>
      <AppText
        variant="detail"
        isTabular
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {currentPage
          ? `Page ${currentStep.pageIndex + 1} of ${book.pageCount}`
          : 'End of book'}
      </AppText>
    </PageStepper>
  );

  return (
    <FooterLayout stepper={stepper}>
      {currentPage ? (
        <RevealControl
          highlightMask={highlightMask}
          bookId={book.id}
          page={currentPage}
        />
      ) : (
        <BookEndButtons />
      )}
    </FooterLayout>
  );
}

export default observer(RevisionFooter);

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  button: {flex: 1},
});
