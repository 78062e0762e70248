// Checks the native projects as far as is possible without either SDK.
// Usage: npm run check:native [-- <check>...]

import { checkAndroidProject } from './android.mjs'
import { checkAndroidResources } from './androidResources.mjs'
import { checkBundles } from './bundles.mjs'
import { checkIosConfiguration } from './ios.mjs'
import { checkAutolinking, checkCodegen } from './libraries.mjs'
import { checkSyntax } from './syntax.mjs'
import { checkVersions } from './versions.mjs'
import { checkXcodeProject } from './xcodeProject.mjs'

// Fastest first.
const CHECKS = {
  versions: checkVersions,
  android: checkAndroidProject,
  resources: checkAndroidResources,
  ios: checkIosConfiguration,
  xcode: checkXcodeProject,
  syntax: checkSyntax,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  bundles: checkBundles
}

const allNames = Object.keys(CHECKS)
const requestedNames = process.argv.slice(2)
const unknownName = requestedNames.find(name => !allNames.includes(name))
if (unknownName !== undefined) {
  console.error(`check must be one of ${allNames.join(', ')}, received ${unknownName}`)
  process.exit(2)
}

for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
  try {
    await CHECKS[name]()
    console.log(`ok      ${name}`)
  } catch (error) {
    console.error(`FAILED  ${name}\n${error.stack}`)
    process.exitCode = 1
  }
}
