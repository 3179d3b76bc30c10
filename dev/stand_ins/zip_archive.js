// The fake reads and writes real zip files.
export {createFakeZipArchive as createBrowserZipArchive} from '../../test/fakes/zip_archive';
