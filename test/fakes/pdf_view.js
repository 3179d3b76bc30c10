import {useImperativeHandle} from 'react';
import {View} from 'react-native';

/** A test fires the events `load`, `linkPress`, `passwordRequired` and `error` on "pdf-view". */
export default function FakePdfView({ref, ...pdfProps}) {
  useImperativeHandle(ref, () => ({goToPage: pdfProps.onPageChange}));
  return <View testID="pdf-view" {...pdfProps} />;
}
