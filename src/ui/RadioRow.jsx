import { useTheme } from 'react-native-paper'

import { Icon } from './Icon'
import { ListRow } from './ListRow'

/** One option of a view with `role="radiogroup"`. It takes ListRow's props. */
export function RadioRow({ isSelected, ...rowProps }) {
  const { colors } = useTheme()
  const indicator = isSelected ? (
    <Icon name="radiobox-marked" color={colors.primary} />
  ) : (
    <Icon name="radiobox-blank" />
  )
  return <ListRow role="radio" aria-checked={isSelected} leading={indicator} {...rowProps} />
}
