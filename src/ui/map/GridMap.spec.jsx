import { render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { Text } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ThemeProvider } from 'react-native-paper'
import { Rect } from 'react-native-svg'

import { fireLayout, fireTap, getMapText, queryMapPart } from '../../../test/mapActions'
import { DUBLIN, EDINBURGH } from '../../../test/positions'
import { resolvePosition, unprojectFromGrid } from '../../geo'
import { i18n } from '../../i18n'
import { THEMES } from '../../styles'
import { GridMap } from './GridMap'

// A square is 100 dp at this size.
const SIZE = { width: 360, height: 200 }

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={THEMES.light}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </ThemeProvider>
    </I18nextProvider>
  )
}

function renderMap(props) {
  render(<GridMap {...props} />, { wrapper: Providers })
  fireLayout(screen.getByRole('img'), SIZE)
}

// Returns the props that Live passes for a fix in SP28.
function createLiveProps(easting, fixFields) {
  const position = unprojectFromGrid('OSGB', { easting, northing: 283000 })
  const fix = { ...position, accuracyM: 5, headingDeg: null, speedMps: 0, ...fixFields }
  return { centre: resolvePosition(fix), highlightedRef: 'SP28', fix }
}

describe('for a screen reader', () => {
  it('names its square phonetically', () => {
    renderMap({ centreRef: 'J37' })

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Map of the squares around Juliett Three Seven'
    )
  })

  it('names no square in the Republic of Ireland', () => {
    renderMap({ centre: resolvePosition(DUBLIN) })

    expect(screen.getByRole('img')).toHaveAccessibleName('Map of the area around you')
  })

  it('keeps its overlay outside the image', () => {
    renderMap({ centreRef: 'SP28', children: <Text>Next SP38</Text> })

    expect(screen.getByRole('img')).not.toContainElement(screen.getByText('Next SP38'))
  })
})

describe('the drawing', () => {
  it('has neighbouring references and towns', () => {
    renderMap({ centreRef: 'ST59' })

    expect(getMapText()).toMatch(/ST49.*Chepstow/)
  })

  it('shades visited and activated squares apart, and only those in view', () => {
    const visitsByRef = {
      SP28: [{ type: 'visited' }, { type: 'activated' }],
      SP38: [{ type: 'worked_from' }],
      NT27: [{ type: 'visited' }]
    }

    renderMap({ centreRef: 'SP28', visitsByRef })

    expect(queryMapPart('activated-OSGB')).toHaveProp('d', 'M42 28h1v1h-1z')
    expect(queryMapPart('visited-OSGB')).toHaveProp('d', 'M43 28h1v1h-1z')
  })

  it('shades an Irish Grid square seen from Kintyre', () => {
    renderMap({ centreRef: 'NR50', visitsByRef: { D24: [{ type: 'visited' }] } })

    expect(queryMapPart('visited-IRISH')).toHaveProp('d', 'M32 44h1v1h-1z')
  })

  it('has the pin of a neighbouring square', () => {
    renderMap({ centreRef: 'SP28', pinnedRef: 'SP39' })

    expect(queryMapPart('map-pin')).not.toBeNull()
  })

  it('is grey when muted', () => {
    renderMap({ centreRef: 'SP28', isMuted: true })

    expect(screen.UNSAFE_getByType(Rect).props.fill).toBe(THEMES.light.colors.mapMutedSea)
  })
})

describe('the position', () => {
  it('follows a new fix', () => {
    renderMap(createLiveProps(422000))

    screen.rerender(<GridMap {...createLiveProps(428000)} />)

    expect(queryMapPart('position')).toHaveStyle({
      transform: [{ translateX: expect.closeTo(210) }, { translateY: expect.closeTo(120) }]
    })
  })

  it('moves without the map being drawn again', () => {
    renderMap(createLiveProps(422000))
    const seaProps = screen.UNSAFE_getByType(Rect).props

    screen.rerender(<GridMap {...createLiveProps(428000)} />)

    expect(screen.UNSAFE_getByType(Rect).props).toBe(seaProps)
  })

  it('points along the heading', () => {
    renderMap(createLiveProps(422000, { headingDeg: 90, speedMps: 20 }))

    expect(queryMapPart('position-marker')).toHaveStyle({ transform: [{ rotate: '90deg' }] })
  })

  it('shows its accuracy to scale', () => {
    renderMap(createLiveProps(422000, { accuracyM: 1500 }))

    expect(queryMapPart('position-accuracy')).toHaveStyle({ width: 30 })
  })

  it('is left out when it is not in view', () => {
    renderMap({ centreRef: 'SP28', fix: { ...EDINBURGH, accuracyM: 5 } })

    expect(queryMapPart('position')).toBeNull()
  })
})

it('reports the tapped square', async () => {
  const onPressSquare = jest.fn()
  renderMap({ centreRef: 'SP28', onPressSquare })

  await fireTap('grid-map-tap', { x: 280, y: 20 })

  expect(onPressSquare.mock.calls).toEqual([['SP39']])
})
