export function createFakeNotifier() {
  const alerts = []
  const dismissedIds = []

  return {
    alerts,
    dismissedIds,
    async showAlert(alert) {
      alerts.push(alert)
    },
    async dismissAlert(id) {
      dismissedIds.push(id)
    }
  }
}
