/** @example formatCount(3087) // '3,087' */
export function formatCount(count) {
  // Intl.NumberFormat on Hermes calls into the operating system, and its output varies.
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',')
}
