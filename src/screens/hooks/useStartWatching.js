import { useDispatch, useSelector } from 'react-redux'

import { repairPermission, requestPermission, selectPermissions, setWatching } from '../../store'

/** Returns a function that turns background watch on, and asks for the permissions it lacks. */
export function useStartWatching() {
  const dispatch = useDispatch()
  const { notifications } = useSelector(selectPermissions)

  return async function startWatching() {
    dispatch(setWatching(true))
    await dispatch(repairPermission('location'))
    if (notifications === 'denied') await dispatch(requestPermission('notifications'))
  }
}
