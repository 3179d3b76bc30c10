import {findElements, replaceWithElement} from './dom';
import {formatInNotation, SUBSCRIPT, SUPERSCRIPT} from './superscripts';

// Wikipedia, KaTeX and MathJax hold each formula twice: as MathML and as a rendering.
const WRAPPER_SELECTOR = '.mwe-math-element, .katex, .MathJax, mjx-container';

const TOKEN_TAGS = ['mi', 'mn', 'mo', 'ms', 'mtext'];
const INVISIBLE_OPERATORS = /[\u2062-\u2064]/g;
const FUNCTION_APPLICATION = /\u2061/g;

function groupTerm(term = '') {
  return /^([\d.]+|\p{L})$/u.test(term) ? term : `(${term})`;
}

/** Without a space beside a neighboring operand, 3½ would read as 31/2. */
function formatFraction({previousElementSibling, nextElementSibling}, terms) {
  const [prefix, suffix] = [previousElementSibling, nextElementSibling].map(
    sibling => (sibling && sibling.localName !== 'mo' ? ' ' : ''),
  );
  return prefix + terms.map(groupTerm).join('/') + suffix;
}

function formatScriptedTerm(base = '', subscript = '', superscript = '') {
  return (
    base +
    formatInNotation(subscript, SUBSCRIPT) +
    formatInNotation(superscript, SUPERSCRIPT)
  );
}

function formatToken({textContent}) {
  return textContent
    .replace(/^[ \t\n]+|[ \t\n]+$/g, '')
    .replace(INVISIBLE_OPERATORS, '')
    .replace(FUNCTION_APPLICATION, ' ');
}

function formatMathElement(element) {
  const terms = [...element.children].map(formatMathElement);
  switch (element.localName) {
    case 'annotation':
    case 'annotation-xml':
    case 'mphantom':
      return '';
    case 'mspace':
      return ' ';
    case 'msub':
    case 'munder':
    case 'msubsup':
    case 'munderover':
      return formatScriptedTerm(...terms);
    case 'msup':
    case 'mover':
      return formatScriptedTerm(terms[0], '', terms[1]);
    case 'mfrac':
      return formatFraction(element, terms);
    case 'msqrt':
      return `√${groupTerm(terms.join(''))}`;
    case 'mroot':
      return `${formatScriptedTerm('', '', terms[1])}√${groupTerm(terms[0])}`;
    case 'mfenced':
      return `(${terms.join(', ')})`;
    case 'mtr':
      return terms.join(' ');
    case 'mtable':
      return terms.join('; ');
    default:
      return terms.length === 0 || TOKEN_TAGS.includes(element.localName)
        ? formatToken(element)
        : terms.join('');
  }
}

/** Replaces each MathML formula with one line of text, such as `E=mc²`. */
export function convertFormulas(body) {
  for (const formula of findElements(body, 'math')) {
    replaceWithElement(
      formula.closest(WRAPPER_SELECTOR) ?? formula,
      formula.getAttribute('display') === 'block' ? 'div' : 'span',
      formatMathElement(formula),
    );
  }
}
