import { screen } from '@testing-library/react-native'

import { createSampleVisits } from '../../../dev/sampleVisits'
import { fireLayout } from '../../../test/mapActions'
import { COVENTRY, MERIDEN } from '../../../test/positions'
import { openTab, renderAppAt } from '../../../test/renderApp'
import { LiveScreen } from '../LiveScreen/LiveScreen'
import { LogbookScreen } from '../LogbookScreen/LogbookScreen'
import { LookupScreen } from '../LookupScreen/LookupScreen'
import { MapScreen } from '../MapScreen/MapScreen'

// A component that renders again gives each of its children a new props object.
function listPropsObjects(TabScreen) {
  return screen
    .UNSAFE_getByType(TabScreen)
    .findAll(() => true)
    .map(node => node.props)
}

describe('a hidden tab', () => {
  it.each([
    ['Live', LiveScreen, 'Lookup'],
    ['Lookup', LookupScreen, 'Live'],
    ['Logbook', LogbookScreen, 'Live'],
    ['Map', MapScreen, 'Live']
  ])('%s does not render for fixes that log a new square', async (name, TabScreen, visibleName) => {
    const { location } = await renderAppAt(MERIDEN, {
      isWatching: true,
      visits: createSampleVisits({ count: 5 })
    })
    await openTab(name)
    screen.queryAllByRole('img').forEach(map => fireLayout(map, { width: 390, height: 300 }))
    await openTab(visibleName)
    const propsBefore = new Set(listPropsObjects(TabScreen))

    await location.emitFixes(COVENTRY, { durationSec: 21 })

    expect(listPropsObjects(TabScreen).filter(props => !propsBefore.has(props)).length).toBe(0)
  })

  it('shows the new square when it is opened again', async () => {
    const { location } = await renderAppAt(MERIDEN)
    await openTab('Lookup')
    await location.emitFixes(COVENTRY, { durationSec: 1 })

    await openTab('Live')

    expect(screen.getByText('SP37')).toBeOnTheScreen()
  })
})
