/**
 * Reads a workout's series, each by itself, so that one which fails costs only that series.
 * @param {[name: string, read: () => Promise<import('@/domain/workout/shapes').Series | null>][]} reads
 * @param {(error: Error) => boolean} isBusy A busy store fails the whole read
 * @returns {Promise<Pick<import('../contracts').HealthSamples, 'series' | 'partial'>>}
 */
export async function readEachSeries(reads, isBusy) {
  const found = { series: {} };
  for (const [name, read] of reads) {
    try {
      const series = await read();
      if (series) found.series[name] = series;
    } catch (error) {
      if (isBusy(error)) throw error;
      found.partial = true;
    }
  }
  return found;
}
