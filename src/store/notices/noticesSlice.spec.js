import {
  createAppStore,
  dismissNewSquareAlert,
  dismissToast,
  selectNewSquareAlert,
  selectToast,
  showNewSquareAlert,
  showToast
} from '..'
import { resetUserData } from '../actions'

const ALERT = { ref: 'SP28', region: 'Warwickshire', country: 'England', isLogged: true }

function reduceActions(...actions) {
  const store = createAppStore({})
  actions.forEach(action => store.dispatch(action))
  return store.getState()
}

describe('notices', () => {
  it('gives a repeated toast a new id', () => {
    const action = showToast({ message: 'Copied' })

    const state = reduceActions(action, dismissToast(1), action)

    expect(selectToast(state)).toEqual({ id: 2, message: 'Copied' })
  })

  it.each([dismissToast(1), resetUserData()])('removes the toast on $type', action => {
    expect(selectToast(reduceActions(showToast({ message: 'Copied' }), action))).toBeNull()
  })

  it('keeps a newer toast when an older one is dismissed', () => {
    const state = reduceActions(
      showToast({ message: 'Deleted' }),
      showToast({ message: 'Restored' }),
      dismissToast(1)
    )

    expect(selectToast(state).message).toBe('Restored')
  })

  it('holds the new-square alert', () => {
    expect(selectNewSquareAlert(reduceActions(showNewSquareAlert(ALERT)))).toEqual(ALERT)
  })

  it.each([dismissNewSquareAlert(), resetUserData()])('removes the alert on $type', action => {
    expect(selectNewSquareAlert(reduceActions(showNewSquareAlert(ALERT), action))).toBeNull()
  })
})
