import { execFileSync } from 'node:child_process'

export const OUTPUT_DIRECTORY = 'out/native'

/** Returns the standard output. A failure throws an error that includes the standard error. */
export function runCommand(executablePath, args) {
  return execFileSync(executablePath, args, { encoding: 'utf8', stdio: 'pipe' })
}

export function runReactNative(command, options = {}) {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value])
  return runCommand('node_modules/.bin/react-native', [command, ...args])
}
