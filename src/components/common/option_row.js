import {View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/use_theme';
import AppText from './app_text';
import IconBadge from './icon_badge';
import Touchable from './touchable';

/** A large choice with an icon and one line of description. */
export default function OptionRow({
  icon,
  title,
  description,
  isRaised,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable
      label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.row, isRaised && styles.raised]}>
      <IconBadge icon={icon} />
      <View style={styles.content}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  raised: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  content: {flex: 1},
}));
