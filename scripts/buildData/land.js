import { readFeatures } from './files'
import { projectFeature } from './geometry'

const LAND_FILENAMES = [
  'gb-regions.geojson.gz',
  'ni-counties.geojson.gz',
  'crown-dependencies.geojson',
  'offshore-islets.geojson'
]

const SYSTEM_BY_COUNTRY = {
  England: 'OSGB',
  Scotland: 'OSGB',
  Wales: 'OSGB',
  'Isle of Man': 'OSGB',
  'Northern Ireland': 'IRISH',
  Jersey: 'CI',
  Guernsey: 'CI'
}

/**
 * Reads all WAB land as `{ region, country, system, geometry }`, each on its own grid. A region's
 * islets are a separate element from its main part.
 */
export function readLand(sourceDirectory) {
  return LAND_FILENAMES.flatMap(filename => readFeatures(sourceDirectory, filename)).map(
    feature => {
      const { name, country } = feature.properties
      const system = SYSTEM_BY_COUNTRY[country]
      if (!system) throw new RangeError(`country of ${name} is not in WAB, received ${country}`)
      return { region: name, country, system, geometry: projectFeature(system, feature) }
    }
  )
}
