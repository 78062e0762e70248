const transformIgnorePatterns = [
  'node_modules/(?!@?react-native|@react-navigation|@shopify/flash-list|@reduxjs|@notifee|@iternio|@sayem314|immer|react-redux|nanoid|color)'
]

// Code that does not import React Native runs once, in plain Node.
const logicProject = {
  displayName: 'logic',
  testMatch: ['<rootDir>/{src,scripts,dev,test}/**/*.spec.js'],
  testPathIgnorePatterns: ['<rootDir>/src/services/', '<rootDir>/test/(acceptance|native)/'],
  transformIgnorePatterns
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: [
      '<rootDir>/{src,test}/**/*.spec.jsx',
      '<rootDir>/{src/services,test/acceptance,test/native}/**/*.spec.js'
    ],
    transform: {
      '\\.jsx$': 'babel-jest',
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'
    },
    transformIgnorePatterns,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      './test/setup.js'
    ],
    fakeTimers: { enableGlobally: true }
  }
}

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 120000
}
