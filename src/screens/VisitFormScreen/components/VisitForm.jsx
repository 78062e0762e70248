import { MINUTE_MS } from '../../../tools'
import { ScreenScrollView } from '../../components'
import { useScrollToField } from '../../hooks'
import { useVisitForm } from '../useVisitForm'
import { ChoiceFields } from './ChoiceFields'
import { DiscardDialog } from './DiscardDialog'
import { FormLayout } from './FormLayout'
import { NotesField } from './NotesField'

export function VisitForm({ visit, isNew }) {
  const { draft, nowMs, invalidField, updateDraft, ...form } = useVisitForm(visit, isNew)
  const { scrollViewProps, viewportHeight, onFieldLayout, onFocusChange } = useScrollToField()
  const { notes, ...choices } = draft
  const minuteStartMs = nowMs - (nowMs % MINUTE_MS)

  return (
    <FormLayout
      isNew={isNew}
      canSave={invalidField === null}
      onSave={form.saveDraft}
      onDelete={form.removeVisit}
    >
      <ScreenScrollView {...scrollViewProps}>
        <ChoiceFields
          {...choices}
          squareRef={visit.ref}
          nowMs={minuteStartMs}
          invalidField={invalidField}
          onChange={updateDraft}
        />
        <NotesField
          value={notes}
          viewportHeight={viewportHeight}
          isInvalid={invalidField === 'notes'}
          onChange={value => updateDraft({ notes: value })}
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
