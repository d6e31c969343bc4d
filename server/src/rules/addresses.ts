const MAX_DISTRICT_LENGTH = 30
const COUNTRY_OR_REGION = /^(philippines|ph|metro manila|ncr)$/i
const POSTAL_CODE = /^\d{4}$/

function toComparisonKey(placeName: string): string {
  return placeName
    .normalize('NFD')
    .toLowerCase()
    .replace(/city( of)?|[^a-z]/g, '')
}

/** Returns the comma-separated parts of `address` that precede the city, if it names one. */
function getStreetParts(address: string, cityName: string): string[] {
  const cityKey = toComparisonKey(cityName)
  const parts = address.split(',').map((part) => part.trim())
  const cityIndex = parts.findIndex((part) => toComparisonKey(part) === cityKey)
  const streetParts = (cityIndex < 0 ? parts : parts.slice(0, cityIndex)).filter(
    (part) => part !== '' && !COUNTRY_OR_REGION.test(part)
  )
  // A number anywhere but at the end is a house or unit number.
  return POSTAL_CODE.test(streetParts.at(-1) ?? '') ? streetParts.slice(0, -1) : streetParts
}

/** Returns the address ending in the city, whether or not the owner typed the city too. */
export function formatAddress(address: string, cityName: string): string {
  return [...getStreetParts(address, cityName), cityName].join(', ')
}

/** Returns the district and city for a card: "Sampaloc, Manila" from "Dapitan St, Sampaloc". */
export function formatLocality(address: string, cityName: string): string {
  const district = getStreetParts(address, cityName).at(-1)
  return district && district.length <= MAX_DISTRICT_LENGTH ? `${district}, ${cityName}` : cityName
}
