import { findNearestEdge, resolvePosition } from '../../../geo'
import { i18n } from '../../../i18n'
import { FieldMessage } from './FieldMessage'

// A settlement is one point, and the source rounds some to a minute of arc.
const SETTLEMENT_ERROR_M = 1000

function describeSettlement({ name, ref, position }) {
  const edge = findNearestEdge(position)
  return edge?.status === 'valid' && edge.distanceM < SETTLEMENT_ERROR_M
    ? i18n.t('lookup.isNearEdge', { name, ref, otherRef: edge.ref })
    : i18n.t('lookup.isInSquare', { name, ref })
}

function describePosition({ name, ref, status, position }) {
  const resolved = resolvePosition(position)
  if (status === 'valid' && resolved.status === 'roi') {
    return i18n.t('lookup.isInRepublic', { name, ref })
  }
  return i18n.t(resolved.isOffshore ? 'lookup.isOffshore' : 'lookup.isInSquare', { name, ref })
}

function describeMatch(match) {
  const { kind, name, ref } = match
  if (kind === 'locator') return i18n.t('lookup.isPartlyInSquare', { name, ref })
  return kind === 'settlement' ? describeSettlement(match) : describePosition(match)
}

/** Says how the query was read, and warns when that position might not count for its square. */
export function MatchMessage({ match }) {
  return <FieldMessage icon="map-marker-outline">{describeMatch(match)}</FieldMessage>
}
