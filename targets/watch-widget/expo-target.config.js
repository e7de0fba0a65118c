module.exports = (config) => ({
  type: 'watch-widget',
  name: 'WatchScore',
  displayName: config.name,
  // It must extend the watch app's identifier, and the Swift finds the App Group from it.
  bundleIdentifier: '.watch.score',
  deploymentTarget: '10.0',
  colors: { $accent: config.primaryColor },
  entitlements: {
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}.watch`],
  },
});
