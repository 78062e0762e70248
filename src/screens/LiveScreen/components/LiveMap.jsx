import { StyleSheet } from 'react-native'

import { selectPinnedRef, selectVisitsByRef } from '../../../store'
import { SPACE } from '../../../styles'
import { GridMap } from '../../../ui'
import { useFocusedSelector } from '../../hooks'
import { NextSquarePill } from './NextSquarePill'

export function LiveMap({ reading: { square, fix, isStale } }) {
  const visitsByRef = useFocusedSelector(selectVisitsByRef)
  const pinnedRef = useFocusedSelector(selectPinnedRef)
  return (
    <GridMap
      centre={square}
      highlightedRef={square.ref}
      fix={isStale ? null : fix}
      pinnedRef={pinnedRef}
      visitsByRef={visitsByRef}
      isMuted={isStale}
      style={styles.map}
    >
      {!isStale && <NextSquarePill fix={fix} visitsByRef={visitsByRef} />}
    </GridMap>
  )
}

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: SPACE * 24 } })
