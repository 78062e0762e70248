import { memo } from 'react'

import { ScreenScrollView } from '../../components'
import { ExampleQueries } from './ExampleQueries'
import { NearbySquares } from './NearbySquares'
import { SquareResult } from './SquareResult'
import { SuggestionList } from './SuggestionList'
import { UnmatchedMessage } from './UnmatchedMessage'

/** Everything under the search field. `result` is from useLookup. */
export const LookupResults = memo(function LookupResults({
  result,
  hasMap,
  actions,
  onRunQuery,
  onSelectMatch
}) {
  const { query, matches, openedMatch, isSubmitted } = result
  if (openedMatch) {
    return (
      <SquareResult
        key={openedMatch.ref}
        match={openedMatch}
        hasMap={hasMap}
        actions={actions}
        onOpenSquare={onRunQuery}
      />
    )
  }
  if (matches.length > 0) return <SuggestionList matches={matches} onSelectMatch={onSelectMatch} />
  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      {query.trim() === '' ? (
        <NearbySquares onOpenSquare={onRunQuery} />
      ) : (
        <UnmatchedMessage query={query} isSubmitted={isSubmitted} />
      )}
      <ExampleQueries onRunQuery={onRunQuery} />
    </ScreenScrollView>
  )
})
