import {View} from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {ICON_SIZE, RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook, useTheme} from '../../theme/use_theme';
import AppText from './app_text';
import Button from './button';
import IconButton from './icon_button';
import {useAnnouncement} from './use_announcement';

const ICON_COLORS = {
  notice: 'accentText',
  danger: 'danger',
  success: 'success',
};

/** `tone` is a key of ICON_COLORS. Each action is `{label, onPress}`. */
export default function Banner({
  tone = 'notice',
  icon: Icon = ExclamationTriangleIcon,
  title,
  message,
  actions = [],
  onDismiss,
  style,
}) {
  const {colors} = useTheme();
  const styles = useStyles();
  useAnnouncement(tone === 'notice' ? null : `${title}. ${message}`);
  return (
    <View role="alert" style={[styles.banner, styles[tone], style]}>
      <View>
        <Icon size={ICON_SIZE} color={colors[ICON_COLORS[tone]]} />
      </View>
      <View style={styles.content}>
        <AppText variant="detailStrong">{title}</AppText>
        <AppText variant="detail">{message}</AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({label, onPress}) => (
              <Button
                key={label}
                variant="text"
                textVariant="detailStrong"
                label={label}
                onPress={onPress}
              />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={XMarkIcon}
          iconSize={18}
          color="textSecondary"
          label="Dismiss"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  notice: {backgroundColor: colors.accentSurface},
  danger: {backgroundColor: colors.dangerSurface},
  success: {backgroundColor: colors.surface},
  content: {flex: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginBottom: -10,
  },
  dismissButton: {margin: -SPACING.md},
}));
