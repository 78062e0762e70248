import assert from 'node:assert/strict'
import { existsSync, rmSync } from 'node:fs'

import { OUTPUT_DIRECTORY, runReactNative } from './commands.mjs'
import { listFiles, readJson } from './files.mjs'

function listNativeLibraries() {
  return Object.keys(readJson('package.json').dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`)
  )
}

export function checkAutolinking() {
  const { dependencies } = JSON.parse(runReactNative('config'))

  for (const name of listNativeLibraries()) {
    for (const platform of ['android', 'ios']) {
      assert.ok(dependencies[name]?.platforms[platform], `${name} does not autolink on ${platform}`)
    }
  }
}

/** Every library's native spec generates code with this version of React Native. */
export function checkCodegen() {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen`
  rmSync(outputPath, { recursive: true, force: true })
  runReactNative('codegen', { platform: 'all', outputPath })

  const headerPaths = listFiles(outputPath, '.h')
  for (const name of listNativeLibraries()) {
    const { codegenConfig } = readJson(`node_modules/${name}/package.json`)
    const isGenerated =
      !codegenConfig || headerPaths.some(path => path.includes(codegenConfig.name))
    assert.ok(isGenerated, `Codegen wrote no header for ${name}`)
  }
}
