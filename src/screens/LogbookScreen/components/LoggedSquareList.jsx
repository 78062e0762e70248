import { useNavigation } from '@react-navigation/native'
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'

import { searchLogbook, sortLoggedSquares } from '../../../logbook'
import { CONTENT_COLUMN, SPACE } from '../../../styles'
import { getUtcDay, MINUTE_MS } from '../../../tools'
import { SearchField } from '../../../ui'
import { ScreenList } from '../../components'
import { useCurrentTimeMs } from '../../hooks'
import { LogbookSummary } from './LogbookSummary'
import { LoggedSquareRow } from './LoggedSquareRow'
import { NoResults } from './NoResults'
import { SortButton } from './SortButton'

const EMPTY_FILTER = { query: '', region: null }

export function LoggedSquareList({ loggedSquares }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const listRef = useRef(null)
  const currentDay = getUtcDay(useCurrentTimeMs(MINUTE_MS))
  const [sortOrder, setSortOrder] = useState('newest')
  const [filter, setFilter] = useState(EMPTY_FILTER)
  // The search field shows each keystroke first, and the list follows.
  const appliedFilter = useDeferredValue(filter)

  const sortedSquares = useMemo(
    () => sortLoggedSquares(loggedSquares, sortOrder),
    [loggedSquares, sortOrder]
  )
  const { squares, totals, regionCounts } = useMemo(
    () => searchLogbook(sortedSquares, appliedFilter),
    [sortedSquares, appliedFilter]
  )

  useEffect(() => {
    // The app bar's Export button reads the filter from the route.
    navigation.setParams(appliedFilter)
  }, [navigation, appliedFilter])

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [appliedFilter, sortOrder])

  const openSquare = useCallback(ref => navigation.navigate('SquareDetail', { ref }), [navigation])
  const selectRegion = useCallback(region => setFilter(({ query }) => ({ query, region })), [])
  const renderRow = useCallback(
    ({ item }) => (
      <LoggedSquareRow loggedSquare={item} currentDay={currentDay} onPress={openSquare} />
    ),
    [currentDay, openSquare]
  )

  const summary = (
    <LogbookSummary
      totals={totals}
      regionCounts={regionCounts}
      selectedRegion={appliedFilter.region}
      onSelectRegion={selectRegion}
    />
  )
  const noResults = (
    <NoResults
      filter={appliedFilter}
      onOpenSquare={openSquare}
      onClearFilter={() => setFilter(EMPTY_FILTER)}
    />
  )
  return (
    <View style={styles.root}>
      <SearchField
        label={t('logbook.search')}
        value={filter.query}
        onChangeText={query => setFilter({ ...filter, query })}
        trailing={<SortButton sortOrder={sortOrder} onChange={setSortOrder} />}
      />
      <ScreenList
        ref={listRef}
        data={squares}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={squares.length > 0 ? summary : noResults}
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </View>
  )
}

function getRowKey(loggedSquare) {
  return loggedSquare.ref
}

const styles = StyleSheet.create({ root: { ...CONTENT_COLUMN, flex: 1, gap: SPACE / 2 } })
