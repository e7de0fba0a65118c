// Tests must not depend on the machine's zone. One that is off UTC shows mistakes that UTC hides.
process.env.TZ = 'Europe/Amsterdam';

const transformed = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'd3-',
  'internmap',
];

const common = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/support/$1',
    '^expo-crypto$': '<rootDir>/scripts/lib/nodeCrypto.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${transformed.join('|')}))`],
  transform: {
    '\\.(m?jsx?|ts)$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } }],
  },
};

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.jsx', '**/*.phone.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    ...common.moduleNameMapper,
    // Phones are built from its source. Its compiled form holds worklets of an older Reanimated.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.js'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['**/*.test.js', '!**/*.phone.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/nodeSetup.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
