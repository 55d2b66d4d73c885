// Packages that ship only as ES modules or JSX, which Jest cannot load as they are.
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@noble',
  'gifted-charts-core',
  'p-limit',
  'uuid',
  'yocto-queue',
];

const fake = (name) => `<rootDir>/tests/fakes/${name}.js`;

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^expo-local-authentication$': fake('localAuthentication'),
    '^expo-notifications$': fake('notifications'),
    '^expo-secure-store$': fake('secureStore'),
    '^expo-sqlite$': fake('sqlite'),
  },
});

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: 2, testTimeout: 60_000 };
