module.exports = {
  name: 'Running Log Watch',
  slug: 'running-log-watch',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  android: { adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#F6F0E4' } },
  web: { favicon: './assets/favicon.png', output: 'single' },
};
