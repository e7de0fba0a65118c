// Only the reader. The writer imports it lazily, and Metro would then move it into the first script.
export { ERR_EOCDR_NOT_FOUND, ZipReader } from '@zip.js/zip.js/lib/zip-core-reader.js';
