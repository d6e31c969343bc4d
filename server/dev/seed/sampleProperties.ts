import type { PropertyChanges } from '../../src/modules/properties/schemas.ts'
import type { Amenity, PropertyStatus, PropertyType } from '../../src/rules/properties.ts'

export type SampleOwner = 'landlord' | 'admin' | 'metroOwner' | 'provincialOwner' | 'newOwner'

export type SampleProperty = {
  status: PropertyStatus | 'rejected'
  /** File names in `dev/photos`, without the extension. */
  photoNames: string[]
  fields: PropertyChanges
}

type Location = [address: string, cityCode: string, lat: number | null, lng: number | null]

const MANILA = '1380600000'
const QUEZON_CITY = '1381300000'
const MAKATI = '1380300000'
const MANDALUYONG = '1380500000'
const PASIG = '1381200000'
const TAGUIG = '1381500000'
const BAGUIO = '1430300000'
const CEBU_CITY = '0730600000'
const DAVAO_CITY = '1130700000'
const LOS_BANOS = '0403411000'

const CONTENT_BY_TYPE: Record<
  PropertyType,
  { description: string; rules: string; amenities: Amenity[]; photoNames: string[] }
> = {
  bed: {
    description:
      'A bright, airconditioned shared room. Every bed has its own locker, reading light and outlet. Common areas are cleaned daily, and a caretaker lives on site.',
    rules: 'Gate closes at 10 PM. Visitors in the lobby only. No smoking or drinking.',
    amenities: ['wifi', 'aircon', 'study_area', 'cctv', 'locker', 'laundry', 'water_included'],
    photoNames: ['study-area-1', 'kitchen-1', 'bathroom-1']
  },
  room: {
    description:
      'A furnished private room in a quiet family compound, with a double bed, desk and closet. Jeepneys, a laundry shop and carinderias are at the corner. Electricity is submetered.',
    rules: 'Quiet hours from 10 PM to 6 AM. Tell us about overnight guests. No smoking indoors.',
    amenities: ['wifi', 'aircon', 'furnished', 'cooking', 'refrigerator'],
    photoNames: ['kitchen-2', 'bathroom-1']
  },
  unit: {
    description:
      'A fully furnished unit with its own kitchen and hot shower, in a building with a 24-hour guard. Association dues are included. Ready for move-in.',
    rules: 'Minimum stay of six months. One small pet is welcome. No subletting.',
    amenities: [
      ...(['wifi', 'aircon', 'private_bathroom', 'cooking', 'furnished'] as const),
      ...(['security_guard', 'refrigerator', 'pets_allowed', 'no_curfew'] as const)
    ],
    photoNames: ['kitchen-1', 'bathroom-1']
  }
}

/** The cover photo's name starts with the property's type. */
function defineSample(
  title: string,
  coverName: `${PropertyType}-${string}`,
  pricePhp: number,
  [address, cityCode, lat, lng]: Location,
  {
    status = 'published',
    ...overrides
  }: PropertyChanges & Partial<Pick<SampleProperty, 'status'>> = {}
): SampleProperty {
  const type = coverName.split('-')[0] as PropertyType
  const { photoNames, ...content } = CONTENT_BY_TYPE[type]
  const terms = { pricePhp, depositPhp: pricePhp * 2 }
  return {
    status,
    photoNames: [coverName, ...photoNames],
    fields: { title, type, address, cityCode, lat, lng, ...terms, ...content, ...overrides }
  }
}

