import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'

import { getLogState } from '../../../logbook'
import { selectSquareVisits } from '../../../store'
import { MAX_BAR_FONT_SCALE, SPACE } from '../../../styles'
import { formatPhonetic, formatSquareLabel } from '../../../tools'
import { Icon, VISIT_TYPE_ICONS } from '../../../ui'
import { useFocusedSelector, useSetting } from '../../hooks'

const STATE_ICON_SIZE = 16

export function NearbyTile({ square, isCentre, onPress }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const distanceUnit = useSetting('distanceUnit')
  const logState = getLogState(useFocusedSelector(state => selectSquareVisits(state, square.ref)))
  const isValid = square.status === 'valid'
  const isLogged = logState !== 'needed'

  const caption = isValid
    ? formatSquareLabel(square.ref, distanceUnit)
    : t(`common.status.${square.status}`)
  const spokenDetails = [
    formatPhonetic(square.ref),
    caption,
    isCentre && t('lookup.nearby.centre'),
    isLogged && t(`common.visitType.${logState}`)
  ]
  const { backgroundColor, borderColor, color } = getTileColors(
    colors,
    isValid ? logState : 'invalid'
  )
  const textProps = { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE, style: [styles.text, { color }] }
  return (
    <TouchableRipple
      role="button"
      aria-label={spokenDetails.filter(Boolean).join(', ')}
      borderless
      onPress={onPress}
      style={[
        styles.root,
        {
          backgroundColor,
          borderColor: isCentre ? colors.primary : (borderColor ?? backgroundColor)
        }
      ]}
    >
      <View style={styles.content}>
        <Text variant="monoLarge" {...textProps}>
          {square.ref}
        </Text>
        <Text variant="bodySmall" numberOfLines={3} {...textProps}>
          {caption}
        </Text>
        {isLogged && (
          <View style={styles.stateIcon}>
            <Icon name={VISIT_TYPE_ICONS[logState]} size={STATE_ICON_SIZE} color={color} />
          </View>
        )}
      </View>
    </TouchableRipple>
  )
}

function getTileColors(colors, state) {
  return {
    needed: { backgroundColor: colors.surfaceVariant, color: colors.onSurface },
    visited: { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer },
    activated: { backgroundColor: colors.notice, color: colors.onNotice },
    invalid: { borderColor: colors.surfaceVariant, color: colors.stale }
  }[state]
}

const styles = StyleSheet.create({
  root: { flexGrow: 1, borderWidth: 2, borderRadius: SPACE },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE / 4,
    paddingVertical: SPACE * 1.5
  },
  text: { textAlign: 'center' },
  stateIcon: { position: 'absolute', top: SPACE / 4, right: SPACE / 4 }
})
