export function createFakeKeepAwake() {
  const keepAwake = {
    isEnabled: false,

    setEnabled(isEnabled) {
      keepAwake.isEnabled = isEnabled
    }
  }

  return keepAwake
}
