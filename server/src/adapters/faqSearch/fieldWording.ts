import type { Language } from '../../rules/accounts.ts'
import type { Amenity, GenderPolicy } from '../../rules/properties.ts'

type FieldWording = {
  locale: string
  describePrice: (price: string) => string
  describeDeposit: (deposit: string) => string
  noDeposit: string
  describeMoveInTotal: (total: string) => string
  describeVacancy: (vacancyCount: number) => string
  describeFutureVacancy: (date: string) => string
  describeAddress: (address: string) => string
  describeAmenities: (amenities: string) => string
  describeRules: (rules: string) => string
  genderPolicies: Record<GenderPolicy, string>
  amenities: Record<Amenity, string>
}

export const FIELD_WORDING: Record<Language, FieldWording> = {
  en: {
    locale: 'en-PH',
    describePrice: (price) => `The listed rent is ${price} a month.`,
    describeDeposit: (deposit) => `The deposit is ${deposit}.`,
    noDeposit: 'There is no deposit.',
    describeMoveInTotal: (total) =>
      `The total to move in is ${total}: one month's rent plus the deposit.`,
    describeVacancy: (vacancyCount) =>
      vacancyCount > 1
        ? `It's available now, with ${vacancyCount} vacancies.`
        : "It's available now.",
    describeFutureVacancy: (date) => `It's available from ${date}.`,
    describeAddress: (address) => `It's at ${address}.`,
    describeAmenities: (amenities) => `This listing has ${amenities}.`,
    describeRules: (rules) => `House rules:\n${rules}`,
    genderPolicies: {
      any: "It's open to any gender.",
      male: "It's for men only.",
      female: "It's for women only."
    },
    amenities: {
      wifi: 'Wi-Fi',
      aircon: 'aircon',
      private_bathroom: 'a private bathroom',
      cooking: 'a place to cook',
      cctv: 'CCTV',
      study_area: 'a study area',
      laundry: 'a laundry area',
      furnished: 'furniture included',
      parking: 'parking',
      pets_allowed: 'a pets-allowed policy',
      security_guard: 'a security guard',
      water_included: 'water included in the rent',
      electricity_included: 'electricity included in the rent',
      refrigerator: 'a refrigerator',
      locker: 'lockers',
      no_curfew: 'no curfew'
    }
  },
  fil: {
    locale: 'fil-PH',
    describePrice: (price) => `${price} kada buwan po ang nakalistang upa.`,
    describeDeposit: (deposit) => `${deposit} po ang deposito.`,
    noDeposit: 'Wala pong deposito.',
    describeMoveInTotal: (total) =>
      `${total} po ang kabuuan para makalipat: isang buwang upa at ang deposito.`,
    describeVacancy: (vacancyCount) =>
      vacancyCount > 1 ? `May ${vacancyCount} bakante po ngayon.` : 'May bakante po ngayon.',
    describeFutureVacancy: (date) => `Bakante po simula ${date}.`,
    describeAddress: (address) => `Nasa ${address} po ito.`,
    describeAmenities: (amenities) => `Ayon po sa listing: ${amenities}.`,
    describeRules: (rules) => `Mga patakaran:\n${rules}`,
    genderPolicies: {
      any: 'Bukas po ito sa kahit anong kasarian.',
      male: 'Para sa mga lalaki lang po ito.',
      female: 'Para sa mga babae lang po ito.'
    },
    amenities: {
      wifi: 'may Wi-Fi',
      aircon: 'may aircon',
      private_bathroom: 'may sariling banyo',
      cooking: 'puwedeng magluto',
      cctv: 'may CCTV',
      study_area: 'may study area',
      laundry: 'may labahan',
      furnished: 'may kasamang gamit',
      parking: 'may paradahan',
      pets_allowed: 'puwede ang alagang hayop',
      security_guard: 'may security guard',
      water_included: 'kasama sa upa ang tubig',
      electricity_included: 'kasama sa upa ang kuryente',
      refrigerator: 'may refrigerator',
      locker: 'may locker',
      no_curfew: 'walang curfew'
    }
  }
}
