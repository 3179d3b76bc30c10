import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import {useIsCompactHeight} from '../common/use_is_compact_height';

/** The controls below a page: `stepper` above `children`, or beside them in landscape. */
export default function FooterLayout({stepper, children}) {
  const isCompactHeight = useIsCompactHeight();
  return (
    <View
      style={[
        isCompactHeight && styles.singleRow,
        !stepper && styles.withoutStepper,
      ]}>
      {stepper}
      {children && (
        <View
          style={[styles.controls, isCompactHeight && styles.inlineControls]}>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  singleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.xs,
  },
  withoutStepper: {marginTop: SPACING.md},
  // One height for every kind of control, so the page does not resize between them.
  controls: {minHeight: 52, justifyContent: 'center'},
  inlineControls: {flex: 1},
});
