const ALL_GRANTED = { location: 'granted', backgroundLocation: 'granted', notifications: 'granted' }

/** Every permission and every request is granted, until setStatus or setAnswers changes it. */
export function createFakePermissions() {
  const status = { ...ALL_GRANTED }
  const answers = { ...ALL_GRANTED }

  async function answerRequest(name) {
    permissions.requestedNames.push(name)
    const isPromptShown = status[name] === 'denied' || status[name] === 'approximate'
    if (isPromptShown) status[name] = answers[name]
    return { ...status }
  }

  const permissions = {
    requestedNames: [],
    /** 'app' or 'location' for each system settings page that was opened. */
    openedSettings: [],

    getStatus: async () => ({ ...status }),
    requestLocation: () => answerRequest('location'),
    requestBackgroundLocation: () => answerRequest('backgroundLocation'),
    requestNotifications: () => answerRequest('notifications'),
    async openAppSettings() {
      permissions.openedSettings.push('app')
    },
    async openLocationSettings() {
      permissions.openedSettings.push('location')
    },

    setStatus(partialStatus) {
      Object.assign(status, partialStatus)
    },
    setAnswers(partialAnswers) {
      Object.assign(answers, partialAnswers)
    }
  }

  return permissions
}
