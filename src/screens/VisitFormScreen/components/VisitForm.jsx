import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { parseReference } from '../../../geo'
import { VISIT_TYPES } from '../../../logbook'
import { SPACE } from '../../../styles'
import { formatSquareLabel } from '../../../tools'
import { SecondaryText, SectionHeading, SegmentedControl, SquareHeading } from '../../../ui'
import { formatSquareTitle, ScreenScrollView } from '../../components'
import { useScrollToField, useSetting } from '../../hooks'
import { useVisitForm } from '../useVisitForm'
import { DateTimeFields } from './DateTimeFields'
import { DiscardDialog } from './DiscardDialog'
import { FormLayout } from './FormLayout'
import { NotesField } from './NotesField'

export function VisitForm({ visit, isNew }) {
  const { t } = useTranslation()
  const distanceUnit = useSetting('distanceUnit')
  const { draft, invalidField, updateDraft, ...form } = useVisitForm(visit, isNew)
  const { scrollViewProps, viewportHeight, onFieldLayout, onFocusChange } = useScrollToField()

  const square = parseReference(visit.ref)
  const hasCountryChoice = square.countries.length > 1
  return (
    <FormLayout
      isNew={isNew}
      canSave={invalidField === null}
      onSave={form.saveDraft}
      onDelete={form.removeVisit}
    >
      <ScreenScrollView {...scrollViewProps}>
        <SquareHeading
          square={square}
          title={formatSquareTitle(square, [draft.country])}
          caption={
            hasCountryChoice
              ? t('visitForm.twoCountries')
              : formatSquareLabel(square.ref, distanceUnit)
          }
        />
        {hasCountryChoice && (
          <SegmentedControl
            label={t('visitForm.country')}
            options={square.countries.map(country => ({ value: country, label: country }))}
            selectedValue={draft.country}
            onChange={country => updateDraft({ country })}
          />
        )}

        <SectionHeading>{t('visitForm.when')}</SectionHeading>
        <DateTimeFields
          day={draft.day}
          time={draft.time}
          nowMs={form.nowMs}
          invalidField={invalidField}
          onChange={updateDraft}
        />

        <SectionHeading>{t('visitForm.type')}</SectionHeading>
        <SegmentedControl
          label={t('visitForm.type')}
          options={VISIT_TYPES.map(type => ({ value: type, label: t(`common.visitType.${type}`) }))}
          selectedValue={draft.type}
          onChange={type => updateDraft({ type })}
        />
        <SecondaryText aria-live="polite" style={styles.typeHint}>
          {t(`visitForm.typeHint.${draft.type}`)}
        </SecondaryText>

        <NotesField
          value={draft.notes}
          viewportHeight={viewportHeight}
          isInvalid={invalidField === 'notes'}
          onChange={notes => updateDraft({ notes })}
          onFocusChange={onFocusChange}
          onLayout={onFieldLayout}
        />
      </ScreenScrollView>
      {form.isConfirmingDiscard && (
        <DiscardDialog onConfirm={form.confirmDiscard} onDismiss={form.cancelDiscard} />
      )}
    </FormLayout>
  )
}

const styles = StyleSheet.create({ typeHint: { paddingHorizontal: SPACE * 2, paddingTop: SPACE } })
