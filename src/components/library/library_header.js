import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import ArchiveBoxIcon from 'react-native-heroicons/outline/ArchiveBoxIcon';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import {
  HEADER_HEIGHT,
  MAX_BAR_FONT_SCALE,
  SCREEN_MARGIN,
  SPACING,
} from '../../theme/metrics';
import AppText from '../common/app_text';
import IconButton from '../common/icon_button';

export default function LibraryHeader() {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <AppText
        variant="largeTitle"
        role="heading"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}>
        Library
      </AppText>
      <IconButton
        icon={StarIcon}
        label="Revision Queue"
        onPress={() => navigation.navigate('RevisionQueue')}
      />
      <IconButton
        icon={BellIcon}
        label="Reminders"
        onPress={() => navigation.navigate('Reminders')}
      />
      <IconButton
        icon={ArchiveBoxIcon}
        label="Backup & Restore"
        onPress={() => navigation.navigate('Backup')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT + SPACING.xs,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.sm,
  },
  title: {flex: 1},
});
