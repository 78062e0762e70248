import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { CsvError } from '../../logbook'
import { importVisits, previewImport, showToast } from '../../store'
import { useServices } from '../hooks'

const INITIAL_STATE = { stage: 'choose' }

/**
 * The import's state machine: choose -> reading -> preview -> saving -> done. Reading can end in
 * readFailed, with a `message` if the cause is known, and saving in saveFailed. `file` is set from
 * reading onwards, and `preview`, which is parseVisitsCsv's result, from preview onwards.
 */
export function useImport() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { files } = useServices()
  const [state, setState] = useState(INITIAL_STATE)
  const [progress, setProgress] = useState(0)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { stage, file, preview } = state

  // As an effect, reading stops on Cancel and on leaving the screen.
  useEffect(() => {
    if (stage !== 'reading') return undefined
    let isCancelled = false

    dispatch(previewImport(file, { onProgress: setProgress, isCancelled: () => isCancelled }))
      .then(result => {
        if (isCancelled) return
        if (result.isRefused)
          setState({ stage: 'readFailed', file, message: result.errors[0].message })
        else setState({ stage: 'preview', file, preview: result })
      })
      .catch(error => {
        if (isCancelled) return
        const message = error instanceof CsvError ? error.message : null
        setState({ stage: 'readFailed', file, message })
      })

    return () => {
      isCancelled = true
    }
  }, [stage, file, dispatch])

  // Leaving would hide a failure, and would let the same file be imported again meanwhile.
  usePreventRemove(stage === 'saving', () => {
    dispatch(showToast({ message: t('csvImport.saving.wait') }))
  })

  async function chooseFile() {
    setIsPickerOpen(true)
    try {
      const pickedFile = await files.pickFile()
      setProgress(0)
      if (pickedFile) setState({ stage: 'reading', file: pickedFile })
    } catch {
      dispatch(showToast({ message: t('csvImport.pickerFailed') }))
    }
    setIsPickerOpen(false)
  }

  async function saveVisits() {
    setProgress(0)
    setState({ stage: 'saving', file, preview })
    try {
      await dispatch(importVisits(preview.visits, { onProgress: setProgress }))
      setState({ stage: 'done', file, preview })
    } catch {
      setState({ stage: 'saveFailed', file, preview })
    }
  }

  function cancelImport() {
    setState(INITIAL_STATE)
  }

  return { ...state, progress, isPickerOpen, chooseFile, saveVisits, cancelImport }
}
