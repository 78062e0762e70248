/** 'Dorset, England', or just 'Jersey' where the region is the whole country. */
export function formatAreaLabel({ region, country }) {
  return region === country ? country : `${region}, ${country}`
}
