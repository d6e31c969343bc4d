import type { Response } from 'express'

import type { Context } from '../../context.ts'
import { idInput } from '../../http/fields.ts'
import { sendPage } from '../../http/pages.ts'
import { formatAddress } from '../../rules/addresses.ts'
import { TIME_ZONE, toInstant, toManilaDate, type CalendarDate } from '../../rules/calendar.ts'
import { formatPesos } from '../../rules/money.ts'
import { getMoveInTotal, type Amenity, type GenderPolicy } from '../../rules/properties.ts'
import { selectPublicListing } from './listingQueries.ts'
import { toPublicListing } from './publicListing.ts'

const GENDER_LABELS: Record<GenderPolicy, string> = {
  any: 'Open to anyone',
  female: 'Female only',
  male: 'Male only'
}

const AMENITY_LABELS: Record<Amenity, string> = {
  wifi: 'Wi-Fi',
  aircon: 'Aircon',
  private_bathroom: 'Own CR',
  cooking: 'Cooking allowed',
  cctv: 'CCTV',
  study_area: 'Study area',
  laundry: 'Laundry',
  furnished: 'Furnished',
  parking: 'Parking',
  pets_allowed: 'Pets allowed',
  security_guard: 'Security guard',
  water_included: 'Water included',
  electricity_included: 'Electricity included',
  refrigerator: 'Fridge',
  locker: 'Locker',
  no_curfew: 'No curfew'
}

const dateFormat = new Intl.DateTimeFormat('en-PH', { dateStyle: 'long', timeZone: TIME_ZONE })

function formatAvailability(vacantFrom: CalendarDate | null, today: CalendarDate): string {
  if (!vacantFrom) return 'Fully occupied'
  if (vacantFrom <= today) return 'Available now'
  return `Available from ${dateFormat.format(toInstant(vacantFrom))}`
}

/** People open this link from a message, so a mangled id also gets a page rather than JSON. */
export async function sendListingPage(
  context: Context,
  idText: string,
  response: Response
): Promise<void> {
  const propertyId = idInput.safeParse(idText).data
  const row = propertyId && (await selectPublicListing(context.db, propertyId))
  if (!row) return sendPage(context, response.status(404), 'listingUnavailable')
  const listing = toPublicListing(context, row)
  sendPage(context, response, 'listing', {
    listing,
    formatPesos,
    moveInTotalPhp: getMoveInTotal(listing),
    address: formatAddress(listing.address, listing.city),
    genderLabel: GENDER_LABELS[listing.genderPolicy],
    amenityLabels: listing.amenities.map((amenity) => AMENITY_LABELS[amenity]),
    availability: formatAvailability(listing.vacantFrom, toManilaDate(context.clock.now()))
  })
}
