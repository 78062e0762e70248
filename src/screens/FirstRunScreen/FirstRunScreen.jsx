import { useCallback, useState } from 'react'

import { DoubleTapGuard } from '../../ui'
import { useAndroidBack } from '../hooks'
import { PermissionStep } from './components/PermissionStep'
import { StepIndicator } from './components/StepIndicator'
import { WatchStep } from './components/WatchStep'

const PERMISSION_NAMES = ['location', 'backgroundLocation', 'notifications']

export function FirstRunScreen() {
  const [stepIndex, setStepIndex] = useState(0)
  const showPreviousStep = useCallback(() => setStepIndex(stepIndex - 1), [stepIndex])
  useAndroidBack(stepIndex > 0, showPreviousStep)

  const permissionName = PERMISSION_NAMES[stepIndex]
  return (
    <DoubleTapGuard contentKey={stepIndex}>
      {permissionName ? (
        <PermissionStep
          key={permissionName}
          name={permissionName}
          onDone={() => setStepIndex(stepIndex + 1)}
        >
          <StepIndicator stepIndex={stepIndex} stepCount={PERMISSION_NAMES.length} />
        </PermissionStep>
      ) : (
        <WatchStep />
      )}
    </DoubleTapGuard>
  )
}
