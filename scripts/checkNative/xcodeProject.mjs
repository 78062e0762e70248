import assert from 'node:assert/strict'
import { join } from 'node:path'

import { parse as parseProject } from '@bacons/xcode/json'

import { assertExists, assertSameMembers } from './assertions.mjs'
import { listFiles, readPlist, readText, readXml } from './files.mjs'

const PROJECT_PATH = 'ios/Squarewave.xcodeproj/project.pbxproj'
const SCHEME_PATH = 'ios/Squarewave.xcodeproj/xcshareddata/xcschemes/Squarewave.xcscheme'
const PLUG_INS_DESTINATION = 13

// CocoaPods copies this font into the app.
const ICON_FONT_NAME = 'MaterialDesignIcons.ttf'

export function checkXcodeProject() {
  const { objects, rootObject } = parseProject(readText(PROJECT_PATH))
  checkObjectIds(objects)

  const root = objects[rootObject]
  const pathsById = new Map(listFileEntries(objects, root.mainGroup, 'ios'))
  for (const path of pathsById.values()) assertExists(path)

  const [app, widget] = root.targets.map(id => objects[id])
  for (const target of [app, widget]) {
    checkTargetFiles(objects, target, pathsById)
    checkTargetSettings(objects, target)
  }
  checkWidgetEmbedding(objects, app, widget)

  // Set on the project, because the app and its extension must have the same version.
  for (const settings of listBuildSettings(objects, root)) {
    assert.ok(settings.MARKETING_VERSION, `${PROJECT_PATH} must set MARKETING_VERSION`)
  }
}

function checkObjectIds(objects) {
  assert.ok(readXml(SCHEME_PATH).Scheme, `${SCHEME_PATH} has no Scheme element`)
  for (const path of [PROJECT_PATH, SCHEME_PATH]) {
    for (const id of readText(path).match(/\b[0-9A-F]{24}\b/g)) {
      assert.ok(id in objects, `${path} refers to undefined object ${id}`)
    }
  }
}

/** Returns [id, path] for the repository's files under a group: no products, SDK files or pods. */
function listFileEntries(objects, id, parentPath) {
  const { children, path = '', sourceTree } = objects[id]
  if (sourceTree !== '<group>' || path === 'Pods') return []

  const fullPath = join(parentPath, path)
  if (!children) return [[id, fullPath]]
  return children.flatMap(childId => listFileEntries(objects, childId, fullPath))
}

function findPhase(objects, target, phaseType) {
  return target.buildPhases.map(id => objects[id]).find(({ isa }) => isa === phaseType)
}

function listPhaseFileIds(objects, target, phaseType) {
  return findPhase(objects, target, phaseType).files.map(id => objects[id].fileRef)
}

function listBuildSettings(objects, { buildConfigurationList }) {
  return objects[buildConfigurationList].buildConfigurations.map(id => objects[id].buildSettings)
}

function checkTargetFiles(objects, target, pathsById) {
  function listPhasePaths(phaseType) {
    return listPhaseFileIds(objects, target, phaseType).map(id => pathsById.get(id))
  }

  const directory = `ios/${target.name}`
  assertSameMembers(listPhasePaths('PBXSourcesBuildPhase'), [
    ...listFiles(directory, '.swift'),
    ...listFiles(directory, '.m'),
    ...listFiles('ios/Shared', '.swift')
  ])

  const fontPaths = readPlist(`${directory}/Info.plist`)
    .UIAppFonts.filter(name => name !== ICON_FONT_NAME)
    .map(name => `assets/fonts/${name}`)
  const expectedPaths = [
    ...fontPaths,
    ...listFiles(directory, '.xcassets'),
    `${directory}/PrivacyInfo.xcprivacy`
  ]
  const resourcePaths = listPhasePaths('PBXResourcesBuildPhase')
  for (const path of expectedPaths) {
    assert.ok(resourcePaths.includes(path), `Target ${target.name} does not copy ${path}`)
  }
}

function checkTargetSettings(objects, target) {
  for (const settings of listBuildSettings(objects, target)) {
    assert.equal(settings.INFOPLIST_FILE, `${target.name}/Info.plist`)
    assert.equal(settings.CODE_SIGN_ENTITLEMENTS, `${target.name}/${target.name}.entitlements`)
    assert.match(settings.PRODUCT_BUNDLE_IDENTIFIER, /^uk\.squarewave\.app\b/)
  }
}

function checkWidgetEmbedding(objects, app, widget) {
  const phaseType = 'PBXCopyFilesBuildPhase'
  const dependencyNames = app.dependencies.map(id => objects[objects[id].target].name)

  assert.equal(widget.productType, 'com.apple.product-type.app-extension')
  assert.deepEqual(dependencyNames, [widget.name])
  assert.deepEqual(listPhaseFileIds(objects, app, phaseType), [widget.productReference])
  assert.equal(findPhase(objects, app, phaseType).dstSubfolderSpec, PLUG_INS_DESTINATION)
}
