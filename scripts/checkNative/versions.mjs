import assert from 'node:assert/strict'

import { readJson, readText } from './files.mjs'

const VERSION_PATTERNS_BY_PATH = {
  'package.json': /(?<="version": ")[^"]+/g,
  'android/app/build.gradle': /(?<=versionName ")[^"]+/g,
  'ios/Squarewave.xcodeproj/project.pbxproj': /(?<=MARKETING_VERSION = )[^;]+/g
}

/** The version in app.json, which About shows, is the version of the package and of each build. */
export function checkVersions() {
  const expectedVersion = readJson('app.json').version

  for (const [path, pattern] of Object.entries(VERSION_PATTERNS_BY_PATH)) {
    const versions = readText(path).match(pattern)
    assert.ok(
      versions?.every(version => version === expectedVersion),
      `${path} must have app.json's version ${expectedVersion}, received ${versions}`
    )
  }
}
