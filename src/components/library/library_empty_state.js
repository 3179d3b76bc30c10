import {StyleSheet, View} from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {SPACING} from '../../theme/metrics';
import BookCover from '../common/book_cover';
import Button from '../common/button';
import EmptyState from '../common/empty_state';

export default function LibraryEmptyState({onCreateCategory}) {
  const illustration = (
    <View style={styles.illustration}>
      <BookCover color="#3572C6" width={72} style={styles.leftCover} />
      <BookCover color="#2F8F6B" width={72} style={styles.rightCover} />
      <BookCover color="#E07B1A" width={86} />
    </View>
  );
  return (
    <EmptyState
      illustration={illustration}
      title="Create your first category"
      message="Categories hold your books, and books hold your pages. Coming from another phone? Restore a backup from the top right.">
      <Button icon={PlusIcon} label="New category" onPress={onCreateCategory} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  illustration: {marginBottom: SPACING.lg},
  leftCover: {
    position: 'absolute',
    top: 17,
    left: -40,
    transform: [{rotate: '-12deg'}],
  },
  rightCover: {
    position: 'absolute',
    top: 17,
    right: -38,
    transform: [{rotate: '12deg'}],
  },
});
