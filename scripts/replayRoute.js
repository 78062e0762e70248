import { readFile } from 'node:fs/promises'
import path from 'node:path'

import { formatVisitsCsv } from '../src/logbook'
import { replayRoute } from './route/replay'

async function printRouteLog(routePath) {
  if (!routePath) throw new Error('Usage: npm run -s replay:route -- <route.csv>')

  // npm runs scripts from the project root, and keeps the caller's directory in INIT_CWD.
  const csvText = await readFile(path.resolve(process.env.INIT_CWD ?? '', routePath), 'utf8')
  process.stdout.write(formatVisitsCsv(await replayRoute(csvText)))
}

printRouteLog(process.argv[2]).catch(error => {
  console.error(error.message)
  process.exitCode = 1
})
