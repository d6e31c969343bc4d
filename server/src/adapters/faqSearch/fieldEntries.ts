import { TIME_ZONE, toInstant } from '../../rules/calendar.ts'
import { formatPesos } from '../../rules/money.ts'
import type { Amenity } from '../../rules/properties.ts'
import type { ReplyRequest } from '../aiReplier.ts'
import { FIELD_WORDING } from './fieldWording.ts'
import type { Term } from './vocabulary.ts'

/** One possible answer. `id` is an FAQ's id or a field's name. */
export type SearchEntry = {
  id: string
  isFaq: boolean
  /** What the entry is about. */
  subjectTerms: string[]
  /** What else it can be asked. */
  detailTerms: string[]
  answer: string
}

/** The first term is the subject and the rest are details. */
const AMENITY_TERMS: Record<Amenity, [Term, ...Term[]]> = {
  wifi: ['wifi'],
  aircon: ['aircon'],
  private_bathroom: ['bathroom'],
  cooking: ['cooking'],
  cctv: ['cctv'],
  study_area: ['study'],
  laundry: ['laundry'],
  furnished: ['furnished'],
  parking: ['parking'],
  pets_allowed: ['pet', 'dog', 'cat'],
  security_guard: ['guard'],
  water_included: ['water', 'included', 'rent'],
  electricity_included: ['electricity', 'included', 'rent'],
  refrigerator: ['fridge'],
  locker: ['locker'],
  no_curfew: ['curfew', 'time']
}

function createEntries(
  id: string,
  subjects: Term[][],
  details: Term[],
  answer: string | false
): SearchEntry[] {
  if (!answer) return []
  return subjects.map((subjectTerms) => ({
    id,
    isFaq: false,
    subjectTerms,
    detailTerms: details,
    answer
  }))
}

function describeAvailability({ property, language, today }: ReplyRequest): string | false {
  const wording = FIELD_WORDING[language]
  if (!property.vacantFrom) return false
  if (property.vacantFrom <= today) return wording.describeVacancy(property.vacancyCount)
  const format = new Intl.DateTimeFormat(wording.locale, { dateStyle: 'long', timeZone: TIME_ZONE })
  return wording.describeFutureVacancy(format.format(toInstant(property.vacantFrom)))
}

/** A blank field or an unlisted amenity has no entry, since it is unknown rather than absent. */
export function listFieldEntries(request: ReplyRequest): SearchEntry[] {
  const { pricePhp, depositPhp, address, cityName, genderPolicy, amenities, rules } =
    request.property
  const wording = FIELD_WORDING[request.language]
  const amenityNames = amenities.map((amenity) => wording.amenities[amenity])
  const priceAnswer = pricePhp > 0 && wording.describePrice(formatPesos(pricePhp))
  const depositAnswer =
    depositPhp > 0 ? wording.describeDeposit(formatPesos(depositPhp)) : wording.noDeposit
  const totalAnswer =
    pricePhp > 0 && wording.describeMoveInTotal(formatPesos(pricePhp + depositPhp))
  const addressAnswer =
    address !== '' && wording.describeAddress([address, cityName].filter(Boolean).join(', '))
  const amenitiesAnswer =
    amenities.length > 0 &&
    wording.describeAmenities(new Intl.ListFormat(wording.locale).format(amenityNames))

  return [
    ...createEntries('price', [['cost'], ['cost', 'rent'], ['rent']], [], priceAnswer),
    ...createEntries('deposit', [['deposit']], ['cost', 'count'], depositAnswer),
    ...createEntries(
      'move_in_total',
      [
        ['cost', 'movein'],
        ['cost', 'total']
      ],
      ['total', 'pay'],
      totalAnswer
    ),
    ...createEntries(
      'availability',
      [['available'], ['time', 'movein']],
      ['time', 'count', 'movein'],
      describeAvailability(request)
    ),
    ...createEntries('address', [['address'], ['where']], ['where'], addressAnswer),
    ...createEntries('gender', [['gender']], [], wording.genderPolicies[genderPolicy]),
    ...createEntries(
      'amenities',
      [['amenities'], ['included']],
      ['included', 'rent'],
      amenitiesAnswer
    ),
    ...createEntries('rules', [['rules']], [], rules !== '' && wording.describeRules(rules)),
    ...amenities.flatMap((amenity) => {
      const [subject, ...details] = AMENITY_TERMS[amenity]
      const answer = wording.describeAmenities(wording.amenities[amenity])
      return createEntries(amenity, [[subject]], [...details, 'available'], answer)
    })
  ]
}
