import { useCallback, useDeferredValue, useMemo, useState } from 'react'
import { Keyboard } from 'react-native'

import { parseReference, prepareSettlementSearch, searchSquares } from '../../geo'

// A half-typed name or reference is only ever a suggestion, even when it has a single match.
function findCertainMatch(query, matches) {
  if (matches.length !== 1) return null

  const [match] = matches
  const isSuggestion =
    match.kind === 'settlement' || (match.kind === 'reference' && !parseReference(query))
  return isSuggestion ? null : match
}

function runSearch({ query, selectedMatch, isSubmitted = false }) {
  const matches = searchSquares(query)
  return {
    query,
    matches,
    openedMatch: selectedMatch ?? findCertainMatch(query, matches),
    isSubmitted
  }
}

/** The state of the search. `result.openedMatch` is the match to show in full, or null to list them. */
export function useLookup() {
  const [search, setSearch] = useState({ query: '' })
  // The field shows each keystroke first, and the result follows.
  const deferredSearch = useDeferredValue(search)
  const result = useMemo(() => runSearch(deferredSearch), [deferredSearch])

  const runQuery = useCallback(query => {
    Keyboard.dismiss()
    setSearch({ query })
  }, [])

  const selectMatch = useCallback(match => {
    Keyboard.dismiss()
    setSearch({ query: match.name, selectedMatch: match })
  }, [])

  function editQuery(query) {
    setSearch({ query })
  }

  function startEditing() {
    prepareSettlementSearch()
    editQuery(search.query)
  }

  function submitQuery() {
    const { query, matches, openedMatch } = runSearch(search)
    if (matches.length === 1 && !openedMatch) selectMatch(matches[0])
    else setSearch({ query, isSubmitted: true })
  }

  return {
    query: search.query,
    result,
    startEditing,
    editQuery,
    runQuery,
    selectMatch,
    submitQuery
  }
}
