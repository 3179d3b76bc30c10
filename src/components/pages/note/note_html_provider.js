import {
  RenderHTMLConfigProvider,
  TRenderEngineProvider,
} from '@native-html/render';
import {useMemo} from 'react';
import {Platform} from 'react-native';
import {
  NOTE_TYPOGRAPHY,
  RIGHT_TO_LEFT_TEXT_STYLE,
} from '../../../theme/typography';
import {useTheme} from '../../../theme/use_theme';
import {PARAGRAPH_TAGS} from '../../../utils/note_format';
import {useOpenLink} from '../../common/use_open_link';
import {MarkRenderer, PassageMaskContext} from './hidden_passage';

const RENDERERS = {mark: MarkRenderer};

const MONOSPACE_FONT = Platform.OS === 'ios' ? 'Menlo' : 'monospace';
const SYSTEM_FONTS = [MONOSPACE_FONT];

// textScale already includes the system font scale. A WebView breaks lines
// greedily, which on Android is the 'simple' strategy.
const TEXT_PROPS = {allowFontScaling: false, textBreakStrategy: 'simple'};

export function getParagraphFont(tag, textScale) {
  const {fontSize, lineHeight, fontWeight} = NOTE_TYPOGRAPHY.paragraphs[tag];
  return {
    fontSize: fontSize * textScale,
    lineHeight: lineHeight * textScale,
    fontWeight,
  };
}

function getEngineStyles(colors, textScale) {
  return {
    baseStyle: {color: colors.text, whiteSpace: 'pre'},
    tagsStyles: {
      ...Object.fromEntries(
        PARAGRAPH_TAGS.map(tag => [tag, getParagraphFont(tag, textScale)]),
      ),
      b: {fontWeight: '700'},
      i: {fontStyle: 'italic'},
      s: {textDecorationLine: 'line-through'},
      mark: {backgroundColor: colors.highlight, color: colors.onHighlight},
      code: {
        fontFamily: MONOSPACE_FONT,
        fontSize: NOTE_TYPOGRAPHY.codeFontSize * textScale,
      },
      a: {
        color: colors.accentText,
        textDecorationLine: 'underline',
        textDecorationColor: colors.accentText,
      },
    },
    classesStyles: {
      hidden: {backgroundColor: colors.hiddenPassage},
      quoted: {color: colors.textSecondary},
      rtl: RIGHT_TO_LEFT_TEXT_STYLE,
    },
  };
}

/** Configures the HTML renderer once for all the paragraphs of a note. */
export default function NoteHtmlProvider({
  pageId,
  highlightMask,
  textScale,
  children,
}) {
  const {colors} = useTheme();
  const openLink = useOpenLink();
  const engineStyles = useMemo(
    () => getEngineStyles(colors, textScale),
    [colors, textScale],
  );
  const renderersProps = useMemo(
    () => ({a: {onPress: (event, href) => openLink(href)}}),
    [openLink],
  );
  const passageMask = useMemo(
    () => ({
      isPassageHidden: passageKey =>
        highlightMask.isPassageHidden(pageId, passageKey),
      revealPassage: passageKey =>
        highlightMask.revealPassage(pageId, passageKey),
    }),
    [highlightMask, pageId],
  );
  return (
    <TRenderEngineProvider
      {...engineStyles}
      systemFonts={SYSTEM_FONTS}
      enableUserAgentStyles={false}
      enableCSSInlineProcessing={false}>
      <RenderHTMLConfigProvider
        defaultTextProps={TEXT_PROPS}
        renderers={RENDERERS}
        renderersProps={renderersProps}>
        <PassageMaskContext value={passageMask}>{children}</PassageMaskContext>
      </RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
