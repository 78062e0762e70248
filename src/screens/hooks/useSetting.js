import { useSelector } from 'react-redux'

import { selectSettings } from '../../store'

export function useSetting(name) {
  return useSelector(state => selectSettings(state)[name])
}
