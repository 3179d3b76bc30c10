import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import AppText from './app_text';
import IconBadge from './icon_badge';
import {useIsCompactHeight} from './use_is_compact_height';

/** Fills its parent. Pass `icon` or `illustration`, which landscape omits; `children` are the actions. */
export default function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}) {
  const isCompactHeight = useIsCompactHeight();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}>
      <View style={styles.column}>
        {!isCompactHeight && (
          <View style={styles.illustration}>
            {illustration ?? <IconBadge icon={icon} size={80} />}
          </View>
        )}
        <AppText variant="title" role="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary" isCentered>
          {message}
        </AppText>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  column: {width: '100%', maxWidth: 340, alignItems: 'center'},
  illustration: {marginBottom: SPACING.lg},
  title: {marginBottom: SPACING.sm},
  actions: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xl,
  },
});
