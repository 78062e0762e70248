import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { parseReference } from '../../../geo'
import { formatUtcDate, formatUtcTime, joinDetails } from '../../../tools'
import { ListRow, SecondaryText, VISIT_TYPE_ICONS } from '../../../ui'

const MAX_NOTES_LINE_COUNT = 3

export function VisitRow({ visit }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isInTwoCountries = parseReference(visit.ref).countries.length > 1
  const notes = visit.notes.trim()

  const description = (
    <>
      <SecondaryText variant="monoMedium">{formatUtcTime(visit.at)}z</SecondaryText>{' '}
      {joinDetails(
        formatUtcDate(visit.at),
        visit.source === 'auto' && t('squareDetail.autoLogged')
      )}
    </>
  )
  return (
    <ListRow
      accessibilityHint={t('squareDetail.editHint')}
      icon={VISIT_TYPE_ICONS[visit.type]}
      title={joinDetails(t(`common.visitType.${visit.type}`), isInTwoCountries && visit.country)}
      description={description}
      hasChevron
      onPress={() => navigation.navigate('VisitForm', { ref: visit.ref, visitId: visit.id })}
    >
      {notes !== '' && (
        <Text variant="bodyMedium" numberOfLines={MAX_NOTES_LINE_COUNT}>
          {notes}
        </Text>
      )}
    </ListRow>
  )
}
