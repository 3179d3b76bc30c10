import {StyleSheet, View} from 'react-native';
import {NOTE_TYPOGRAPHY} from '../../../theme/typography';
import {BULLET} from '../../../utils/note_paragraphs';
import AppText from '../../common/app_text';
import {getParagraphFont} from './note_html_provider';

/** Lets a number such as "1000." extend into the margin instead of wrapping. */
const NUMBER_WIDTH_RATIO = 3;

/** One level of a paragraph's indent: a quote's bar, or a list item's marker column. */
export default function ParagraphIndent({
  indent,
  textScale,
  bookColor,
  isRightToLeft,
}) {
  const [outerSide, textSide] = isRightToLeft
    ? ['right', 'left']
    : ['left', 'right'];

  if (indent.type === 'quote') {
    const barStyle = {
      [outerSide]: 0,
      width: NOTE_TYPOGRAPHY.quoteBarWidth * textScale,
      backgroundColor: bookColor,
    };
    return (
      <View style={{width: NOTE_TYPOGRAPHY.quoteIndent * textScale}}>
        <View style={[styles.quoteBar, barStyle]} />
      </View>
    );
  }

  const width = NOTE_TYPOGRAPHY.listIndent * textScale;
  const numberStyle = {
    position: 'absolute',
    [textSide]: NOTE_TYPOGRAPHY.numberSpacing * textScale,
    width: width * NUMBER_WIDTH_RATIO,
    textAlign: textSide,
  };
  return (
    <View style={{width}}>
      <AppText
        allowFontScaling={false}
        style={[
          getParagraphFont('p', textScale),
          indent.marker === BULLET ? styles.bullet : numberStyle,
        ]}>
        {indent.marker}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quoteBar: {position: 'absolute', top: 0, bottom: 0},
  bullet: {fontWeight: '700', textAlign: 'center'},
});
