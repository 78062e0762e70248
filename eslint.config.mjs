import js from '@eslint/js'
import { defineConfig, globalIgnores } from 'eslint/config'
import importPlugin from 'eslint-plugin-import'
import reactPlugin from 'eslint-plugin-react'
import reactHooksPlugin from 'eslint-plugin-react-hooks'
import reactNativePlugin from 'eslint-plugin-react-native'
import globals from 'globals'

// The directories of src/ that each directory may import, besides itself.
const ALLOWED_IMPORTS = {
  screens: ['ui', 'tracking', 'store', 'logbook', 'tools', 'geo', 'styles', 'i18n'],
  ui: ['logbook', 'tools', 'geo', 'styles', 'i18n'],
  tracking: ['store', 'logbook', 'tools', 'geo', 'i18n'],
  store: ['logbook', 'tools', 'geo', 'i18n'],
  logbook: ['tools', 'geo', 'i18n'],
  tools: ['geo', 'i18n'],
  geo: ['data'],
  services: ['i18n'],
  data: [],
  styles: [],
  i18n: []
}

const DEVICE_LIBRARIES = [
  '@iternio/react-native-tts',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/geolocation',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-permissions',
  'react-native-share'
]

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']
const NETWORK_MESSAGE = 'The app makes no network calls.'

// Node and Chromium have globals that Hermes lacks, so app code gets only these.
const HERMES_GLOBALS = {
  __DEV__: 'readonly',
  clearInterval: 'readonly',
  clearTimeout: 'readonly',
  console: 'readonly',
  require: 'readonly',
  setInterval: 'readonly',
  setTimeout: 'readonly'
}

const SECURE_NANOID = {
  name: 'nanoid',
  message: 'Hermes has no crypto.getRandomValues: import nanoid/non-secure.'
}

const APP_FILES = ['index.js', 'src/**/*.{js,jsx}']
const SPEC_FILES = ['**/*.spec.{js,jsx}']

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowedDirectories].map(name => `./${name}`)
}))

export default defineConfig([
  globalIgnores(['android/', 'ios/', 'out/', 'coverage/', 'vendor/']),
  {
    files: ['**/*.{js,jsx,mjs}'],
    extends: [
      js.configs.recommended,
      reactPlugin.configs.flat.recommended,
      reactPlugin.configs.flat['jsx-runtime']
    ],
    plugins: { import: importPlugin, 'react-hooks': reactHooksPlugin },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } }
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always'
        }
      ],
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error'
    }
  },
  {
    files: APP_FILES,
    ignores: SPEC_FILES,
    plugins: { 'react-native': reactNativePlugin },
    languageOptions: { globals: HERMES_GLOBALS },
    rules: {
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.js'], from: ['./dev', './test', './scripts'] }
          ]
        }
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_APIS.map(name => ({ name, message: NETWORK_MESSAGE }))
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_APIS.map(property => ({ property, message: NETWORK_MESSAGE }))
      ],
      'no-restricted-imports': [
        'error',
        SECURE_NANOID,
        ...DEVICE_LIBRARIES.map(name => ({ name, message: 'Use its adapter in src/services.' }))
      ],
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error'
    }
  },
  {
    files: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', SECURE_NANOID] }
  },
  {
    files: ['*.config.{js,mjs}', 'dev/*.config.mjs', 'scripts/**', 'test/**', ...SPEC_FILES],
    languageOptions: { globals: globals.node }
  },
  {
    files: ['test/**', ...SPEC_FILES],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: globals.jest }
  },
  {
    files: ['dev/**', 'test/e2e/**', 'scripts/screenshots/**', 'scripts/benchScreens.mjs'],
    languageOptions: { globals: globals.browser }
  }
])