/** In order of creation, so the last property is the newest. */
export const SAMPLE_PROPERTIES: Record<SampleOwner, SampleProperty[]> = {
  provincialOwner: [
    defineSample(
      'Pine-view room near SLU',
      'room-2',
      5500,
      ['New Lucban Rd', BAGUIO, 16.4195, 120.5962],
      { amenities: ['wifi', 'furnished', 'cooking', 'water_included'] }
    ),
    defineSample(
      'UPLB dorm on Lopez Avenue',
      'bed-bunk-2',
      2500,
      ['Lopez Ave, Batong Malake', LOS_BANOS, 14.1699, 121.2439],
      { capacity: 16, externalOccupantCount: 11 }
    ),
    defineSample(
      'Studio beside IT Park',
      'unit-studio-3',
      15_000,
      ['Salinas Dr, Lahug', CEBU_CITY, 10.3292, 123.9031],
      { promoted: true }
    ),
    defineSample(
      'Bedspace near USC Talamban',
      'bed-bunk-3',
      2800,
      ['Nasipit Rd, Talamban', CEBU_CITY, 10.3531, 123.9138],
      { capacity: 8, externalOccupantCount: 6 }
    ),
    defineSample('One-bedroom near Ateneo de Davao', 'unit-living-2', 13_500, [
      'Roxas Ave, Poblacion',
      DAVAO_CITY,
      7.0722,
      125.6127
    ])
  ],
  newOwner: [
    defineSample(
      'Budget bedspace in Quiapo',
      'bed-bunk-2',
      2200,
      ['R. Hidalgo St, Quiapo', MANILA, 14.5987, 120.9868],
      { capacity: 6, externalOccupantCount: 2, genderPolicy: 'male', depositPhp: 2200 }
    ),
    defineSample(
      'Room with balcony in Santa Mesa',
      'room-4',
      6000,
      ['Teresa St, Santa Mesa', MANILA, 14.6001, 121.0121],
      { status: 'review' }
    )
  ],
  metroOwner: [
    defineSample(
      'One-bedroom near BGC High Street',
      'unit-living-1',
      32_000,
      ['7th Ave, Bonifacio Global City', TAGUIG, 14.5513, 121.0494],
      { promoted: true }
    ),
    defineSample(
      'Co-living bed in Poblacion',
      'bed-bunk-3',
      5200,
      ['P. Burgos St, Poblacion', MAKATI, 14.5649, 121.0301],
      { capacity: 10, externalOccupantCount: 6 }
    ),
    defineSample('Studio a walk from Ayala Avenue', 'unit-studio-2', 19_500, [
      'Dela Rosa St, Legazpi Village',
      MAKATI,
      14.5578,
      121.0157
    ]),
    defineSample('Quiet room near Boni MRT', 'room-3', 7000, [
      'Boni Ave, Barangka',
      MANDALUYONG,
      14.5742,
      121.0449
    ]),
    defineSample('Loft studio in Malate', 'unit-studio-3', 12_500, [
      'Adriatico St, Malate',
      MANILA,
      14.5695,
      120.9874
    ]),
    defineSample(
      'Solo room near FEU',
      'room-4',
      6500,
      ['Nicanor Reyes St, Sampaloc', MANILA, 14.6046, 120.9879],
      { genderPolicy: 'female' }
    )
  ],
  admin: [
    defineSample(
      'Two-bedroom in Xavierville',
      'unit-living-2',
      26_000,
      ['Xavierville Ave, Loyola Heights', QUEZON_CITY, 14.6335, 121.0688],
      { status: 'rejected' }
    ),
    defineSample(
      'Corner studio on Esteban Abada',
      'unit-studio-3',
      15_500,
      ['Esteban Abada St, Loyola Heights', QUEZON_CITY, 14.6378, 121.0729],
      { status: 'review' }
    ),
    defineSample(
      'One-bedroom near UP Town Center',
      'unit-living-1',
      21_000,
      ['Katipunan Ave, Pansol', QUEZON_CITY, 14.6494, 121.0751],
      { capacity: 2, externalOccupantCount: 1 }
    ),
    defineSample(
      'Room on Maginhawa Street',
      'room-2',
      8500,
      ['Maginhawa St, Teachers Village', QUEZON_CITY, 14.6465, 121.0607],
      { capacity: 4, externalOccupantCount: 1 }
    ),
    defineSample(
      'Student dorm near UP Diliman',
      'bed-bunk-3',
      4200,
      ['C.P. Garcia Ave, Krus na Ligas', QUEZON_CITY, 14.6456, 121.0652],
      { capacity: 20, externalOccupantCount: 12 }
    ),
    defineSample(
      'Studio across Ateneo Gate 3',
      'unit-studio-2',
      16_000,
      ['Katipunan Ave, Loyola Heights', QUEZON_CITY, 14.6402, 121.0742],
      { capacity: 8, externalOccupantCount: 3, promoted: true }
    )
  ],
  landlord: [
    defineSample(
      'Garden room in San Andres',
      'room-4',
      6800,
      ['Onyx St, San Andres', MANILA, 14.5738, 121.0041],
      { status: 'paused' }
    ),
    defineSample(
      "Men's bedspace on España",
      'bed-bunk-2',
      3500,
      ['España Blvd, Sampaloc', MANILA, 14.6103, 120.9941],
      { capacity: 8, externalOccupantCount: 4, genderPolicy: 'male' }
    ),
    defineSample(
      'Corner room in Kapitolyo',
      'room-3',
      8200,
      ['East Capitol Dr, Kapitolyo', PASIG, null, null],
      { status: 'draft' }
    ),
    defineSample(
      'Studio near Katipunan',
      'unit-studio-1',
      14_000,
      ['B. Gonzales St, Loyola Heights', QUEZON_CITY, 14.6358, 121.0731],
      { status: 'review' }
    ),
    defineSample(
      'Sunny room off Taft',
      'room-1',
      7500,
      ['Estrada St, Malate', MANILA, 14.5642, 120.9961],
      { capacity: 2 }
    ),
    defineSample(
      "Ladies' bedspace near UST",
      'bed-bunk-1',
      3800,
      ['Dapitan St, Sampaloc', MANILA, 14.6125, 120.9886],
      { capacity: 12, externalOccupantCount: 3, genderPolicy: 'female', promoted: true }
    )
  ]
}
