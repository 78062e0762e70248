import { useMemo } from 'react'

import { listLoggedSquares } from '../../logbook'
import { selectVisitsByRef } from '../../store'
import { Screen } from '../components'
import { useFocusedSelector } from '../hooks'
import { EmptyLogbook } from './components/EmptyLogbook'
import { LoggedSquareList } from './components/LoggedSquareList'

export function LogbookScreen() {
  const visitsByRef = useFocusedSelector(selectVisitsByRef)
  const loggedSquares = useMemo(() => listLoggedSquares(visitsByRef), [visitsByRef])
  return (
    <Screen>
      {loggedSquares.length === 0 ? (
        <EmptyLogbook />
      ) : (
        <LoggedSquareList loggedSquares={loggedSquares} />
      )}
    </Screen>
  )
}
