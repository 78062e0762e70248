// Usage: npm run check:reference -- <directory>
//
// Compares the app with independently computed results.
// docs/square-data.md lists the files of the directory.
import { readFileSync, readdirSync } from 'node:fs'
import { join } from 'node:path'

import { projectToGrid, resolvePosition } from '../src/geo'
import { readCsv } from './readCsv'
import { replayRoute } from './route/replay'

const MAX_STATION_ERROR_M = 5
const EXPECTED_ROUTE_SUFFIX = '.expected.csv'

function listPositionFailures(row) {
  const actual = resolvePosition(parsePosition(row))
  const actualByColumn = {
    expected_status: actual.status,
    expected_ref: actual.ref ?? '',
    expected_country: actual.country ?? '',
    expected_is_offshore: actual.status === 'valid' ? String(actual.isOffshore) : ''
  }
  return Object.entries(actualByColumn)
    .filter(([column, value]) => column in row && row[column] !== value)
    .map(([column, value]) => `${row.name}: ${column} is "${row[column]}", received "${value}"`)
}

function parsePosition(row) {
  return { lat: Number(row.latitude), lon: Number(row.longitude) }
}

function checkPositions(rows) {
  return { summary: `${rows.length} positions`, failures: rows.flatMap(listPositionFailures) }
}

function checkStations(rows) {
  const stations = rows.map(row => {
    const { easting, northing } = projectToGrid('OSGB', parsePosition(row))
    const eastingErrorM = easting - Number(row.expected_easting)
    const northingErrorM = northing - Number(row.expected_northing)
    return { name: row.name, errorM: Math.hypot(eastingErrorM, northingErrorM) }
  })
  const maxErrorM = Math.max(...stations.map(station => station.errorM))
  return {
    summary: `${rows.length} stations, largest error ${maxErrorM.toFixed(2)} m`,
    failures: stations
      .filter(({ errorM }) => Number.isNaN(errorM) || errorM > MAX_STATION_ERROR_M)
      .map(({ name, errorM }) => `${name}: error is ${errorM.toFixed(2)} m`)
  }
}

async function checkRoute(expectedRows, routePath) {
  const visits = await replayRoute(readFileSync(routePath, 'utf8'))
  const loggedRefs = visits.map(visit => visit.ref)
  const allowedRefs = expectedRows.map(row => row.ref)
  const requiredRefs = expectedRows.filter(row => row.is_required === 'true').map(row => row.ref)
  const repeatedRefs = loggedRefs.filter((ref, index) => loggedRefs.indexOf(ref) !== index)
  return {
    summary: `${visits.length} visits logged, ${requiredRefs.length} required`,
    failures: [
      ...requiredRefs.filter(ref => !loggedRefs.includes(ref)).map(ref => `${ref}: not logged`),
      ...loggedRefs.filter(ref => !allowedRefs.includes(ref)).map(ref => `${ref}: not expected`),
      ...repeatedRefs.map(ref => `${ref}: logged more than once`)
    ]
  }
}

async function checkFile(directory, filename, checkRows) {
  const rows = readCsv(join(directory, filename))
  if (rows.length === 0) throw new Error(`${filename} has no rows`)

  const { summary, failures } = await checkRows(rows)
  console.log(`${failures.length === 0 ? 'PASS' : 'FAIL'} ${filename}: ${summary}`)
  failures.forEach(failure => console.log(`  ${failure}`))
  if (failures.length > 0) process.exitCode = 1
}

async function checkDirectory(directory) {
  if (!directory) throw new Error('Usage: npm run check:reference -- <directory>')

  await checkFile(directory, 'summits.csv', checkPositions)
  await checkFile(directory, 'positions.csv', checkPositions)
  await checkFile(directory, 'ostn15.csv', checkStations)

  const filenames = readdirSync(directory).filter(name => name.endsWith(EXPECTED_ROUTE_SUFFIX))
  if (filenames.length === 0) throw new Error(`${directory} has no *${EXPECTED_ROUTE_SUFFIX} file`)
  for (const filename of filenames) {
    const routePath = join(directory, filename.replace(EXPECTED_ROUTE_SUFFIX, '.csv'))
    await checkFile(directory, filename, rows => checkRoute(rows, routePath))
  }
}

checkDirectory(process.argv[2]).catch(error => {
  console.error(error.message)
  process.exitCode = 1
})
