import { useEffect, useState } from 'react'
import { BackHandler, Platform } from 'react-native'

import { DoubleTapGuard } from '../../ui'
import { PermissionStep } from './components/PermissionStep'
import { StepIndicator } from './components/StepIndicator'
import { WatchStep } from './components/WatchStep'

const PERMISSION_NAMES = ['location', 'backgroundLocation', 'notifications']

export function FirstRunScreen() {
  const [stepIndex, setStepIndex] = useState(0)

  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0) return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1)
      return true
    })
    return () => subscription.remove()
  }, [stepIndex])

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
