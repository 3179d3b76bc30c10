import {
  createLeadingSnippet,
  createMatchSnippet,
  markMatches,
  TRAILING_LENGTH,
} from '../utils/search_snippets';
import {PAGE_BODY, readDocumentSources} from './search_index';

// In code points. A trigram index cannot find a shorter term, and a phrase
// costs one index lookup for each of its trigrams.
const MIN_PHRASE_LENGTH = 3;
const MAX_PHRASE_LENGTH = 32;

/** Exceeds a snippet's context, so that a snippet never ends where the excerpt was cut. */
const EXCERPT_MARGIN = TRAILING_LENGTH + 20;

/** Returns the `{sql, parameters}` conditions under which a page holds every term. */
function createTermConditions(terms) {
  const phrases = [];
  const conditions = [];
  for (const term of terms) {
    const codePoints = [...term];
    const isIndexed = codePoints.length >= MIN_PHRASE_LENGTH;
    if (isIndexed) {
      const phrase = codePoints.slice(0, MAX_PHRASE_LENGTH).join('');
      phrases.push(`"${phrase.replaceAll('"', '""')}"`);
    }
    if (!isIndexed || codePoints.length > MAX_PHRASE_LENGTH) {
      conditions.push({
        sql: '(instr(normalizedTitle, ?) OR instr(normalizedBody, ?))',
        parameters: [term, term],
      });
    }
  }
  if (phrases.length > 0) {
    conditions.unshift({
      sql: 'search_documents.id IN (SELECT rowid FROM search_trigrams(?))',
      parameters: [phrases.join(' ')],
    });
  }
  return conditions;
}

/**
 * Resolves with the document ids of all matching pages: those with the most
 * terms in their title first, then the most recently edited. A null `bookId`
 * searches every book.
 */
export async function findMatchingDocumentIds(database, {terms}, bookId) {
  const conditions = createTermConditions(terms);
  if (bookId !== null) {
    conditions.push({sql: 'bookId = ?', parameters: [bookId]});
  }
  const titleTermCount = terms
    .map(() => '(instr(normalizedTitle, ?) > 0)')
    .join(' + ');
  // SQLite omits the LEFT JOIN when no condition reads normalizedBody.
  const [{documentIds}] = await database.execute(
    `SELECT json_group_array(id) AS documentIds FROM (
       SELECT search_documents.id FROM search_documents
       JOIN pages ON pages.id = pageId
       LEFT JOIN search_bodies ON documentId = search_documents.id
       WHERE ${conditions.map(condition => condition.sql).join(' AND ')}
       ORDER BY ${titleTermCount} DESC, updatedAt DESC, search_documents.id)`,
    [...conditions.flatMap(condition => condition.parameters), ...terms],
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
         lengthDifference + ${EXCERPT_MARGIN} AS margin
       FROM json_each(?) AS requested
       CROSS JOIN search_documents ON search_documents.id = requested.value
       CROSS JOIN search_bodies ON documentId = search_documents.id)
     SELECT json_group_array(json_object(
       'documentId', documentId, 'pageId', pages.id, 'bookId', bookId,
       'type', type, 'title', coalesce(title, ''), 'sortIndex', sortIndex,
       'hasBodyMatch', matchPosition > 0,
       'excerpt', substr(${PAGE_BODY}, max(matchPosition - margin, 1), 2 * margin + ?)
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
