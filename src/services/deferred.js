/** Returns a promise with the function that resolves it. */
export function createDeferred() {
  const deferred = {}
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve
  })
  return deferred
}
