import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import {
  HEADER_HEIGHT,
  MAX_BAR_FONT_SCALE,
  MIN_TOUCH_SIZE,
} from '../../theme/metrics';
import AppText from '../common/app_text';
import IconButton from '../common/icon_button';

export function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeftIcon}
      label="Back"
      onPress={() => navigation.goBack()}
    />
  );
}

/** `left` defaults to the Back button. */
export default function ScreenHeader({
  title,
  subtitle,
  left = <BackButton />,
  right,
}) {
  // Equal widths keep the title centered.
  const sideWidth = right ? styles.twoButtonsWide : styles.oneButtonWide;
  return (
    <View style={styles.header}>
      <View style={[styles.side, sideWidth]}>{left}</View>
      <View style={styles.titles}>
        <AppText
          variant="row"
          role="heading"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.side, sideWidth, styles.rightSide]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT,
    paddingHorizontal: 6,
  },
  side: {flexDirection: 'row', alignItems: 'center'},
  oneButtonWide: {width: MIN_TOUCH_SIZE},
  twoButtonsWide: {width: 2 * MIN_TOUCH_SIZE},
  rightSide: {justifyContent: 'flex-end'},
  titles: {flex: 1},
});
