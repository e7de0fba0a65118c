import * as v from 'valibot';
import { StampedDetail } from './logbookRows';

/**
 * Each kept workout's detail, beside its file, so that showing one never parses that file. Shaped like the
 * detail cache, but with no budget.
 * @param {import('./keptFiles').KeptFiles} folder
 */
export const openKeptDetails = (folder) => ({
  async read(id) {
    const bytes = await folder.read(id);
    return bytes && v.parse(StampedDetail, JSON.parse(new TextDecoder().decode(bytes)));
  },
  write: (id, stamped) => folder.write(id, new TextEncoder().encode(JSON.stringify(stamped))),
});
