export function createFakeBackgroundTask() {
  let registeredCallback = null

  return {
    async register(callback) {
      registeredCallback = callback
    },

    /** Wakes the app as the operating system does, and resolves when the task has finished. */
    runTask: () => registeredCallback()
  }
}
