import {StyleSheet, View} from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import {SPACING} from '../../theme/metrics';
import IconButton from '../common/icon_button';

/** Previous and next buttons around `children`, which show the position. */
export default function PageStepper({
  currentIndex,
  itemCount,
  onIndexChange,
  children,
}) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeftIcon}
        color="textSecondary"
        label="Previous page"
        isDisabled={currentIndex === 0}
        onPress={() => onIndexChange(currentIndex - 1)}
      />
      <View style={styles.position}>{children}</View>
      <IconButton
        icon={ChevronRightIcon}
        color="textSecondary"
        label="Next page"
        isDisabled={currentIndex === itemCount - 1}
        onPress={() => onIndexChange(currentIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.xs,
  },
  position: {minWidth: 192, alignItems: 'center'},
});
