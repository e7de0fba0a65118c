/** @typedef {{name: string, points: string[]}} PolicySection Each point is a key under `data:point` */

/**
 * What the privacy policy has to say on this device. It follows the sources in use, so it names only what happens.
 * @param {import('@/state/slice').Services} services
 * @param {{isBrowser: boolean, mapProvider: 'apple' | 'google' | null}} platform
 * @returns {PolicySection[]}
 */
export function buildPolicy({ health, weather, watch }, { isBrowser, mapProvider }) {
  const hasWatch = watch.kind === 'appleWatch';
  const sections = {
    read: [health.kind, 'files', weather.kind !== 'none' && 'location', hasWatch && 'guidedRuns'],
    sent: [
      weather.kind === 'system' && 'weather',
      mapProvider && `${mapProvider}Map`,
      hasWatch && 'watch',
      'exports',
    ],
    stored: ['log', 'kept', isBrowser ? 'inBrowser' : 'onPhone'],
  };
  return Object.entries(sections).map(([name, points]) => ({ name, points: points.filter(Boolean) }));
}
