import { StyleSheet } from 'react-native'

import { parseReference } from '../../../geo'
import { SPACE } from '../../../styles'
import { formatPhonetic } from '../../../tools'
import { SquareHeading } from '../../../ui'
import {
  ScreenScrollView,
  SquareFacts,
  SquareMap,
  SquareNotice,
  formatSquareTitle
} from '../../components'
import { LoggedRow } from './LoggedRow'
import { MatchMessage } from './MatchMessage'

export function SquareResult({ match, hasMap, actions, onOpenSquare }) {
  const square = parseReference(match.ref)
  // The result may hold no control, so tabIndex lets a hardware keyboard scroll it.
  return (
    <ScreenScrollView keyboardDismissMode="on-drag" tabIndex={0}>
      {match.kind !== 'reference' && <MatchMessage match={match} />}
      <SquareHeading
        square={square}
        title={formatSquareTitle(square, [match.country])}
        caption={formatPhonetic(square.ref)}
      />
      <SquareNotice square={square} onOpenSquare={onOpenSquare} />
      {actions}
      {hasMap && (
        <SquareMap squareRef={square.ref} onOpenSquare={onOpenSquare} style={styles.map} />
      )}
      {square.status === 'valid' && <LoggedRow squareRef={square.ref} />}
      <SquareFacts square={square} />
    </ScreenScrollView>
  )
}

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: SPACE * 20 } })
