module.exports = (config) => ({
  type: 'watch',
  name: 'WatchApp',
  displayName: config.name,
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: config.primaryColor },
  frameworks: ['CoreLocation', 'HealthKit', 'SwiftUI', 'WatchConnectivity', 'WidgetKit'],
  entitlements: {
    'com.apple.developer.healthkit': true,
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}.watch`],
  },
});
