export { ERR_EOCDR_NOT_FOUND, ZipReader } from '@zip.js/zip.js';
