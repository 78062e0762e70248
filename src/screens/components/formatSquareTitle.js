import { getRegion } from '../../geo'
import { i18n } from '../../i18n'
import { joinDetails } from '../../tools'

/** @returns {string} for example 'Dorset · England', 'Powys, Shropshire' or 'Open sea' */
export function formatSquareTitle(square, countries = square.countries) {
  if (square.irishGridRef) return i18n.t('lookup.overNorthernIreland')
  if (square.status !== 'valid') return i18n.t(`lookup.statusTitle.${square.status}`)

  const regions = countries.map(country => getRegion(square.ref, country))
  return countries.length === 1 ? joinDetails(regions[0], countries[0]) : regions.join(', ')
}
