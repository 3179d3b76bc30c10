import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import AppText from './app_text';

export default function FormSection({title, children}) {
  return (
    <View style={styles.section}>
      <AppText variant="captionStrong" color="textSecondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: SPACING.sm}});
