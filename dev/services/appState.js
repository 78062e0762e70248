import { createEmitter } from './emitter'

export function createFakeAppState() {
  let isForeground = true
  const { subscribe, emitEvent } = createEmitter()

  return {
    isForeground: () => isForeground,
    subscribe,

    setForeground(nextIsForeground) {
      if (nextIsForeground === isForeground) return
      isForeground = nextIsForeground
      emitEvent(isForeground)
    }
  }
}
