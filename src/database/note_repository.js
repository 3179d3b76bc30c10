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
