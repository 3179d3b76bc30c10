import {useFocusEffect, usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from '../../components/app_context';
import ArchiveBanner from '../../components/backup/archive_banner';
import BackupCard from '../../components/backup/backup_card';
import OutcomeBanner from '../../components/backup/outcome_banner';
import RestoreCard from '../../components/backup/restore_card';
import AppText from '../../components/common/app_text';
import Screen from '../../components/common/screen';
import ScreenHeader from '../../components/header/screen_header';
import {ICON_SIZE, SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/use_theme';

function BackupScreen() {
  const {backup, notices, restore} = useStore();
  const {colors} = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const scrollViewRef = useRef(null);
  const outcome = backup.error ?? restore.error ?? restore.result;

  usePreventRemove(backup.isBusy || restore.isBusy, () =>
    notices.showNotice({message: 'Wait for this to finish, or cancel it.'}),
  );

  useFocusEffect(
    useCallback(() => {
      backup.loadLibraryCounts();
    }, [backup]),
  );

  useEffect(() => () => backup.dismissOutcome(), [backup]);

  // On a short screen the banners are scrolled out of view when a button is tapped.
  useEffect(() => {
    scrollViewRef.current.scrollTo({y: 0});
  }, [outcome, backup.isExporting]);

  return (
    <Screen>
      <ScreenHeader title="Backup & Restore" />
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.content, {paddingBottom}]}>
        <OutcomeBanner />
        <ArchiveBanner />
        <BackupCard />
        <RestoreCard />
        <View style={styles.privacyNote}>
          <LockClosedIcon size={ICON_SIZE} color={colors.textSecondary} />
          <AppText
            variant="caption"
            color="textSecondary"
            style={styles.privacyText}>
            Your notes stay on this phone and are not in its cloud backup. Keep
            a backup file somewhere safe.
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

export default observer(BackupScreen);

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
  },
  privacyText: {flex: 1},
});
