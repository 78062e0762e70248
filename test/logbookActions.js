import { fireEvent, screen } from '@testing-library/react-native'

import { formatPhonetic } from '../src/tools'
import { openTab, pressButton } from './renderApp'

export function enterLogbookQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search square or region' }), query)
}

// FlashList recycles its cells, so their order in the tree is not their order on the screen.
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent)
}

/** Lists the references of the Logbook's rows, from the top. */
export function listLogbookRefs() {
  return screen
    .queryAllByText(/^[A-Z]{1,2}\d\d$/)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map(text => text.children[0].trim())
}

/** Opens Square detail from the square's row, or from the no-results state if it is not logged. */
export async function openSquareDetail(ref) {
  await openTab('Logbook')
  enterLogbookQuery(ref)
  await pressButton(new RegExp(formatPhonetic(ref)))
}
