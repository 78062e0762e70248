import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findChromiumPath() {
  const executablePath = process.env.PATH.split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
    .find(existsSync)
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH: set CHROMIUM_PATH`)
  }
  return executablePath
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
  args: ['--disable-gpu', '--disable-quic']
}
