// All that needs fflate loads together. Metro would move what two lazy chunks share into the first script.
export { createZip } from './createZip';
export { gunzip } from './inflate';
export { listArchive } from './listArchive';
