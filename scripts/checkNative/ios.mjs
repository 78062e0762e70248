import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

import { assertContains, assertExists, assertSameMembers } from './assertions.mjs'
import { listFiles, readJson, readPlist } from './files.mjs'

const APP_GROUP_ID = 'group.uk.squarewave.app'
const CATALOG_DIRECTORY = 'ios/Squarewave/Images.xcassets'
const PNG_COLOR_TYPE_OFFSET = 25
const PNG_COLOR_TYPE_RGB = 2

const PURPOSE_STRING_KEYS = [
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  // App Store Connect requires this because the share and file libraries link PhotoKit.
  'NSPhotoLibraryUsageDescription'
]

export function checkIosConfiguration() {
  const info = readPlist('ios/Squarewave/Info.plist')

  checkPurposeStrings(info)
  checkCapabilities(info)
  checkScene(info)
  checkAssetCatalog(info)
  checkEntitlements()
  checkPrivacyManifest('Squarewave', ['C617.1', 'CA92.1', '35F9.1', '1C8F.1'])
  checkPrivacyManifest('SquarewaveWidget', ['1C8F.1'])
  assertSameMembers(info.UIAppFonts, [...readdirSync('assets/fonts'), 'MaterialDesignIcons.ttf'])
  assert.deepEqual(readPlist('ios/SquarewaveWidget/Info.plist').NSExtension, {
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension'
  })
  assertContains(
    'ios/Podfile',
    "setup_permissions(['LocationWhenInUse', 'LocationAlways', 'LocationAccuracy'])"
  )
}

function checkPurposeStrings(info) {
  for (const key of PURPOSE_STRING_KEYS) assert.ok(info[key], `Info.plist must set ${key}`)

  const [purposeKey] = Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary)
  assertContains('src/services/permissions/iosPermissions.js', `'${purposeKey}'`)
}

function checkCapabilities(info) {
  assertSameMembers(info.UIBackgroundModes, ['audio', 'fetch', 'location'])
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, ['com.transistorsoft.fetch'])
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['squarewave'])
  assertSameMembers(info.UISupportedInterfaceOrientations, [
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight'
  ])
}

function checkScene(info) {
  const configurations = info.UIApplicationSceneManifest.UISceneConfigurations
  const [configuration] = configurations.UIWindowSceneSessionRoleApplication
  const moduleName = readJson('app.json').name

  assert.equal(configuration.UISceneDelegateClassName, '$(PRODUCT_MODULE_NAME).SceneDelegate')
  assertContains('ios/Squarewave/SceneDelegate.swift', `withModuleName: "${moduleName}"`)
}

function checkAssetCatalog({ UILaunchScreen: launchScreen }) {
  for (const path of listFiles(CATALOG_DIRECTORY, 'Contents.json')) {
    const { images = [] } = readJson(path)
    for (const { filename } of images) assertExists(join(dirname(path), filename))
  }
  assertExists(`${CATALOG_DIRECTORY}/${launchScreen.UIColorName}.colorset`)
  assertExists(`${CATALOG_DIRECTORY}/${launchScreen.UIImageName}.imageset`)

  const iconBytes = readFileSync(`${CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`)
  assert.equal(
    iconBytes[PNG_COLOR_TYPE_OFFSET],
    PNG_COLOR_TYPE_RGB,
    'AppIcon.png must be opaque RGB'
  )
}

function checkEntitlements() {
  const appGroupEntitlement = { 'com.apple.security.application-groups': [APP_GROUP_ID] }

  assert.deepEqual(readPlist('ios/Squarewave/Squarewave.entitlements'), {
    ...appGroupEntitlement,
    'com.apple.developer.usernotifications.time-sensitive': true
  })
  assert.deepEqual(
    readPlist('ios/SquarewaveWidget/SquarewaveWidget.entitlements'),
    appGroupEntitlement
  )
  assertContains('ios/Shared/AppGroup.swift', `"${APP_GROUP_ID}"`)
}

function checkPrivacyManifest(targetName, expectedReasons) {
  const manifest = readPlist(`ios/${targetName}/PrivacyInfo.xcprivacy`)
  const reasons = manifest.NSPrivacyAccessedAPITypes.flatMap(
    apiType => apiType.NSPrivacyAccessedAPITypeReasons
  )

  // Other reasons are allowed, because pod install adds those that the libraries declare.
  for (const reason of expectedReasons) {
    assert.ok(reasons.includes(reason), `The privacy manifest of ${targetName} lacks ${reason}`)
  }
  assert.equal(manifest.NSPrivacyTracking, false)
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, [])
}
