import {useImperativeHandle, useRef} from 'react';
import {Platform, StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;
const MAX_SCALE = 5;

/**
 * Shows the PDF at the file URI `uri`. `ref.goToPage(pageIndex)` and
 * `onPageChange(pageIndex)` count from 0, and `onLoad` receives the page count.
 * `onPasswordRequired` also reports a wrong `password`.
 */
export default function PdfView({
  ref,
  uri,
  password,
  backgroundColor,
  onLoad,
  onPageChange,
  onLinkPress,
  onPasswordRequired,
  onError,
}) {
  const pdfRef = useRef(null);

  useImperativeHandle(ref, () => ({
    goToPage: pageIndex => pdfRef.current.setPage(pageIndex + 1),
  }));

  function handleError(error) {
    if (error.message.startsWith('Password required')) {
      onPasswordRequired();
    } else {
      onError(error);
    }
  }

  return (
    <Pdf
      ref={pdfRef}
      source={{uri}}
      password={password}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      renderActivityIndicator={() => null}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={pageNumber => onPageChange(pageNumber - 1)}
      onPressLink={onLinkPress}
      onError={handleError}
      // On iOS any prop change returns to page 1, so the parent's color shows through.
      style={[styles.pdf, Platform.OS === 'android' && {backgroundColor}]}
    />
  );
}

const styles = StyleSheet.create({
  pdf: {flex: 1, backgroundColor: 'transparent'},
});
