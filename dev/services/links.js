import { createEmitter } from './emitter'

export function createFakeLinks() {
  const { subscribe, emitEvent } = createEmitter()
  return { subscribeToOpenLive: subscribe, emitOpenLive: emitEvent }
}
