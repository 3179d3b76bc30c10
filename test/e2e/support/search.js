import {chooseMenuItem, launchApp, tapButton} from './app';

export function getSearchField(page) {
  return page.getByRole('searchbox');
}

/** `labelStart` is a result's title, optionally followed by ", <book>, page <number>". */
export function getResult(page, labelStart) {
  return page.getByRole('button', {name: new RegExp(`^${labelStart}(,|$)`)});
}

export async function launchSearch(page, library, queryText) {
  await launchApp(page, library);
  await tapButton(page, 'Search all pages');
  await getSearchField(page).fill(queryText);
}

export async function searchOpenBook(page, queryText) {
  await chooseMenuItem(page, 'Book options', 'Search this book');
  await getSearchField(page).fill(queryText);
}
