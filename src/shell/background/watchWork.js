/** Takes runs from an Apple Watch and sends it fresh scores, where one can pair. */
export async function feedWatch(services) {
  if (services.watch.kind !== 'appleWatch') return;
  const { getWatchFeedStore } = await import('@/state/watch/watchFeed');
  await getWatchFeedStore(services).getState().open();
}
