/** fast-check options. PROPERTY_SEED and PROPERTY_RUN_COUNT override them for a longer search. */
export const PROPERTY_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1969),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 100)
}
