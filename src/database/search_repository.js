import {
  createLeadingSnippet,
  createMatchSnippet,
  LEADING_LENGTH,
  markMatches,
  TRAILING_LENGTH,
} from '../utils/search_snippets';
import {PAGE_BODY, readDocumentSources} from './search_index';

// In code points. A trigram index cannot find a shorter term, and a phrase
// costs one index lookup for each of its trigrams.
const MIN_PHRASE_LENGTH = 3;
const MAX_PHRASE_LENGTH = 32;

// These exceed a snippet's context, so that it never reaches where the excerpt was cut.
const LEADING_MARGIN = LEADING_LENGTH + 20;
const TRAILING_MARGIN = TRAILING_LENGTH + 20;

/** Returns the FTS5 phrases for `terms`, and the terms that need a scan of the text. */
function planTermLookups(terms) {
  const phrases = [];
  const scannedTerms = [];
  for (const term of terms) {
    const codePoints = [...term];
    const isIndexed = codePoints.length >= MIN_PHRASE_LENGTH;
    if (isIndexed) {
      const phrase = codePoints.slice(0, MAX_PHRASE_LENGTH).join('');
      phrases.push(`"${phrase.replaceAll('"', '""')}"`);
    }
    if (!isIndexed || codePoints.length > MAX_PHRASE_LENGTH) {
      scannedTerms.push(term);
    }
  }
  return {phrases, scannedTerms};
}

/** Returns `{sql, parameters}` for the FROM and WHERE clauses that select the matches. */
function createMatchClauses(terms, bookId) {
  const {phrases, scannedTerms} = planTermLookups(terms);
  const parameters = [];
  let candidates = 'search_documents';
  if (phrases.length > 0) {
    // CROSS JOIN makes the index the outer loop, so it is queried once.
    candidates = `search_trigrams(?)
      CROSS JOIN search_documents ON id = search_trigrams.rowid`;
    parameters.push(phrases.join(' '));
  }
  // Only a stale document can belong to a deleted page.
  const conditions = [
    '(isStale = 0 OR EXISTS (SELECT 1 FROM pages WHERE pages.id = pageId))',
  ];
  if (bookId !== null) {
    conditions.push('pageId IN (SELECT id FROM pages WHERE bookId = ?)');
    parameters.push(bookId);
  }
  for (const term of scannedTerms) {
    conditions.push('(instr(normalizedTitle, ?) OR instr(normalizedBody, ?))');
    parameters.push(term, term);
  }
  // A non-aggregate query omits the LEFT JOIN unless it reads normalizedBody.
  const sql = `FROM ${candidates} LEFT JOIN search_bodies ON documentId = id
    WHERE ${conditions.join(' AND ')}`;
  return {sql, parameters};
}

/**
 * Resolves with the document ids of all matching pages: those with the most
 * terms in their title first, then the most recently edited. A null `bookId`
 * searches every book.
 */
export async function findMatchingDocumentIds(database, {terms}, bookId) {
  const {sql, parameters} = createMatchClauses(terms, bookId);
  const titleTermCount = terms
    .map(() => '(instr(normalizedTitle, ?) > 0)')
    .join(' + ');
  const [{documentIds}] = await database.execute(
    `SELECT json_group_array(id) AS documentIds FROM (
       SELECT id ${sql}
       ORDER BY ${titleTermCount} DESC, pageUpdatedAt DESC, id)`,
    [...parameters, ...terms],
  );
  return JSON.parse(documentIds);
}

/**
 * `excerpt` is the part of the original body around the position of the match in
 * the normalized body, widened by how far normalization can have moved it.
 */
async function readExcerptRows(database, documentIds, {targets}) {
  const positions = targets.map(() => 'nullif(instr(normalizedBody, ?), 0)');
  const [{rows}] = await database.execute(
    `WITH matches AS MATERIALIZED (
       SELECT requested.key AS resultIndex, documentId, pageId,
         coalesce(${positions.join(', ')}, 0) AS matchPosition,
         lengthDifference + ${LEADING_MARGIN} AS leadingMargin,
         lengthDifference + ${TRAILING_MARGIN} AS trailingMargin
       FROM json_each(?) AS requested
       CROSS JOIN search_documents ON search_documents.id = requested.value
       CROSS JOIN search_bodies ON documentId = search_documents.id)
     SELECT json_group_array(json_object(
       'documentId', documentId, 'pageId', pages.id, 'bookId', bookId,
       'type', type, 'title', coalesce(title, ''), 'sortIndex', sortIndex,
       'hasBodyMatch', matchPosition > 0,
       'excerpt', substr(${PAGE_BODY}, max(matchPosition - leadingMargin, 1),
         leadingMargin + ? + trailingMargin)
     ) ORDER BY resultIndex) AS rows
     FROM matches CROSS JOIN pages ON pages.id = matches.pageId`,
    [...targets, JSON.stringify(documentIds), targets[0].length],
  );
  return JSON.parse(rows);
}

/** For a match outside its excerpt, as after items were reordered or behind a NUL. */
async function readFullBodySnippet(database, documentId, query) {
  const [source] = await readDocumentSources(database, [documentId]);
  const body = source?.body ?? '';
  return createMatchSnippet(body, query) ?? createLeadingSnippet(body, query);
}

/**
 * Resolves with `{pageId, bookId, type, pageNumber, title, snippet}` for each
 * document whose page exists. `title` and `snippet` are marked segments.
 */
export async function readPageResults(database, documentIds, query) {
  const results = [];
  for (const row of await readExcerptRows(database, documentIds, query)) {
    const excerptSnippet = row.hasBodyMatch
      ? createMatchSnippet(row.excerpt, query)
      : createLeadingSnippet(row.excerpt, query);
    results.push({
      pageId: row.pageId,
      bookId: row.bookId,
      type: row.type,
      pageNumber: row.sortIndex + 1,
      title: markMatches(row.title, query),
      snippet:
        excerptSnippet ??
        (await readFullBodySnippet(database, row.documentId, query)),
    });
  }
  return results;
}
