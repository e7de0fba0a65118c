// Its version is pinned: later ones hold an import() of a variable, which the Hermes compiler rejects.
export { ERR_EOCDR_NOT_FOUND, ZipReader } from '@zip.js/zip.js';
