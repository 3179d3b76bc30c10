export async function readNoteHtml(database, pageId) {
  const [note] = await database.execute(
    'SELECT html FROM note_contents WHERE pageId = ?',
    [pageId],
  );
  return note?.html ?? '';
}

export function updateNote(transaction, pageId, {html, plainText}) {
  return transaction.execute(
    `UPDATE note_contents SET html = ?, plainText = ?, revision = revision + 1
     WHERE pageId = ?`,
    [html, plainText, pageId],
  );
}

export async function listHighlightedPageIds(database, bookId) {
  const rows = await database.execute(
    `SELECT id FROM pages JOIN note_contents ON pageId = id
     WHERE bookId = ? AND instr(html, '<mark') > 0`,
    [bookId],
  );
  return rows.map(row => row.id);
}
