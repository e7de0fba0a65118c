/** @returns {import('@/sources/contracts').LocationSource} Always allowed, and always in one park */
export const createSampleLocation = () => ({
  locate: async () => ({ status: 'found', lat: 52.358, lon: 4.8686 }),
});
