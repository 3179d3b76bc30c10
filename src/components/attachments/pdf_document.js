import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {ActivityIndicator, Platform, StyleSheet, View} from 'react-native';
import {createStylesHook, useTheme} from '../../theme/use_theme';
import {useServices} from '../app_context';
import {useOpenLink} from '../common/use_open_link';
import PageNumberField from '../reader/page_number_field';
import PageStepper from '../reader/page_stepper';

const REMOVAL_DELAY_MS = 200;

/**
 * On Android, unmounting react-native-pdf while it renders a page can crash the
 * process. This delays the screen's removal, and returns true during the delay.
 */
function useDelayedRemoval() {
  const navigation = useNavigation();
  const [removalAction, setRemovalAction] = useState(null);

  usePreventRemove(Platform.OS === 'android', ({data}) =>
    setRemovalAction(data.action),
  );

  useEffect(() => {
    if (removalAction === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => navigation.dispatch(removalAction),
      REMOVAL_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation, removalAction]);

  return removalAction !== null;
}

/** The pages of a PDF, above "Page n of N". `uri` is undefined until it is resolved. */
export default function PdfDocument({
  uri,
  password,
  onPasswordRequired,
  onError,
}) {
  const {PdfView} = useServices();
  const {colors} = useTheme();
  const styles = useStyles();
  const openLink = useOpenLink();
  const isClosing = useDelayedRemoval();
  const pdfRef = useRef(null);
  const [pageCount, setPageCount] = useState(null);
  const [pageIndex, setPageIndex] = useState(0);

  function goToPage(index) {
    setPageIndex(index);
    pdfRef.current.goToPage(index);
  }

  return (
    <>
      <View style={[styles.pages, isClosing && styles.hidden]}>
        {uri !== undefined && (
          <PdfView
            ref={pdfRef}
            uri={uri}
            password={password}
            backgroundColor={colors.border}
            onLoad={setPageCount}
            onPageChange={setPageIndex}
            onLinkPress={openLink}
            onPasswordRequired={onPasswordRequired}
            onError={onError}
          />
        )}
        {pageCount === null && (
          <ActivityIndicator
            aria-label="Opening the PDF"
            color={colors.textSecondary}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {pageCount !== null && (
        <PageStepper
          currentIndex={pageIndex}
          itemCount={pageCount}
          onIndexChange={goToPage}>
          <PageNumberField
            currentIndex={pageIndex}
            pageCount={pageCount}
            onIndexChange={goToPage}
          />
        </PageStepper>
      )}
    </>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  pages: {flex: 1, backgroundColor: colors.border},
  hidden: {opacity: 0, pointerEvents: 'none'},
}));
