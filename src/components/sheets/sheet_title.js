import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import AppText from '../common/app_text';

export default function SheetTitle({title}) {
  return (
    <AppText
      variant="title"
      role="heading"
      numberOfLines={3}
      style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
    marginHorizontal: SCREEN_MARGIN,
  },
});
