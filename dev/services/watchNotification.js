import { createEmitter } from './emitter'

export function createFakeWatchNotification() {
  const { subscribe, emitEvent } = createEmitter()

  const watchNotification = {
    /** { title, body, stopLabel } while the foreground service runs, otherwise null. */
    content: null,
    updateCount: 0,

    async start(content) {
      watchNotification.content = content
    },
    async update(content) {
      watchNotification.content = content
      watchNotification.updateCount++
    },
    async stop() {
      watchNotification.content = null
    },
    subscribeToStop: subscribe,

    pressStop: emitEvent
  }

  return watchNotification
}
