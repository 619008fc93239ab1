import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// Far from Lagos, so that a date taken from the phone's time zone fails a test.
process.env.TZ = 'America/Chicago';

const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject({ watchPlugins: _watchPlugins, ...preset }) {
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;

  return {
    ...preset,
    roots: ['<rootDir>/tests/mobile'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro also takes the source. The worklets in the CommonJS build capture all of React Native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '\\.svg$': '<rootDir>/tests/mobile/support/SvgMock.tsx',
    },
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: [
        transformer,
        { caller: babelOptions.caller, configFile: './mobile/babel.config.js' },
      ],
      '\\.(css|pbf|pmtiles)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', '(?!(@gorhom|@shopify/flash-list|@sentry|'),
      ...otherPatterns,
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/mobile/support/setup.ts'],
  };
}

export default {
  projects: [iosPreset, androidPreset].map(createProject),
  maxWorkers: 2,
  testTimeout: 120_000,
};
