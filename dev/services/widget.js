export function createFakeWidget() {
  const widget = {
    snapshots: [],
    reloadCount: 0,

    async saveSnapshot(snapshot, { shouldReload }) {
      widget.snapshots.push(snapshot)
      if (shouldReload) widget.reloadCount++
    }
  }

  return widget
}
