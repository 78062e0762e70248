import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { showToast } from '../../store'
import { createSummaryValues, formatPhonetic, formatSummary } from '../../tools'
import { ActionButton } from '../../ui'
import { useServices, useSetting } from '../hooks'

/** Copy and Speak, for an ActionBar. Both are disabled when `square` is null. */
export function OnAirButtons({ square, position }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { clipboard, clock, speech } = useServices()
  const summaryTemplate = useSetting('summaryTemplate')

  function copySummary() {
    const values = createSummaryValues({ square, position, timeMs: clock.getTimeMs() })
    const summary = formatSummary(summaryTemplate, values)
    clipboard.copyText(summary)
    dispatch(showToast({ message: t('common.copied', { summary }) }))
  }

  async function speakReference() {
    const phonetic = formatPhonetic(square.ref)
    const isSpoken = await speech.speakText(phonetic)
    dispatch(
      showToast({ message: t(isSpoken ? 'common.speaking' : 'common.noVoice', { phonetic }) })
    )
  }

  return (
    <>
      <ActionButton
        variant="tonal"
        icon="content-copy"
        label={t('common.copy')}
        isDisabled={!square}
        onPress={copySummary}
      />
      <ActionButton
        variant="tonal"
        icon="volume-high"
        label={t('common.speak')}
        isDisabled={!square}
        onPress={speakReference}
      />
    </>
  )
}
