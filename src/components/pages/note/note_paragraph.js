import {RenderHTMLSource} from '@native-html/render';
import {memo, useMemo, useRef} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {MAX_CONTENT_WIDTH} from '../../../theme/metrics';
import {NOTE_TYPOGRAPHY} from '../../../theme/typography';
import {sanitizeInlineHtml} from '../../../utils/inline_html';
import {getPlainText} from '../../../utils/note_text';
import {isRightToLeftText} from '../../../utils/text_direction';
import {getParagraphFont} from './note_html_provider';
import ParagraphIndent from './paragraph_indent';

function buildSource({tag, inlineHtml, indents}) {
  const safeHtml = sanitizeInlineHtml(inlineHtml);
  const isRightToLeft = isRightToLeftText(getPlainText(safeHtml));
  const isQuoted = indents.some(indent => indent.type === 'quote');
  const classNames = `${isQuoted ? 'quoted' : ''} ${isRightToLeft ? 'rtl' : ''}`;
  return {
    isRightToLeft,
    source: {html: `<${tag} class="${classNames}">${safeHtml}</${tag}>`},
  };
}

/** `onPress(paragraphIndex, paragraphView, nativeEvent)` is omitted in a read-only note. */
function NoteParagraph({
  paragraph,
  index,
  textScale,
  bookColor,
  onPressIn,
  onPress,
}) {
  const rowRef = useRef(null);
  const {source, isRightToLeft} = useMemo(
    () => buildSource(paragraph),
    [paragraph],
  );
  const blockSpacing = paragraph.startsBlock
    ? NOTE_TYPOGRAPHY.blockSpacing * textScale
    : 0;
  const paddingTop = index === 0 ? NOTE_TYPOGRAPHY.padding.top : blockSpacing;
  const minHeight = getParagraphFont(paragraph.tag, textScale).lineHeight;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPressIn={onPressIn}
      onPress={({nativeEvent}) => onPress?.(index, rowRef.current, nativeEvent)}
      style={[styles.paragraph, {paddingTop}]}>
      <View
        ref={rowRef}
        collapsable={false}
        style={[isRightToLeft ? styles.reversedRow : styles.row, {minHeight}]}>
        {paragraph.indents.map((indent, level) => (
          <ParagraphIndent
            key={level}
            indent={indent}
            textScale={textScale}
            bookColor={bookColor}
            isRightToLeft={isRightToLeft}
          />
        ))}
        <View style={styles.text}>
          <RenderHTMLSource source={source} contentWidth={MAX_CONTENT_WIDTH} />
        </View>
      </View>
    </Pressable>
  );
}

export default memo(NoteParagraph);

const styles = StyleSheet.create({
  paragraph: {paddingHorizontal: NOTE_TYPOGRAPHY.padding.horizontal},
  row: {flexDirection: 'row'},
  reversedRow: {flexDirection: 'row-reverse'},
  text: {flex: 1},
});
