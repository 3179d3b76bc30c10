import {RenderHTMLSource} from '@native-html/render';
import {observer} from 'mobx-react';
import {memo, useContext, useMemo, useRef} from 'react';
import {Pressable, View} from 'react-native';
import {MAX_CONTENT_WIDTH} from '../../../theme/metrics';
import {NOTE_TYPOGRAPHY} from '../../../theme/typography';
import {createStylesHook} from '../../../theme/use_theme';
import {sanitizeInlineHtml} from '../../../utils/inline_html';
import {getPlainText} from '../../../utils/note_text';
import {isRightToLeftText} from '../../../utils/text_direction';
import {
  getMaskedParagraphLabel,
  maskParagraph,
  PassageMaskContext,
} from './hidden_passage';
import {getParagraphFont} from './note_html_provider';
import ParagraphIndent from './paragraph_indent';

const REVEAL_ACTIONS = [
  {name: 'activate', label: 'Show the next hidden passage'},
];

const ParagraphText = observer(function ParagraphText({
  paragraph: {tag, inlineHtml, indents},
  index,
  isRightToLeft,
}) {
  const styles = useStyles();
  const {isPassageHidden, revealPassage} = useContext(PassageMaskContext);
  const {maskedHtml, hiddenKeys} = maskParagraph(
    sanitizeInlineHtml(inlineHtml),
    index,
    isPassageHidden,
  );
  const isQuoted = indents.some(indent => indent.type === 'quote');
  const classNames = `${isQuoted ? 'quoted' : ''} ${isRightToLeft ? 'rtl' : ''}`;
  const html = `<${tag} class="${classNames}">${maskedHtml}</${tag}>`;
  const source = useMemo(() => ({html}), [html]);

  const maskProps = hiddenKeys.length > 0 && {
    accessible: true,
    'aria-label': getMaskedParagraphLabel(maskedHtml),
    accessibilityActions: REVEAL_ACTIONS,
    onAccessibilityAction: () => revealPassage(hiddenKeys[0]),
    // VoiceOver's double tap does not run the `activate` action.
    onAccessibilityTap: () => revealPassage(hiddenKeys[0]),
  };

  return (
    <View {...maskProps} style={styles.text}>
      <RenderHTMLSource source={source} contentWidth={MAX_CONTENT_WIDTH} />
    </View>
  );
});

/** Returns the space between the top of a paragraph's list cell and its text. */
export function getParagraphPadding({startsBlock}, index, textScale) {
  if (index === 0) {
    return NOTE_TYPOGRAPHY.padding.top;
  }
  return startsBlock ? NOTE_TYPOGRAPHY.blockSpacing * textScale : 0;
}

/** `onPress(paragraphIndex, paragraphView, nativeEvent)` is omitted in a read-only note. */
function NoteParagraph({
  paragraph,
  index,
  textScale,
  bookColor,
  isMatch,
  onPressIn,
  onPress,
}) {
  const styles = useStyles();
  const rowRef = useRef(null);
  const isRightToLeft = isRightToLeftText(getPlainText(paragraph.inlineHtml));
  const paddingTop = getParagraphPadding(paragraph, index, textScale);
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
        {isMatch && <View style={styles.matchTint} />}
        {paragraph.indents.map((indent, level) => (
          <ParagraphIndent
            key={level}
            indent={indent}
            textScale={textScale}
            bookColor={bookColor}
            isRightToLeft={isRightToLeft}
          />
        ))}
        <ParagraphText
          paragraph={paragraph}
          index={index}
          isRightToLeft={isRightToLeft}
        />
      </View>
    </Pressable>
  );
}

export default memo(NoteParagraph);

const useStyles = createStylesHook(({colors}) => ({
  paragraph: {paddingHorizontal: NOTE_TYPOGRAPHY.padding.horizontal},
  row: {flexDirection: 'row'},
  reversedRow: {flexDirection: 'row-reverse'},
  text: {flex: 1},
  matchTint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -6,
    right: -6,
    borderRadius: 6,
    backgroundColor: colors.accentSurface,
  },
}));
