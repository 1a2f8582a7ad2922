const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
};

/** Prefixes of the packages that are published as ES modules, JSX or Flow. */
const untranspiledPackages = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'n2words',
  'sonner-native',
];

const sharedConfig = {
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiledPackages.join('|')})`,
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
};

function createPhoneProject(platform) {
  // The preset's own Babel caller omits React Compiler, which the app's bundles use.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '^(?!.*node_modules).*\\.tsx?$': ['babel-jest', { caller }],
      '\\.mjs$': 'babel-jest',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.ts'],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  // The first test of a file also transforms React Native, which is slow with a cold cache.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,tools}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/device/'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
