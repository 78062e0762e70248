// Usage: npm run build:data -- <source_directory> [step_name ...]
//
// Computes the tables in src/data. docs/square-data.md lists the files of source_directory.
import { buildBoundaries } from './buildBoundaries'
import { buildMap } from './buildMap'
import { buildSettlements } from './buildSettlements'
import { buildSquares } from './buildSquares'

// Each step is called with source_directory, and may read the tables of the steps before it.
const STEPS = {
  boundaries: buildBoundaries,
  squares: buildSquares,
  settlements: buildSettlements,
  map: buildMap
}

function runSteps(sourceDirectory, stepNames) {
  for (const stepName of stepNames) {
    console.log(stepName)
    STEPS[stepName](sourceDirectory)
  }
}

const [sourceDirectory, ...requestedStepNames] = process.argv.slice(2)
const allStepNames = Object.keys(STEPS)

if (sourceDirectory && requestedStepNames.every(stepName => allStepNames.includes(stepName))) {
  runSteps(sourceDirectory, requestedStepNames.length > 0 ? requestedStepNames : allStepNames)
} else {
  console.error(`Usage: npm run build:data -- <source_directory> [${allStepNames.join(' | ')} ...]`)
  process.exitCode = 2
}
