import type { ListingValues } from './form'

export const EDITOR_STEPS = ['basics', 'location', 'photos', 'price', 'details'] as const

export type EditorStep = (typeof EDITOR_STEPS)[number]

export const FIELDS_BY_STEP: Record<EditorStep, (keyof ListingValues)[]> = {
  basics: ['type', 'title', 'description', 'genderPolicy'],
  location: ['city', 'address', 'pin'],
  photos: ['photos'],
  price: ['pricePhp', 'depositPhp', 'capacity', 'externalOccupantCount', 'availableFrom'],
  details: ['amenities', 'rules', 'promoted']
}

export function findStepOfField(fieldName: string | undefined): EditorStep | undefined {
  return EDITOR_STEPS.find((step) => FIELDS_BY_STEP[step].some((name) => name === fieldName))
}
