/** Makes a service call whose failure must not stop logging. Resolves to whether it succeeded. */
export async function tryServiceCall(methodName, callService) {
  try {
    await callService()
    return true
  } catch (error) {
    console.warn(`${methodName} failed`, error)
    return false
  }
}
