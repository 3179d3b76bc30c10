import {findElements} from './dom';

const COPIED_PROPERTIES = [
  'backgroundColor',
  'display',
  'fontFamily',
  'fontStyle',
  'fontWeight',
  'textDecorationLine',
  'verticalAlign',
  'visibility',
  'whiteSpace',
];

/** querySelectorAll throws on a selector with a namespace prefix, such as `svg|a`. */
function isQueryableRule(rule) {
  return rule instanceof CSSStyleRule && !rule.selectorText.includes('|');
}

/**
 * Copies the rules of `<style>` elements into inline styles, because Excel and
 * Apple's apps format by class. Inline styles win, then later rules; selector
 * specificity is ignored.
 */
export function inlineStyleSheets(body) {
  const rules = [...body.ownerDocument.styleSheets]
    .flatMap(styleSheet => [...styleSheet.cssRules])
    .filter(isQueryableRule);

  for (const rule of rules.reverse()) {
    for (const property of COPIED_PROPERTIES.filter(name => rule.style[name])) {
      for (const element of findElements(body, rule.selectorText)) {
        element.style[property] ||= rule.style[property];
      }
    }
  }
}
