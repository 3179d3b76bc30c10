/**
 * Shows `{bookId, pageId?}` in the reader. The stack holds at most one reader,
 * so this returns to it if it is already open.
 */
export function openReader(navigation, params) {
  navigation.navigate('Reader', params, {pop: true});
}
