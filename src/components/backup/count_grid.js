import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../../theme/metrics';
import AppText from '../common/app_text';

const LABELS = {
  categories: ['Category', 'Categories'],
  books: ['Book', 'Books'],
  pages: ['Page', 'Pages'],
  attachments: ['Attachment', 'Attachments'],
  clips: ['Recording', 'Recordings'],
  reminders: ['Reminder', 'Reminders'],
};

// The width of the longest label at font scale 1.
const MIN_CELL_WIDTH = 80;

/** Shows the `names` entries of a manifest's `counts`, which is null while it loads. */
export default function CountGrid({counts, names = Object.keys(LABELS)}) {
  const minWidth = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.grid}>
      {names.map(name => {
        const count = counts?.[name];
        const [singular, plural] = LABELS[name];
        return (
          <View key={name} accessible style={[styles.cell, {minWidth}]}>
            <AppText variant="title" isCentered isTabular>
              {count?.toLocaleString() ?? '–'}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered>
              {count === 1 ? singular : plural}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md},
  cell: {flexGrow: 1, flexBasis: '30%'},
});
