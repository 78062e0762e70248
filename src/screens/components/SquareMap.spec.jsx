import { screen } from '@testing-library/react-native'

import { fireLayout, queryMapPart } from '../../../test/mapActions'
import { MERIDEN } from '../../../test/positions'
import { renderLookup } from '../../../test/renderLookup'

async function showMapWithFix() {
  const app = await renderLookup('SP28')
  fireLayout(screen.getByRole('img'), { width: 390, height: 200 })
  await app.location.emitFixes(MERIDEN, { durationSec: 0 })
  return app
}

describe('SquareMap', () => {
  it('marks a current position', async () => {
    await showMapWithFix()

    expect(queryMapPart('position')).not.toBeNull()
  })

  it('does not mark a position that is over 2 minutes old', async () => {
    const { clock } = await showMapWithFix()

    await clock.advanceTime(121_000)

    expect(queryMapPart('position')).toBeNull()
  })
})
