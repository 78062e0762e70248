export function createFakeNotifier() {
  const alerts = []

  return {
    alerts,
    async showAlert(alert) {
      alerts.push(alert)
    }
  }
}
