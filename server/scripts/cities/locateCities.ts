import type { Town } from './geoNames.ts'
import { toNameKey, toPhoneticKey } from './placeNames.ts'
import { getDistanceKm, getMedianPosition, listNear, type Position } from './positions.ts'
import type { City } from './psgc.ts'
import { ADJACENT_TOWNS, ALTERNATE_NAMES } from './substitutes.ts'

export type LocatedCity = City &
  Position & { source: 'name' | 'barangays' | 'adjacentTown' | 'province' }

type Candidate = {
  city: City
  /** The towns that have the city's name. */
  namesakes: Town[]
  /** The towns of the province that have the name of one of the city's barangays. */
  barangayNamesakes: Town[]
}

/** GeoNames files some towns under a neighbouring province. */
const PROVINCE_BORDER_KM = 25
/** How far a barangay usually lies from the centre of its city. */
const CITY_RADIUS_KM = 15

/** Returns the towns of the first name and spelling of `city` that any of `towns` has. */
function listNamesakes(city: City, towns: Town[]): Town[] {
  const names = [city.name, city.oldName].filter(Boolean)
  const townLists = [
    ...names.map(toNameKey).map((key) => towns.filter(({ nameKey }) => nameKey === key)),
    ...names.map(toPhoneticKey).map((key) => towns.filter(({ phoneticKey }) => phoneticKey === key))
  ]
  return townLists.find((list) => list.length > 0) ?? []
}

function toCandidate(city: City, provinceTowns: Town[], borderTowns: Town[]): Candidate {
  const provinceNamesakes = listNamesakes(city, provinceTowns)
  const barangayKeys = new Set(city.barangayNames.map(toPhoneticKey).filter(Boolean))
  return {
    city,
    namesakes: provinceNamesakes.length > 0 ? provinceNamesakes : listNamesakes(city, borderTowns),
    barangayNamesakes: provinceTowns.filter(({ phoneticKey }) => barangayKeys.has(phoneticKey))
  }
}

/** Returns whether `town` can be the centre of `candidate`, or one of its barangays. */
function canContain({ namesakes, barangayNamesakes }: Candidate, town: Town): boolean {
  if (!barangayNamesakes.includes(town)) return namesakes.includes(town)
  return namesakes.length === 0 || listNear(namesakes, town, 2 * CITY_RADIUS_KM).length > 0
}

function locateCity(
  candidate: Candidate,
  others: Candidate[],
  provinceCentre: Position
): LocatedCity {
  const { city, namesakes, barangayNamesakes } = candidate
  const isUnclaimed = (town: Town) => !others.some((other) => canContain(other, town))
  const barangays = barangayNamesakes.filter(isUnclaimed)
  const listBarangaysNear = (town: Town) => listNear(barangays, town, CITY_RADIUS_KM)
  const byEvidence = (first: Town, second: Town) =>
    listBarangaysNear(second).length - listBarangaysNear(first).length ||
    Number(isUnclaimed(second)) - Number(isUnclaimed(first)) ||
    getDistanceKm(first, provinceCentre) - getDistanceKm(second, provinceCentre)
  const [namesake] = namesakes.toSorted(byEvidence)
  const [centralBarangay] = barangays.toSorted(byEvidence)

  // A namesake far from every barangay of the city is a barangay of another city.
  const isMisleading = (town: Town) =>
    centralBarangay !== undefined &&
    !isUnclaimed(town) &&
    listNear(barangayNamesakes, town, CITY_RADIUS_KM).length === 0
  if (namesake && !isMisleading(namesake)) {
    return { ...city, lat: namesake.lat, lng: namesake.lng, source: 'name' }
  }
  if (!centralBarangay) return { ...city, ...provinceCentre, source: 'province' }
  return { ...city, ...getMedianPosition(listBarangaysNear(centralBarangay)), source: 'barangays' }
}

/** Returns undefined for a city that has no substitute. */
function locateSubstitute(
  city: City,
  towns: Town[],
  provinceCentre: Position
): LocatedCity | undefined {
  const fullName = `${city.name}, ${city.province}`
  const name = ALTERNATE_NAMES[fullName] ?? ADJACENT_TOWNS[fullName]
  if (name === undefined) return undefined
  const key = toNameKey(name)
  const [town] = towns
    .filter(({ nameKey }) => nameKey === key)
    .sort(
      (first, second) =>
        getDistanceKm(first, provinceCentre) - getDistanceKm(second, provinceCentre)
    )
  if (!town) throw new Error(`GeoNames has no town "${name}", the substitute for ${fullName}`)
  const source = fullName in ALTERNATE_NAMES ? 'name' : 'adjacentTown'
  return { ...city, lat: town.lat, lng: town.lng, source }
}

/** Places each city at the town of its name, else among its barangays, else mid-province. */
export function locateCities(cities: City[], towns: Town[]): LocatedCity[] {
  return [...new Set(cities.map(({ province }) => province))].flatMap((province) => {
    const provinceKey = toNameKey(province)
    const provinceTowns = towns.filter((town) => town.provinceKey === provinceKey)
    const borderTowns = towns.filter(
      (town) => listNear(provinceTowns, town, PROVINCE_BORDER_KM).length > 0
    )
    const candidates = cities
      .filter((city) => city.province === province)
      .map((city) => toCandidate(city, provinceTowns, borderTowns))
    const centre = getMedianPosition(provinceTowns)
    return candidates.map((candidate) => {
      const others = candidates.filter((other) => other !== candidate)
      return (
        locateSubstitute(candidate.city, towns, centre) ?? locateCity(candidate, others, centre)
      )
    })
  })
}
