import { readdir } from 'node:fs/promises'

const STATES_DIRECTORY = new URL('./states/', import.meta.url)

/**
 * Returns every entry of the `STATES` arrays in ./states:
 * { name, scenario, prepare?: async page => void, hasAllLayouts?: boolean }.
 */
export async function loadStates() {
  const filenames = await readdir(STATES_DIRECTORY)
  const modules = await Promise.all(filenames.map(name => import(new URL(name, STATES_DIRECTORY))))
  return modules.flatMap(module => module.STATES)
}
