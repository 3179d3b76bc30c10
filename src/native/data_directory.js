/** Inside iOS's Documents and Android's filesDir. share_download_paths.xml repeats the name. */
export const DATA_DIRECTORY_NAME = 'NotebookPages';
