export function createFakeBackgroundTask() {
  let registeredCallback = null

  const backgroundTask = {
    /** Null until this process changes the schedule. */
    isScheduled: null,

    register(callback) {
      registeredCallback = callback
    },
    async setScheduled(isScheduled) {
      backgroundTask.isScheduled = isScheduled
    },

    /** Wakes the app as the operating system does, and resolves when the task has finished. */
    runTask: () => registeredCallback()
  }

  return backgroundTask
}
