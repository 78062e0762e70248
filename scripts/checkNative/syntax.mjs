import assert from 'node:assert/strict'

import Parser from 'web-tree-sitter'

import { listFiles, readText } from './files.mjs'

const SWIFT_DIRECTORIES = ['ios/Squarewave', 'ios/SquarewaveWidget', 'ios/Shared']

/** Finds syntax errors only: nothing is type-checked. */
export async function checkSyntax() {
  const swiftPaths = SWIFT_DIRECTORIES.flatMap(directory => listFiles(directory, '.swift'))

  await Parser.init()
  await checkFiles('kotlin', listFiles('android/app/src', '.kt'))
  await checkFiles('java', listPatchedJavaFiles())
  await checkFiles('swift', swiftPaths)
}

function listPatchedJavaFiles() {
  return listFiles('patches', '.patch').flatMap(
    path => readText(path).match(/(?<=^\+\+\+ b\/).+\.java$/gm) ?? []
  )
}

async function checkFiles(language, paths) {
  assert.ok(paths.length > 0, `Found no ${language} files`)

  const parser = new Parser()
  const grammarPath = `node_modules/tree-sitter-wasms/out/tree-sitter-${language}.wasm`
  parser.setLanguage(await Parser.Language.load(grammarPath))

  for (const path of paths) {
    const { rootNode } = parser.parse(readText(path))
    if (rootNode.hasError) assert.fail(`${path}:${findErrorLine(rootNode)}: syntax error`)
  }
}

function findErrorLine(node) {
  const child = node.children.find(({ hasError }) => hasError)
  return child ? findErrorLine(child) : node.startPosition.row + 1
}
