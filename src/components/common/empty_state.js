import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import AppText from './app_text';
import IconBadge from './icon_badge';

/** Fills its parent. Pass `icon` or `illustration`; `children` are the actions. */
export default function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}>
      <View style={styles.column}>
        {illustration ?? <IconBadge icon={icon} size={80} />}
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
  title: {marginTop: SPACING.lg, marginBottom: SPACING.sm},
  actions: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xl,
  },
});
