import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { parseReference } from '../../../geo'
import {
  CONTENT_COLUMN,
  FONT_FAMILIES,
  MAX_BAR_FONT_SCALE,
  SPACE,
  useStyles
} from '../../../styles'
import { formatPhonetic, formatSquareLabel, joinDetails } from '../../../tools'
import { ActionBar, ActionButton, IconButton, SecondaryText, StatusBadge } from '../../../ui'
import { formatLogState } from '../../components'
import { usePin, useSetting } from '../../hooks'

export function SquareCard({ squareRef, visits = [], onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const distanceUnit = useSetting('distanceUnit')
  const { status, region } = parseReference(squareRef)
  const location = joinDetails(formatSquareLabel(squareRef, distanceUnit), region)
  const description =
    status === 'valid' ? formatLogState(visits) : t(`common.statusReason.${status}`)

  return (
    <View style={styles.root}>
      <View aria-live="polite" style={styles.texts}>
        <View style={styles.header}>
          <View style={styles.heading}>
            <Text
              role="heading"
              aria-label={formatPhonetic(squareRef)}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.reference}
            >
              {squareRef}
            </Text>
            <StatusBadge status={status} />
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {location ? <Text variant="titleMedium">{location}</Text> : null}
        <SecondaryText>{description}</SecondaryText>
      </View>
      <SquareActions squareRef={squareRef} isValid={status === 'valid'} />
    </View>
  )
}

function SquareActions({ squareRef, isValid }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isPinned, togglePin } = usePin(squareRef)
  return (
    <ActionBar edges={[]}>
      <ActionButton
        variant="tonal"
        icon={isPinned ? 'pin-off' : 'pin'}
        label={t(isPinned ? 'common.unpin' : 'map.pin')}
        isDisabled={!isValid}
        onPress={togglePin}
      />
      <ActionButton
        variant="tonal"
        icon="information-outline"
        label={t('common.details')}
        onPress={() => navigation.navigate('SquareDetail', { ref: squareRef })}
      />
      <ActionButton
        icon="plus"
        label={t('common.logVisit')}
        isDisabled={!isValid}
        onPress={() => navigation.navigate('VisitForm', { ref: squareRef })}
      />
    </ActionBar>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { backgroundColor: colors.surfaceVariant },
    texts: { ...CONTENT_COLUMN, paddingHorizontal: SPACE * 2, paddingTop: SPACE / 2 },
    header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE * 1.5 },
    heading: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACE * 1.5
    },
    reference: { fontFamily: FONT_FAMILIES.mono, fontSize: 32, lineHeight: 40 }
  })
}
