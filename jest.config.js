const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/App/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
};
const modulePathIgnorePatterns = ['<rootDir>/dist', '<rootDir>/.cache'];
const esmOnly =
  'geojson-vt|supercluster|kdbush|lipilekhika|fontkit|linebreak|brotli|dfa|unicode-trie|unicode-properties';

const onNode = (displayName, testMatch, options) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  testPathIgnorePatterns: ['/node_modules/', '\\.phone\\.test\\.'],
  transform: { '\\.m?[jt]sx?$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${esmOnly})/)`],
  moduleNameMapper,
  modulePathIgnorePatterns,
  ...options,
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/(App|tests/phone)/**/*.phone.test.ts?(x)'],
  setupFiles: ['<rootDir>/tests/phone/hermes.js'],
  // Plain JavaScript needs no Babel, which is several times slower.
  transform: { [`/node_modules/@?(firebase|react-navigation|${esmOnly})/.+\\.m?js$`]: '@swc/jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!@?(react-native|expo|react-navigation|standard-navigation|firebase|nanoid|shopify|${esmOnly}))`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper,
  modulePathIgnorePatterns,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    onNode('unit', [
      '<rootDir>/(App|domain|functions|operator|dev|scripts)/**/*.test.ts',
      '<rootDir>/tests/(contracts|project)/**/*.test.ts',
    ]),
    onPhone('ios'),
    onPhone('android'),
    onNode('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
    onNode('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
  ],
};
