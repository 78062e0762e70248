import { selectPermissions, setPermissions } from './deviceSlice'

const REQUEST_METHOD_NAMES = {
  location: 'requestLocation',
  backgroundLocation: 'requestBackgroundLocation',
  notifications: 'requestNotifications'
}

/** Resolves to the status of every permission: the last known one if the service call fails. */
function updatePermissions(methodName) {
  return async (dispatch, getState, { permissions }) => {
    try {
      dispatch(setPermissions(await permissions[methodName]()))
    } catch (error) {
      console.warn(`permissions.${methodName} failed`, error)
    }
    return selectPermissions(getState())
  }
}

export function refreshPermissions() {
  return updatePermissions('getStatus')
}

/**
 * Shows the system prompt, and resolves to the new value of that permission.
 *
 * @param {'location' | 'backgroundLocation' | 'notifications'} name
 */
export function requestPermission(name) {
  return async dispatch => {
    const status = await dispatch(updatePermissions(REQUEST_METHOD_NAMES[name]))
    return status[name]
  }
}

/** Shows the system prompt if the system still offers one, and otherwise opens its settings. */
export function repairPermission(name) {
  return async (dispatch, getState, { permissions }) => {
    // Neither platform grants background location before foreground location.
    if (name === 'backgroundLocation') {
      await dispatch(repairPermission('location'))
      if (selectPermissions(getState()).location !== 'granted') return
    }

    const previousValue = selectPermissions(getState())[name]
    if (previousValue === 'granted') return

    // Android reports 'blocked' only in answer to a request, and iOS has no prompt that makes an
    // approximate grant precise.
    const value = previousValue === 'blocked' ? 'blocked' : await dispatch(requestPermission(name))
    const isStillApproximate = value === 'approximate' && previousValue === 'approximate'
    if (value === 'blocked' || isStillApproximate) await permissions.openAppSettings()
  }
}
