import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import AppText from '../common/app_text';
import Button from '../common/button';
import ProgressBar from '../common/progress_bar';

/** Replaces the button that started `task`, a CancellableTask, at the same height. */
function TaskProgress({label, task}) {
  return (
    <View style={styles.container}>
      <View style={styles.statusRow}>
        <AppText variant="detailStrong" isTabular style={styles.status}>
          {task.isCancelling
            ? 'Cancelling…'
            : `${label}… ${Math.round(task.progress * 100)}%`}
        </AppText>
        <Button
          variant="text"
          textVariant="detailStrong"
          label="Cancel"
          isDisabled={task.isCancelling}
          onPress={() => task.cancelTask()}
        />
      </View>
      <ProgressBar label={label} progress={task.progress} />
    </View>
  );
}

export default observer(TaskProgress);

const styles = StyleSheet.create({
  container: {marginTop: -6, paddingBottom: SPACING.sm},
  statusRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  status: {flex: 1},
});
