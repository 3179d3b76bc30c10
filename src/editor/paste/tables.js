import {findElements, replaceWithElement} from './dom';

const TABLE_SELECTOR = 'table, [role="table"], [role="grid"]';
const ROW_SELECTOR = 'tr, [role="row"]';
const PAGE_CONTENT_SELECTOR = 'table, pre, blockquote, :is(h1, h2, h3, h4) ~ p';
const CELL_SEPARATOR = ' | ';

/** Marks a row whose content, blocks included, forms one paragraph. */
export const DATA_ROW_ATTRIBUTE = 'data-single-paragraph';

/** The HTML parser discards row and cell tags outside a table, which would join their text. */
export function wrapTableFragment(html) {
  const isFragment = /<t[rdh][\s>]/i.test(html) && !/<table[\s>]/i.test(html);
  return isFragment ? `<table>${html}</table>` : html;
}

/** GitHub lays a file out as one row a line, with a cell for the line number. */
function convertCodeTable(table) {
  const codeBlock = replaceWithElement(table, 'pre');
  for (const line of findElements(table, '.blob-code')) {
    codeBlock.append(line);
  }
}

/** Emails and older pages use tables to position whole sections. */
function isLayoutRow(row) {
  return row.querySelector(PAGE_CONTENT_SELECTOR) !== null;
}

/** Returns a Map from each cell to its column index, which merged cells shift. */
function getColumnIndexes(rows) {
  const columnIndexes = new Map();
  const nextFreeRowIndexes = [];
  rows.forEach((row, rowIndex) => {
    let columnIndex = 0;
    for (const cell of row.children) {
      while (nextFreeRowIndexes[columnIndex] > rowIndex) {
        columnIndex += 1;
      }
      columnIndexes.set(cell, columnIndex);
      const endColumnIndex = columnIndex + (cell.colSpan ?? 1);
      for (; columnIndex < endColumnIndex; columnIndex++) {
        nextFreeRowIndexes[columnIndex] = rowIndex + (cell.rowSpan ?? 1);
      }
    }
  });
  return columnIndexes;
}

/** Writes one separator a column, so a value after a merged cell stays in its column. */
function separateCells(row, columnIndexes) {
  let previousColumnIndex = 0;
  for (const cell of [...row.children]) {
    const columnIndex = columnIndexes.get(cell);
    cell.before(CELL_SEPARATOR.repeat(columnIndex - previousColumnIndex));
    previousColumnIndex = columnIndex;
  }
  row.toggleAttribute(DATA_ROW_ATTRIBUTE, previousColumnIndex > 0);
}

export function convertTables(body) {
  for (const table of findElements(body, TABLE_SELECTOR)) {
    if (table.querySelector(':scope > tbody > tr > .blob-code')) {
      convertCodeTable(table);
      continue;
    }
    const rows = findElements(table, ROW_SELECTOR).filter(
      row => row.closest(TABLE_SELECTOR) === table,
    );
    const columnIndexes = getColumnIndexes(rows);
    for (const row of rows) {
      if (!isLayoutRow(row)) {
        separateCells(row, columnIndexes);
      }
    }
  }
}
