export type Position = { lat: number; lng: number }

const KM_PER_DEGREE = 111

export function getDistanceKm(first: Position, second: Position): number {
  return KM_PER_DEGREE * Math.hypot(first.lat - second.lat, first.lng - second.lng)
}

export function listNear<Item extends Position>(
  items: Item[],
  position: Position,
  radiusKm: number
): Item[] {
  return items.filter((item) => getDistanceKm(item, position) <= radiusKm)
}

function getMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[values.length >> 1] ?? NaN
}

export function getMedianPosition(positions: Position[]): Position {
  return {
    lat: getMedian(positions.map(({ lat }) => lat)),
    lng: getMedian(positions.map(({ lng }) => lng))
  }
}
