// Valid squares
export const MERIDEN = { lat: 52.437, lon: -1.65 } // SP28
export const COVENTRY = { lat: 52.408, lon: -1.51 } // SP37
export const EDINBURGH = { lat: 55.949, lon: -3.19 } // NT27
export const BELFAST = { lat: 54.6, lon: -5.93 } // J37
export const ST_HELIER = { lat: 49.19, lon: -2.105 } // WV64

// Pairs on either side of a limit inside one square
export const CHEPSTOW = { lat: 51.638, lon: -2.683 } // ST59, Wales
export const SEDBURY = { lat: 51.638, lon: -2.655 } // ST59, England
export const BELCOO = { lat: 54.298, lon: -7.872 } // H03, Northern Ireland
export const BLACKLION = { lat: 54.289, lon: -7.877 } // H03, Republic of Ireland
export const CROMER = { lat: 52.928, lon: 1.3 } // TG24
export const OFFSHORE_CROMER = { lat: 52.98, lon: 1.33 } // TG24, 5 km from land

// No valid square
export const NORTH_SEA = { lat: 56.2, lon: 1.3 } // OM00
export const DUBLIN = { lat: 53.345, lon: -6.265 }
export const PARIS = { lat: 48.86, lon: 2.34 }
