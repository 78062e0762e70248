/** Joins the distinct, non-empty `details`: the Isle of Man is both a region and a country. */
export function joinDetails(...details) {
  return [...new Set(details.filter(Boolean))].join(' · ')
}
