const FILE_SCHEME = 'file://';

export function toFileUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUri) {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
