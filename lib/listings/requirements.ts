import type { Schema } from '@/lib/api/types'
import { listUnmetRequirements, type PublishRequirement } from '@/server/src/rules/properties'

export function listUnmetPropertyRequirements(property: Schema<'Property'>): PublishRequirement[] {
  return listUnmetRequirements({ ...property, hasPhoto: property.photos.length > 0 })
}
