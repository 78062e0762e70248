import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { parseReference } from '../../../geo'
import { VISIT_TYPES } from '../../../logbook'
import { SPACE } from '../../../styles'
import { formatSquareLabel } from '../../../tools'
import { SecondaryText, SectionHeading, SegmentedControl, SquareHeading } from '../../../ui'
import { formatSquareTitle } from '../../components'
import { useSetting } from '../../hooks'
import { DateTimeFields } from './DateTimeFields'

/** The form above the notes, memoised so that typing a note does not render it. */
export const ChoiceFields = memo(function ChoiceFields({
  squareRef,
  country,
  day,
  time,
  type,
  nowMs,
  invalidField,
  onChange
}) {
  const { t } = useTranslation()
  const distanceUnit = useSetting('distanceUnit')
  const square = parseReference(squareRef)
  const hasCountryChoice = square.countries.length > 1
  return (
    <>
      <SquareHeading
        square={square}
        title={formatSquareTitle(square, [country])}
        caption={
          hasCountryChoice
            ? t('visitForm.twoCountries')
            : formatSquareLabel(squareRef, distanceUnit)
        }
      />
      {hasCountryChoice && (
        <SegmentedControl
          label={t('visitForm.country')}
          options={square.countries.map(value => ({ value, label: value }))}
          selectedValue={country}
          onChange={value => onChange({ country: value })}
        />
      )}

      <SectionHeading>{t('visitForm.when')}</SectionHeading>
      <DateTimeFields
        day={day}
        time={time}
        nowMs={nowMs}
        invalidField={invalidField}
        onChange={onChange}
      />

      <SectionHeading>{t('visitForm.type')}</SectionHeading>
      <SegmentedControl
        label={t('visitForm.type')}
        options={VISIT_TYPES.map(value => ({ value, label: t(`common.visitType.${value}`) }))}
        selectedValue={type}
        onChange={value => onChange({ type: value })}
      />
      <SecondaryText aria-live="polite" style={styles.typeHint}>
        {t(`visitForm.typeHint.${type}`)}
      </SecondaryText>
    </>
  )
})

const styles = StyleSheet.create({ typeHint: { paddingHorizontal: SPACE * 2, paddingTop: SPACE } })
