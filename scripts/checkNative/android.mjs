import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'

import { assertContains, assertSameMembers } from './assertions.mjs'
import { readJson, readText, readXml } from './files.mjs'

const MAIN_DIRECTORY = 'android/app/src/main'
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/uk/squarewave/app`

const RELEASE_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK'
]

// The cores of Notifee and background-fetch are prebuilt, so node_modules has no source manifest
// for them. These are the permissions in their repositories' manifests.
const PREBUILT_LIBRARY_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK'
]

const BACKUP_DOMAINS = [
  ...['root', 'file', 'database', 'sharedpref'].flatMap(domain => [domain, `device_${domain}`]),
  'external'
]

export function checkAndroidProject() {
  const [manifest] = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest

  checkReleasePermissions()
  checkComponents(manifest)
  checkBackupRules(manifest)
  checkGradleFiles()
  assertContains(`${KOTLIN_DIRECTORY}/MainActivity.kt`, 'RNScreensFragmentFactory()')
  assertContains(`${KOTLIN_DIRECTORY}/MainActivity.kt`, `"${readJson('app.json').name}"`)
  assertContains(`${KOTLIN_DIRECTORY}/MainApplication.kt`, 'add(WidgetBridgePackage())')
}

function listLibraryFiles(relativePath) {
  return Object.keys(readJson('package.json').dependencies)
    .map(name => `node_modules/${name}/${relativePath}`)
    .filter(path => existsSync(path))
}

function getPermissionName(element) {
  return element['android:name'].replace('android.permission.', '')
}

function checkReleasePermissions() {
  const elements = [
    'android/app/src/release/AndroidManifest.xml',
    `${MAIN_DIRECTORY}/AndroidManifest.xml`,
    ...listLibraryFiles('android/src/main/AndroidManifest.xml')
  ].flatMap(path => readXml(path).manifest[0]['uses-permission'] ?? [])

  const permissions = new Set([...elements.map(getPermissionName), ...PREBUILT_LIBRARY_PERMISSIONS])
  for (const element of elements) {
    if (element['tools:node'] === 'remove') permissions.delete(getPermissionName(element))
  }
  assertSameMembers([...permissions], RELEASE_PERMISSIONS)
}

function getActionName([intent]) {
  return intent.action[0]['android:name']
}

function checkComponents(manifest) {
  const [{ activity, receiver, service }] = manifest.application

  assert.deepEqual(service, [
    {
      'android:name': 'app.notifee.core.ForegroundService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'location',
      'tools:replace': 'android:foregroundServiceType'
    }
  ])
  assert.deepEqual(
    activity[0]['intent-filter'].flatMap(filter => filter.data ?? []),
    [{ 'android:scheme': 'squarewave', 'android:host': 'live' }]
  )
  assert.equal(
    getActionName(receiver[0]['intent-filter']),
    'android.appwidget.action.APPWIDGET_UPDATE'
  )
  assert.equal(receiver[0]['meta-data'][0]['android:name'], 'android.appwidget.provider')
  assert.equal(getActionName(manifest.queries[0].intent), 'android.intent.action.TTS_SERVICE')
}

function checkBackupRules(manifest) {
  const [application] = manifest.application
  assert.equal(application['android:allowBackup'], 'false')
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules')

  const document = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`)
  const [rules] = document['data-extraction-rules']
  const excludedDomains = rules['cloud-backup'][0].exclude.map(({ domain }) => domain)
  assertSameMembers(excludedDomains, BACKUP_DOMAINS)
  assert.deepEqual(rules['device-transfer'], [{ include: [{ domain: 'database', path: '.' }] }])
}

function checkGradleFiles() {
  const appGradlePath = 'android/app/build.gradle'
  assertContains('android/build.gradle', 'minSdkVersion = 26')
  assertContains(appGradlePath, 'assets.srcDirs += ["../../assets"]')

  const [, releaseBlock] = readText(appGradlePath).match(/buildTypes \{.*?release \{(.*?)\}/s)
  assert.doesNotMatch(releaseBlock, /debug/, 'The release build type must not use the debug key')

  for (const path of listLibraryFiles('android/build.gradle')) {
    assert.ok(!readText(path).includes('com.google.android.gms'), `${path} links Play Services`)
    assert.ok(!readText(path).includes('jcenter()'), `${path} calls jcenter(), removed in Gradle 9`)
  }
}
