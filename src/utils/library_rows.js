import {moveItem} from './arrays';

/** Flattens the library into category rows, each followed by its visible book rows. */
export function buildLibraryRows(categories, books, collapsedCategoryIds) {
  const bookRowsByCategoryId = new Map(categories.map(({id}) => [id, []]));
  for (const book of books) {
    bookRowsByCategoryId.get(book.categoryId).push({id: book.id, book});
  }

  return categories.flatMap((category, categoryIndex) => {
    const bookRows = bookRowsByCategoryId.get(category.id);
    const isCollapsed = collapsedCategoryIds.includes(category.id);
    const categoryRow = {
      id: `category:${category.id}`,
      category,
      categoryIndex,
      bookCount: bookRows.length,
      isCollapsed,
      isLast: categoryIndex === categories.length - 1,
    };
    return isCollapsed ? [categoryRow] : [categoryRow, ...bookRows];
  });
}

/** Returns the category whose row precedes a dropped book, and the book's index in it. */
export function resolveBookDrop(rows, fromIndex, toIndex) {
  // Index 0 is above the first category row, and counts as the top of that category.
  const dropIndex = Math.max(toIndex, 1);
  const precedingRows = moveItem(rows, fromIndex, dropIndex).slice(
    0,
    dropIndex,
  );
  const categoryRowIndex = precedingRows.findLastIndex(row => row.category);
  return {
    categoryId: precedingRows[categoryRowIndex].category.id,
    bookIndex: dropIndex - categoryRowIndex - 1,
  };
}
