import {createContext, useContext} from 'react';
import {createBlankText, replacePassages} from '../../../utils/highlights';
import {getPlainText} from '../../../utils/note_text';

/** `{isPassageHidden(passageKey), revealPassage(passageKey)}` for the note being rendered. */
export const PassageMaskContext = createContext(null);

const HIDDEN_LABEL = 'Hidden passage';

/** Returns a paragraph's `html` with its hidden passages blanked, and their keys. */
export function maskParagraph(html, paragraphIndex, isPassageHidden) {
  const hiddenKeys = [];
  const maskedHtml = replacePassages(html, (passageIndex, passageHtml) => {
    const passageKey = `${paragraphIndex}:${passageIndex}`;
    if (!isPassageHidden(passageKey)) {
      return passageHtml;
    }
    hiddenKeys.push(passageKey);
    return `<mark class="hidden" id="${passageKey}">${createBlankText(passageHtml)}</mark>`;
  });
  return {maskedHtml, hiddenKeys};
}

/** A phone's screen reader ignores the label of nested text, so the paragraph carries it. */
export function getMaskedParagraphLabel(maskedHtml) {
  return getPlainText(
    replacePassages(maskedHtml, (passageIndex, passageHtml) =>
      passageHtml.startsWith('<mark>') ? passageHtml : `(${HIDDEN_LABEL})`,
    ),
  );
}

/** The HTML renderer for `mark`. Only a hidden passage has an `id`. */
export function MarkRenderer({TDefaultRenderer, ...rendererProps}) {
  const {revealPassage} = useContext(PassageMaskContext);
  const passageKey = rendererProps.tnode.id;
  if (!passageKey) {
    return <TDefaultRenderer {...rendererProps} />;
  }
  return (
    <TDefaultRenderer
      {...rendererProps}
      textProps={{
        ...rendererProps.textProps,
        role: 'link',
        'aria-label': HIDDEN_LABEL,
      }}
      onPress={() => revealPassage(passageKey)}
    />
  );
}
