import { useState } from 'react'
import { useStore } from 'react-redux'

import { resolvePosition } from '../../geo'
import { selectLastAccurateFix } from '../../store'
import { createSummaryValues, formatSummary } from '../../tools'
import { useServices, useSetting } from '../hooks'

// Meriden, the traditional centre of England.
const EXAMPLE_POSITION = { lat: 52.437, lon: -1.65 }

/** Returns the summary for the last fix, or for an example when that is not in a valid square. */
export function useSummaryPreview() {
  const { clock } = useServices()
  const store = useStore()
  const summaryTemplate = useSetting('summaryTemplate')

  const [values] = useState(() => {
    const fix = selectLastAccurateFix(store.getState())
    const position = fix && resolvePosition(fix).status === 'valid' ? fix : EXAMPLE_POSITION
    return createSummaryValues({
      square: resolvePosition(position),
      position,
      timeMs: clock.getTimeMs()
    })
  })
  return formatSummary(summaryTemplate, values)
}
