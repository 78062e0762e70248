import { useMemo, useState } from 'react'
import { Keyboard } from 'react-native'

import { parseReference, searchSquares } from '../../geo'

// A half-typed name or reference is only ever a suggestion, even when it has a single match.
function findCertainMatch(query, matches) {
  if (matches.length !== 1) return null

  const [match] = matches
  const isSuggestion =
    match.kind === 'settlement' || (match.kind === 'reference' && !parseReference(query))
  return isSuggestion ? null : match
}

/** The state of the search. `openedMatch` is the match to show in full, or null to list them. */
export function useLookup() {
  const [{ query, selectedMatch, isSubmitted = false }, setState] = useState({ query: '' })
  const matches = useMemo(() => searchSquares(query), [query])
  const certainMatch = findCertainMatch(query, matches)

  function editQuery(text) {
    setState({ query: text })
  }

  function runQuery(text) {
    Keyboard.dismiss()
    setState({ query: text })
  }

  function selectMatch(match) {
    Keyboard.dismiss()
    setState({ query: match.name, selectedMatch: match })
  }

  function submitQuery() {
    if (matches.length === 1 && !certainMatch) selectMatch(matches[0])
    else setState({ query, isSubmitted: true })
  }

  return {
    query,
    matches,
    openedMatch: selectedMatch ?? certainMatch,
    isSubmitted,
    editQuery,
    runQuery,
    selectMatch,
    submitQuery
  }
}
