import { act, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { Rect } from 'react-native-svg'

import {
  fireGesture,
  fireLayout,
  fireTap,
  getMapText,
  queryMapPart
} from '../../../test/mapActions'
import { EDINBURGH, MERIDEN, PARIS } from '../../../test/positions'
import { openTab, pressButton, renderApp } from '../../../test/renderApp'
import { createVisit } from '../../logbook'

// At this size the overview is 2 km per dp, and these are points in it.
const SIZE = { width: 400, height: 680 }
const SP28_POINT = { x: 245, y: 477 }
const J37_POINT = { x: 106, y: 355 }
const NORTH_SEA_POINT = { x: 335, y: 267 }
const FRANCE_POINT = { x: 360, y: 660 }

const VISITS = [
  createVisit({ ref: 'SP28', at: '2027-01-02T10:00:00Z' }),
  createVisit({ ref: 'SP28', at: '2027-01-03T10:00:00Z', type: 'activated' }),
  createVisit({ ref: 'SP37', at: '2027-01-03T11:00:00Z' }),
  createVisit({ ref: 'J37', at: '2027-01-04T10:00:00Z' })
]

async function renderMapTab({ position, ...options } = {}) {
  const app = await renderApp(options)
  if (position) await app.location.emitFixes(position, { durationSec: 1 })
  await openTab('Map')
  fireLayout(screen.getByTestId('collection-map'), SIZE)
  return app
}

function tapMap(point) {
  return fireTap('map-tap', point)
}

function getCanvasProps() {
  return screen.UNSAFE_getAllByType(Rect).at(-1).props
}

describe('the collection', () => {
  it('is totalled below the map', async () => {
    await renderMapTab({ visits: VISITS })

    expect(screen.root).toHaveTextContent(/3of 3,087 squares1activated2large squares/)
  })

  it('is shaded on the grid of each square', async () => {
    await renderMapTab({ visits: VISITS })

    const [path] = screen.getAllByTestId('visited-IRISH', { includeHiddenElements: true })

    expect(path).toHaveProp('d', 'M33 37h1v1h-1z')
  })

  it('leads to Progress', async () => {
    await renderMapTab()

    await pressButton(/^Progress/)

    expect(screen.getByRole('heading', { name: 'Progress' })).toBeOnTheScreen()
  })
})

describe('the card of a tapped square', () => {
  it('gives its town, region and visits', async () => {
    await renderMapTab({ visits: VISITS })

    await tapMap(J37_POINT)

    expect(screen.getByRole('heading', { name: 'Juliett Three Seven' })).toBeOnTheScreen()
    expect(screen.getByText(/^Belfast · County/)).toBeOnTheScreen()
    expect(screen.getByText('Visited · 1 visit')).toBeOnTheScreen()
  })

  it.each([
    ['moves the square up when it would cover it', 470, 446],
    ['leaves the map still when it does not cover the square', 500, SP28_POINT.y]
  ])('%s', async (description, height, expectedY) => {
    await renderMapTab()
    await tapMap(SP28_POINT)

    fireLayout(screen.getByTestId('collection-map'), { ...SIZE, height })
    await act(() => jest.advanceTimersByTimeAsync(500))
    await tapMap({ x: SP28_POINT.x, y: expectedY })

    expect(screen.getByRole('heading', { name: 'Sierra Papa Two Eight' })).toBeOnTheScreen()
  })

  it('pins the square', async () => {
    await renderMapTab()
    await tapMap(SP28_POINT)

    await pressButton('Pin')

    expect(screen.getByText('SP28 pinned to Live')).toBeOnTheScreen()
    expect(queryMapPart('map-pin')).not.toBeNull()
  })

  it('shows a visit logged from it', async () => {
    await renderMapTab({ visits: VISITS })
    await tapMap(SP28_POINT)

    await pressButton('Log visit')
    await pressButton('Save')

    expect(screen.getByText('Activated · 3 visits')).toBeOnTheScreen()
  })

  it('leads to the details', async () => {
    await renderMapTab()
    await tapMap(SP28_POINT)

    await pressButton('Details')

    expect(screen.getByRole('heading', { name: 'Square details' })).toBeOnTheScreen()
  })

  it('cannot log a sea square', async () => {
    await renderMapTab()

    await tapMap(NORTH_SEA_POINT)

    expect(screen.getByText('Sea')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Log visit' })).toBeDisabled()
  })

  it('closes from its button', async () => {
    await renderMapTab()
    await tapMap(SP28_POINT)

    await pressButton('Close')

    expect(screen.queryByRole('button', { name: 'Details' })).toBeNull()
  })

  it('closes on the back button of Android', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener')
    await renderMapTab()
    const platformName = jest.replaceProperty(Platform, 'OS', 'android')
    await tapMap(SP28_POINT)
    platformName.restore()
    const [, handleBackPress] = addListener.mock.lastCall

    await act(async () => handleBackPress())

    expect(screen.queryByRole('button', { name: 'Details' })).toBeNull()
    expect(screen.getByRole('button', { name: /^Progress/ })).toBeOnTheScreen()
  })

  it('closes on a tap outside WAB', async () => {
    await renderMapTab()
    await tapMap(SP28_POINT)

    await tapMap(FRANCE_POINT)

    expect(screen.queryByRole('button', { name: 'Details' })).toBeNull()
  })
})

describe('moving the map', () => {
  it('cannot zoom out beyond the overview', async () => {
    await renderMapTab()

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled()
  })

  it('shows major towns after Zoom in', async () => {
    await renderMapTab()

    await pressButton('Zoom in')

    expect(getMapText()).toContain('Glasgow')
  })

  it('shows references around the focus of a pinch', async () => {
    await renderMapTab()
    const focus = { focalX: SP28_POINT.x, focalY: SP28_POINT.y }

    await fireGesture('map-pinch', [
      { ...focus, state: State.BEGAN, scale: 1 },
      { ...focus, state: State.ACTIVE, scale: 1 },
      { ...focus, state: State.ACTIVE, scale: 20 }
    ])

    expect(getMapText()).toContain('SP28')
  })

  it('centres on the fix', async () => {
    await renderMapTab({ position: EDINBURGH })

    await pressButton('Centre on me')
    await tapMap({ x: 200, y: 340 })

    expect(screen.getByRole('heading', { name: 'November Tango Two Seven' })).toBeOnTheScreen()
  })

  it.each([
    [undefined, 'There’s no GPS fix to centre on yet'],
    [PARIS, 'You’re outside the area that this map covers']
  ])('explains why it cannot centre on %j', async (position, expectedMessage) => {
    await renderMapTab({ position })

    await pressButton('Centre on me')

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })
})

describe('the canvas', () => {
  it('is not drawn again for a fix', async () => {
    const { location } = await renderMapTab()
    const canvasProps = getCanvasProps()

    await location.emitFixes(MERIDEN, { durationSec: 2 })

    expect(queryMapPart('position-marker')).not.toBeNull()
    expect(getCanvasProps()).toBe(canvasProps)
  })

  it('is not drawn again when a card takes some of its height', async () => {
    await renderMapTab()
    const canvasProps = getCanvasProps()

    await tapMap(SP28_POINT)
    fireLayout(screen.getByTestId('collection-map'), { ...SIZE, height: 650 })

    expect(getCanvasProps()).toBe(canvasProps)
  })
})
