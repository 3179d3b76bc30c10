import AxeBuilder from '@axe-core/playwright';
import {MIN_TOUCH_SIZE} from '../../../src/theme/metrics';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
];

async function findAxeViolations(page) {
  // Text behind a sheet's backdrop is dimmed on purpose.
  const hasSheet = (await page.getByRole('dialog').count()) > 0;
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .include(hasSheet ? '[role=dialog]' : 'main')
    .exclude('[aria-hidden=true]')
    .options({iframes: false, runOnly: AXE_RULES})
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/** Links inside running text are exempt from the target size, as in WCAG. */
function findControlViolations(page) {
  return page.evaluate(minSize => {
    const controls = document.querySelectorAll(
      'main :is(button, input, textarea, [tabindex="0"]):not([role=link])',
    );
    return [...controls]
      .filter(
        control =>
          control.checkVisibility() && !control.closest('[aria-hidden=true]'),
      )
      .flatMap(control => {
        const name = control.ariaLabel ?? control.textContent;
        const {offsetWidth, offsetHeight} = control;
        const hasRole = control.role !== null || control.tagName !== 'DIV';
        return [
          !hasRole && `role: "${name}" has none`,
          Math.min(offsetWidth, offsetHeight) < minSize &&
            `target size: "${name}" is ${offsetWidth} x ${offsetHeight}`,
        ].filter(Boolean);
      });
  }, MIN_TOUCH_SIZE);
}

/** Lists controls without a role, a label or a full-size target, and text with low contrast. */
export async function findAccessibilityViolations(page) {
  return [
    ...(await findAxeViolations(page)),
    ...(await findControlViolations(page)),
  ];
}
