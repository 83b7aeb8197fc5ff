const NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'firebase',
  '@firebase',
];
const ESM_PACKAGES = ['@exodus/', '@noble/', 'flatbush', 'flatqueue', 'osm-pbf-parser-node', 'pbf'];

const createIgnorePatterns = (packages) => [`/node_modules/(?!(${packages.join('|')}))`];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: createIgnorePatterns(ESM_PACKAGES),
  // Global lookups are slow inside Jest's VM context, and the geometry code is bound by Math.
  sandboxInjectedGlobals: ['Math'],
};

export default {
  testTimeout: 120000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['**/*.test.js', '!**/*.device.test.js', '!**/*.emulator.test.js'],
    },
    { ...nodeProject, displayName: 'emulator', testMatch: ['**/*.emulator.test.js'] },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['**/*.device.test.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: createIgnorePatterns([...NATIVE_PACKAGES, ...ESM_PACKAGES]),
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        './dev/testing/mockFlashList.js',
        './dev/testing/markBufferAsPolyfill.js',
      ],
    })),
  ],
};
