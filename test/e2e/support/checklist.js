import {expect} from '@playwright/test';
import {tapButton} from './app';

export function getCheckbox(page, itemText) {
  return page.getByRole('checkbox', {name: itemText, exact: true});
}

export function getItemInput(page) {
  return page.getByRole('textbox', {name: 'Item text'});
}

export async function editItem(page, itemText) {
  await tapButton(page, `Edit ${itemText}`);
  await expect(getItemInput(page)).toBeFocused();
}

export function expectItems(page, expectedTexts) {
  return expect
    .poll(() =>
      page
        .getByRole('checkbox')
        .evaluateAll(checkboxes =>
          checkboxes.map(checkbox => checkbox.ariaLabel),
        ),
    )
    .toEqual(expectedTexts);
}
