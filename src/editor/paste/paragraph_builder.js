const COLLAPSIBLE_SPACES = /[ \t\r\n\f]+/g;
const NO_BREAK_SPACES = /\u00a0/g;
const PRESERVED_WHITE_SPACE = ['pre', 'pre-wrap', 'break-spaces'];

/** Browsers and Word write an ordinary space as a no-break space in a span of its own. */
function restoreSpaces(text, {isCode}) {
  return isCode || text.trim() === ''
    ? text.replace(NO_BREAK_SPACES, ' ')
    : text;
}

function needsWordSeparator(previousText, nextText) {
  return (
    /[^\s([“‘]/.test(previousText.slice(-1)) &&
    /^[^\s)\]”’.,;:!?]/.test(nextText)
  );
}

/**
 * Collects text into paragraphs, and collapses white space as CSS does.
 *
 * A paragraph is `{tag, containers, runs}`, and a run is `{text, format}`, where
 * "\n" is a line break. A `context` is `{format, containers}`.
 */
export class ParagraphBuilder {
  paragraphs = [];
  #openParagraph = null;
  #lastText = '';
  /** The context of a space that is written only if text follows on its line. */
  #pendingSpaceContext = null;
  #wordBoundaryContext = null;

  get lastContainers() {
    return this.paragraphs[this.paragraphs.length - 1]?.containers ?? [];
  }

  get #isAtLineStart() {
    return this.#openParagraph === null || this.#lastText.endsWith('\n');
  }

  #appendRun(text, {format, containers}) {
    if (this.#openParagraph === null) {
      this.#openParagraph = {tag: format.paragraphTag, containers, runs: []};
      this.paragraphs.push(this.#openParagraph);
    }
    this.#openParagraph.runs.push({text, format});
    this.#lastText = text;
    this.#pendingSpaceContext = null;
    this.#wordBoundaryContext = null;
  }

  #appendLiteralText(text, context) {
    if (text === '') {
      return;
    }
    if (this.#wordBoundaryContext && needsWordSeparator(this.#lastText, text)) {
      this.appendSpace(this.#wordBoundaryContext);
    }
    if (this.#pendingSpaceContext && !this.#isAtLineStart && /^\S/.test(text)) {
      this.#appendRun(' ', this.#pendingSpaceContext);
    }
    this.#appendRun(restoreSpaces(text, context.format), context);
  }

  #appendCollapsedText(text, context) {
    const collapsedText = text.replace(COLLAPSIBLE_SPACES, ' ');
    if (collapsedText.startsWith(' ')) {
      this.appendSpace(context);
    }
    this.#appendLiteralText(collapsedText.replace(/^ | $/g, ''), context);
    if (collapsedText.endsWith(' ')) {
      this.appendSpace(context);
    }
  }

  appendText(text, context) {
    const {whiteSpace} = context.format;
    if (PRESERVED_WHITE_SPACE.includes(whiteSpace)) {
      this.#appendLiteralText(text, context);
    } else if (whiteSpace === 'pre-line') {
      this.#appendLiteralText(
        text.replace(/[ \t]+/g, ' ').replace(/ ?\n ?/g, '\n'),
        context,
      );
    } else {
      this.#appendCollapsedText(text, context);
    }
  }

  appendSpace(context) {
    this.#pendingSpaceContext ??= context;
  }

  /** Becomes an unlinked space if it falls between two words. */
  appendWordBoundary(context) {
    this.#wordBoundaryContext = {
      ...context,
      format: {...context.format, href: null},
    };
  }

  appendLineBreak(context) {
    this.#appendRun('\n', context);
  }

  endLine(context) {
    if (!this.#isAtLineStart) {
      this.appendLineBreak(context);
    }
  }

  /** As in a browser, a line break at the end of a block adds no line. */
  endParagraph() {
    if (this.#openParagraph !== null) {
      const {runs} = this.#openParagraph;
      const lastRun = runs.pop();
      if (lastRun.text !== '\n') {
        runs.push({...lastRun, text: lastRun.text.replace(/\n$/, '')});
      }
      this.#openParagraph = null;
    }
  }
}
