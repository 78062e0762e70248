import { useStyles } from '../../styles'

function createPalette({ colors }) {
  return {
    sea: colors.mapSea,
    land: colors.mapLand,
    outsideLand: colors.mapOutsideLand,
    coast: colors.mapCoast,
    border: colors.mapBorder,
    gridLine: colors.mapSeaLabel,
    validLabel: colors.onSurface,
    seaLabel: colors.mapSeaLabel,
    townLabel: colors.onNeutral,
    visited: colors.visited,
    activated: colors.activated,
    highlight: colors.primary,
    onHighlight: colors.onPrimary,
    markerRing: colors.onAppBar
  }
}

function createMutedPalette({ colors }) {
  return {
    sea: colors.mapMutedSea,
    land: colors.mapMutedLand,
    outsideLand: colors.mapOutsideLand,
    coast: colors.onSurfaceDisabled,
    border: colors.stale,
    gridLine: colors.stale,
    validLabel: colors.stale,
    seaLabel: colors.onSurfaceDisabled,
    townLabel: colors.stale,
    visited: colors.onSurfaceDisabled,
    activated: colors.onSurfaceDisabled,
    highlight: colors.stale,
    onHighlight: colors.background,
    markerRing: colors.background
  }
}

export function useMapPalette(isMuted = false) {
  return useStyles(isMuted ? createMutedPalette : createPalette)
}
