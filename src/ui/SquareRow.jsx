import { useTranslation } from 'react-i18next'
import { Text, useTheme } from 'react-native-paper'

import { MAX_BAR_FONT_SCALE, MAX_REGION_FONT_SCALE } from '../styles'
import { formatPhonetic } from '../tools'
import { Icon } from './Icon'
import { ListRow } from './ListRow'
import { VISIT_TYPE_ICONS } from './visitTypeIcons'

const NO_BREAK_SPACE = '\u00A0'
const MAX_REF_LENGTH = 4
const STATE_ICON_SIZE = 20

/**
 * A ListRow that starts with a reference, and ends with an icon once the square is logged.
 *
 * @param {'needed' | 'visited' | 'activated'} props.logState
 */
export function SquareRow({ squareRef, logState = 'needed', title, description, ...rowProps }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isLogged = logState !== 'needed'
  const spokenDetails = [
    formatPhonetic(squareRef),
    title,
    description,
    isLogged && t(`common.visitType.${logState}`)
  ]

  // Padding a three-character Irish Grid reference aligns the columns at every text size.
  const reference = (
    <Text variant="monoLarge" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {squareRef.padEnd(MAX_REF_LENGTH, NO_BREAK_SPACE)}
    </Text>
  )
  const stateIcon = isLogged && (
    <Icon
      name={VISIT_TYPE_ICONS[logState]}
      size={STATE_ICON_SIZE}
      color={logState === 'activated' ? colors.onNotice : colors.primary}
    />
  )
  return (
    <ListRow
      aria-label={spokenDetails.filter(Boolean).join(', ')}
      leading={reference}
      title={title}
      description={description}
      trailing={stateIcon}
      maxFontScale={MAX_REGION_FONT_SCALE}
      {...rowProps}
    />
  )
}
