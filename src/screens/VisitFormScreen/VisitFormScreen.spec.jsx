import { act, fireEvent, screen } from '@testing-library/react-native'

import { openSquareDetail } from '../../../test/logbookActions'
import { pressButton, pressControl, renderApp } from '../../../test/renderApp'
import { createVisit } from '../../logbook'
import { selectSquareVisits, showToast } from '../../store'

const VISIT = createVisit({
  ref: 'ST59',
  country: 'Wales',
  at: '2027-01-06T13:41:27Z',
  source: 'auto',
  lat: 51.638,
  lon: -2.683,
  accuracyM: 8
})

async function renderForm(ref, buttonName) {
  const app = await renderApp({ visits: [VISIT] })
  await openSquareDetail(ref)
  await pressButton(buttonName)
  return { ...app, getVisits: () => selectSquareVisits(app.store.getState(), ref) }
}

function renderNewForm() {
  return renderForm('SY78', 'Add visit')
}

function renderEditForm() {
  return renderForm('ST59', /^Visited/)
}

function enterNotes(notes) {
  fireEvent.changeText(screen.getByLabelText('Notes'), notes)
}

async function openCalendar() {
  await pressButton(/^Date/)
  // The calendar renders no days until it has been measured.
  const [measuredView] = screen
    .UNSAFE_getByProps({ mode: 'single' })
    .findAll(node => node.props.onLayout)
  fireEvent(measuredView, 'layout', { nativeEvent: { layout: { width: 336, height: 432 } } })
}

async function enterTime(text) {
  await pressButton(/^Time/)
  await pressButton('Type the time')
  fireEvent.changeText(screen.getByLabelText('24-hour time'), text)
  await pressButton('OK')
}

describe('a new visit', () => {
  it('defaults to a manual visit, now, in the country of the square', async () => {
    const { getVisits } = await renderNewForm()

    await pressButton('Save')

    expect(getVisits()).toMatchObject([
      {
        country: 'England',
        at: expect.stringContaining('2027-01-06T14:32'),
        type: 'visited',
        source: 'manual',
        lat: null
      }
    ])
  })

  it('is saved once, closing only the form, by a double tap', async () => {
    const { clock } = await renderNewForm()
    const saveButton = screen.getByRole('button', { name: 'Save' })

    act(() => {
      fireEvent.press(saveButton)
      fireEvent.press(saveButton)
    })
    await clock.advanceTime(500)

    expect(screen.getByRole('heading', { name: '1 visit' })).toBeOnTheScreen()
  })

  it('is not covered by the toast of the previous screen', async () => {
    await renderForm('SY78', 'Pin to Live')

    await pressButton('Add visit')

    expect(screen.queryByText('SY78 pinned to Live')).toBeNull()
  })

  it('offers no country choice in a one-country square', async () => {
    await renderNewForm()

    expect(screen.getAllByRole('radio')).toHaveLength(3)
  })

  it('explains the selected type', async () => {
    await renderNewForm()

    await pressControl('radio', 'Activated')

    expect(screen.getByText('You put this square on the air for others to work.')).toBeOnTheScreen()
  })

  it('counts the characters of the notes', async () => {
    await renderNewForm()

    enterNotes('40 m net')

    expect(screen.getByText('8 / 500')).toBeOnTheScreen()
  })
})

describe('an existing visit', () => {
  it('keeps its seconds, source and coordinates when other fields change', async () => {
    const { getVisits } = await renderEditForm()
    await pressControl('radio', 'England')
    await pressControl('radio', 'Worked from')
    enterNotes('40 m net')

    await pressButton('Save')

    expect(getVisits()).toEqual([
      { ...VISIT, country: 'England', type: 'worked_from', notes: '40 m net' }
    ])
  })

  it('is deleted without the discard question, despite unsaved changes', async () => {
    await renderEditForm()
    enterNotes('40 m net')

    await pressButton('Delete')

    expect(screen.getByRole('heading', { name: 'No visits yet' })).toBeOnTheScreen()
  })

  it('is reported as deleted when it is no longer in the log', async () => {
    const { store } = await renderApp()
    const action = { kind: 'editVisit', visit: VISIT }
    await act(async () => store.dispatch(showToast({ message: 'Logged', action })))

    await pressButton('Edit')

    expect(screen.getByRole('heading', { name: 'This visit has been deleted' })).toBeOnTheScreen()
  })
})

describe('the date and time', () => {
  it('are saved as picked, in UTC', async () => {
    const { getVisits, user } = await renderEditForm()
    await openCalendar()
    await user.press(screen.getByTestId('react-native-paper-dates-day-2027-0-2'))
    await enterTime('2305')

    await pressButton('Save')

    expect(getVisits()).toEqual([{ ...VISIT, at: '2027-01-02T23:05:00.000Z' }])
  })

  it('cannot be set to tomorrow', async () => {
    await renderEditForm()

    await openCalendar()

    expect(screen.getByTestId('react-native-paper-dates-day-2027-0-7')).toBeDisabled()
  })

  it('reject a typed time that does not exist', async () => {
    await renderEditForm()

    await enterTime('2460')

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a time from 0000 to 2359/)
  })

  it('show an error when they are in the future', async () => {
    await renderEditForm()

    await enterTime('1433')

    expect(screen.getByRole('alert')).toHaveTextContent(
      /That’s in the future. It is now 14:32 UTC on 6 Jan 2027./
    )
  })

  it('disable Save when they are in the future', async () => {
    await renderEditForm()

    await enterTime('1433')

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
  })

  it('enable Save once the clock has reached them', async () => {
    const { clock } = await renderEditForm()
    await enterTime('1433')

    await clock.advanceTime(60_000)

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled()
  })
})

describe('closing', () => {
  it('asks nothing when there are no changes', async () => {
    await renderEditForm()

    await pressButton('Close')

    expect(screen.getByRole('heading', { name: 'Square details' })).toBeOnTheScreen()
  })

  it('keeps the changes on Keep editing', async () => {
    await renderEditForm()
    enterNotes('40 m net')
    await pressButton('Close')

    await pressButton('Keep editing')

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('40 m net')
  })

  it('asks before a notification replaces the changes with Live', async () => {
    const { links } = await renderNewForm()
    enterNotes('40 m net')
    await act(async () => links.emitOpenLive())

    await pressButton('Discard')

    expect(screen.getByRole('tab', { name: 'Live' })).toBeSelected()
  })

  it('saves nothing on Discard', async () => {
    await renderNewForm()
    enterNotes('40 m net')
    await pressButton('Close')

    await pressButton('Discard')

    expect(screen.getByRole('heading', { name: 'No visits yet' })).toBeOnTheScreen()
  })
})
