const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@gorhom',
  '@notifee',
  'supercluster',
  'kdbush'
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/$1'
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setup.ts',
      '<rootDir>/test/support/failOnConsole.ts'
    ],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`]
  }
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 }
