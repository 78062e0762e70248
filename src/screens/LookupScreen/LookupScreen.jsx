import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { CONTENT_COLUMN, SPACE } from '../../styles'
import { SearchField, useIsLandscape } from '../../ui'
import { Screen, SquareMap } from '../components'
import { LookupActions } from './components/LookupActions'
import { LookupResults } from './components/LookupResults'
import { useLookup } from './useLookup'

// With less height than this, as on a small phone with the keyboard open, a fixed action bar would
// cover the square, so the bar scrolls with it instead.
const MIN_HEIGHT_FOR_FOOTER = { portrait: SPACE * 40, landscape: SPACE * 28 }

export function LookupScreen() {
  const { t } = useTranslation()
  const isLandscape = useIsLandscape()
  const [height, setHeight] = useState(Infinity)
  const { query, result, startEditing, editQuery, runQuery, selectMatch, submitQuery } = useLookup()
  const { openedMatch } = result

  const hasFooterRoom = height >= MIN_HEIGHT_FOR_FOOTER[isLandscape ? 'landscape' : 'portrait']
  const actions = useMemo(
    () => openedMatch?.status === 'valid' && <LookupActions match={openedMatch} />,
    [openedMatch]
  )

  return (
    <View
      testID="lookup-screen"
      style={styles.fill}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <Screen footer={hasFooterRoom && actions}>
        <View style={styles.panes}>
          <View style={styles.fill}>
            <View style={styles.field}>
              <SearchField
                label={t('lookup.field')}
                value={query}
                onChangeText={editQuery}
                onFocus={startEditing}
                onSubmitEditing={submitQuery}
              />
            </View>
            <LookupResults
              result={result}
              hasMap={!isLandscape}
              actions={!hasFooterRoom && actions}
              onRunQuery={runQuery}
              onSelectMatch={selectMatch}
            />
          </View>
          {isLandscape && openedMatch && (
            <SquareMap squareRef={openedMatch.ref} onOpenSquare={runQuery} style={styles.fill} />
          )}
        </View>
      </Screen>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  field: { ...CONTENT_COLUMN, paddingBottom: SPACE / 2 }
})
