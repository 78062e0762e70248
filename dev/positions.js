export const POSITIONS = {
  'Near Dorchester': { lat: 50.6695, lon: -2.3185 },
  'Chepstow, by a grid line': { lat: 51.60688, lon: -2.7016 },
  'Fort William': { lat: 56.82, lon: -5.105 },
  Belfast: { lat: 54.6, lon: -5.93 },
  Jersey: { lat: 49.21, lon: -2.12 },
  'Offshore, by Cromer': { lat: 52.98, lon: 1.33 },
  'Open sea': { lat: 50.485, lon: -1.81 },
  Dundalk: { lat: 54.005, lon: -6.4 },
  Paris: { lat: 48.86, lon: 2.34 }
}

// Waypoints are [lat, lon].
// prettier-ignore
export const ROUTES = {
  'Weymouth to Carlisle': [
    [50.665, -2.415], [50.68, -2.22], [50.755, -2.22], [50.856, -2.165], [51.005, -2.195],
    [51.2, -2.18], [51.86, -2.2], [52.48, -2.0], [53.39, -2.55], [54.05, -2.77], [54.89, -2.93]
  ],
  'Cairnryan to Dublin': [
    [54.97, -5.015], [54.975, -5.05], [55.03, -5.1], [55.02, -5.22], [54.72, -5.65], [54.62, -5.9],
    [54.505, -6.04], [54.355, -6.28], [54.17, -6.35], [54.0, -6.42], [53.35, -6.26]
  ]
}
