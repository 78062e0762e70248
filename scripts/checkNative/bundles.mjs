import assert from 'node:assert/strict'
import { mkdirSync } from 'node:fs'
import { relative } from 'node:path'

import { OUTPUT_DIRECTORY, runCommand, runReactNative } from './commands.mjs'
import { readJson } from './files.mjs'

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test|scripts)\/|\.spec\.jsx?$|\/react-native-web\//

/** Builds each release bundle and compiles it to Hermes bytecode, as Gradle and Xcode do. */
export function checkBundles() {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  checkBundle('android')
  checkBundle('ios')
}

function checkBundle(platform) {
  const basePath = `${OUTPUT_DIRECTORY}/${platform}`
  runReactNative('bundle', {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': `${basePath}.js`,
    'sourcemap-output': `${basePath}.map`
  })

  const sourcePaths = readJson(`${basePath}.map`).sources.map(path => relative('.', path))
  const forbiddenPaths = sourcePaths.filter(path => FORBIDDEN_SOURCE_PATTERN.test(path))
  assert.ok(sourcePaths.includes('src/App.jsx'), `The ${platform} bundle lacks src/App.jsx`)
  assert.deepEqual(forbiddenPaths, [])

  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${basePath}.hbc`,
    `${basePath}.js`
  ])
}
