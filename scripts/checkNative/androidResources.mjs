import assert from 'node:assert/strict'
import { basename, dirname } from 'node:path'

import { assertExists } from './assertions.mjs'
import { listFiles, readText, readXml } from './files.mjs'

const SOURCE_DIRECTORY = 'android/app/src'
const APP_COMPAT_PREFIX = 'abc_'

/** Every XML file parses, and every resource and class that the project names exists. */
export function checkAndroidResources() {
  const resourcePaths = listFiles(`${SOURCE_DIRECTORY}/main/res`, '.xml')
  const resourceIds = new Set(resourcePaths.flatMap(listResourceIds))

  checkReferences(listFiles(SOURCE_DIRECTORY, '.xml'), /@(\w+)\/(\w+)/g, resourceIds)
  checkReferences(listFiles(SOURCE_DIRECTORY, '.kt'), /(?<![\w.])R\.(\w+)\.(\w+)/g, resourceIds)
  checkManifestClasses()

  const [icon] = readXml(`${SOURCE_DIRECTORY}/main/res/mipmap-anydpi/ic_launcher.xml`)[
    'adaptive-icon'
  ]
  assert.ok(icon.monochrome, 'The adaptive icon must have a monochrome layer')
}

/** Returns the resources that a file defines, each as type/name. */
function listResourceIds(path) {
  const document = readXml(path)
  const [directoryType] = basename(dirname(path)).split('-')

  if (directoryType === 'values') {
    return Object.entries(document.resources[0]).flatMap(([type, elements]) =>
      elements.map(({ name }) => `${type}/${name}`)
    )
  }
  const viewIds = readText(path).match(/(?<=@\+)id\/\w+/g) ?? []
  return [`${directoryType}/${basename(path, '.xml')}`, ...viewIds]
}

function checkReferences(paths, pattern, resourceIds) {
  for (const path of paths) {
    for (const [reference, type, name] of readText(path).matchAll(pattern)) {
      const isDefined = resourceIds.has(`${type}/${name}`) || name.startsWith(APP_COMPAT_PREFIX)
      assert.ok(isDefined, `${path} refers to undefined resource ${reference}`)
    }
  }
}

function checkManifestClasses() {
  const manifestText = readText(`${SOURCE_DIRECTORY}/main/AndroidManifest.xml`)
  for (const [, className] of manifestText.matchAll(/android:name="\.([\w.]+)"/g)) {
    const relativePath = className.replaceAll('.', '/')
    assertExists(`${SOURCE_DIRECTORY}/main/java/uk/squarewave/app/${relativePath}.kt`)
  }
}
