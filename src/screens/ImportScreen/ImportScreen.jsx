import { useTranslation } from 'react-i18next'

import { Screen, StackHeader } from '../components'
import { openTab } from '../openTab'
import { ImportActions } from './components/ImportActions'
import { ImportIntroduction } from './components/ImportIntroduction'
import { ImportPreview } from './components/ImportPreview'
import { ImportStatus } from './components/ImportStatus'
import { useImport } from './useImport'

export function ImportScreen({ navigation }) {
  const { t } = useTranslation()
  const { chooseFile, saveVisits, cancelImport, isPickerOpen, ...state } = useImport()

  const footer = (
    <ImportActions
      stage={state.stage}
      visitCount={state.preview?.visits.length ?? 0}
      isPickerOpen={isPickerOpen}
      onChoose={chooseFile}
      onSave={saveVisits}
      onCancel={cancelImport}
      onOpenLogbook={() => openTab(navigation, 'Logbook')}
    />
  )

  return (
    <Screen header={<StackHeader title={t('csvImport.title')} />} footer={footer}>
      <ImportContent {...state} />
    </Screen>
  )
}

function ImportContent(state) {
  if (state.stage === 'choose') return <ImportIntroduction />
  if (state.stage === 'preview') return <ImportPreview file={state.file} preview={state.preview} />
  return <ImportStatus {...state} />
}
