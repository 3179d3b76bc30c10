import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import CheckBadgeIcon from 'react-native-heroicons/outline/CheckBadgeIcon';
import {SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/use_theme';
import {formatDate, formatTime} from '../../utils/date_formatting';
import {formatBytes, formatCount} from '../../utils/formatting';
import AppText from '../common/app_text';
import Button from '../common/button';
import Sheet from '../sheets/sheet';
import Card from './card';
import CountGrid from './count_grid';

function describeReplacement(libraryCounts) {
  if (libraryCounts?.books > 0) {
    const bookCountText = formatCount(libraryCounts.books, 'book');
    const pageCountText = formatCount(libraryCounts.pages, 'page');
    const reminderCountText = formatCount(libraryCounts.reminders, 'reminder');
    return libraryCounts.reminders > 0
      ? `This replaces the ${bookCountText}, ${pageCountText} and ${reminderCountText} now on this phone.`
      : `This replaces the ${bookCountText} and ${pageCountText} now on this phone.`;
  }
  return libraryCounts?.categories === 0 && libraryCounts.reminders === 0
    ? 'There are no notes on this phone, so nothing will be lost.'
    : 'This replaces everything now in Notebook Pages on this phone.';
}

/** Its result is true when the user chooses "Replace all". */
export default function RestorePreviewSheet({
  stagedBackup,
  libraryCounts,
  onClose,
}) {
  const {colors} = useTheme();
  const sheetRef = useRef(null);
  const {manifest, sizeBytes} = stagedBackup;
  const createdAt = new Date(manifest.createdAt);
  const title = `Backup from ${formatDate(createdAt, {day: 'numeric', month: 'long', year: 'numeric'})}`;
  return (
    <Sheet
      ref={sheetRef}
      label={title}

      onClose={onClose}>
      <View style={styles.verification}>
        <CheckBadgeIcon size={20} color={colors.success} />
        <AppText
          variant="detail"
          color="success"
          style={styles.verificationText}>
          {`Backup checked · ${formatBytes(sizeBytes)} · Made at ${formatTime(createdAt)}`}
        </AppText>
      </View>
      <Card>
        <CountGrid counts={manifest.counts} />
      </Card>
      <AppText variant="detail" color="textSecondary">
        {describeReplacement(libraryCounts)}
      </AppText>
      <Button
        variant="destructive"
        label="Replace all"
        onPress={() => sheetRef.current.close(true)}
      />
      <Button
        variant="secondary"
        label="Cancel"
        onPress={() => sheetRef.current.close(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  verification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -SPACING.sm,
  },
  verificationText: {flex: 1},
});
