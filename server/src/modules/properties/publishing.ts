import type { Context } from '../../context.ts'
import { ApiError } from '../../http/errors.ts'
import {
  isApproved,
  listUnmetRequirements,
  type PublishRequirement
} from '../../rules/properties.ts'
import { runOnManagedProperty } from './access.ts'
import { propertyErrors } from './errors.ts'
import type { PropertyContent } from './queries.ts'
import type { PropertyChanges } from './schemas.ts'
import { setPropertyStatus } from './status.ts'

const FIELD_BY_REQUIREMENT: Record<PublishRequirement, keyof PropertyChanges> = {
  photo_required: 'photos',
  price_required: 'pricePhp',
  pin_required: 'lat',
  title_required: 'title',
  city_required: 'cityCode'
}

/** Throws a 400 whose message is the first unmet requirement and whose fields list them all. */
export function requirePublishable(content: PropertyContent, hasPhoto: boolean): void {
  const requirements = listUnmetRequirements({ ...content, hasPhoto })
  if (!requirements[0]) return
  const { status, code, message } = propertyErrors[requirements[0]]()
  const fieldCodes = Object.fromEntries(
    requirements.map((requirement) => [FIELD_BY_REQUIREMENT[requirement], requirement])
  )
  throw new ApiError(status, code, message, fieldCodes)
}

/** Sends a draft to review and resumes a paused property. Any other status is left as it is. */
export function publishProperty(context: Context, userId: string, id: string): Promise<void> {
  return runOnManagedProperty(context, userId, id, async (transaction, property) => {
    if (property.status === 'draft') {
      requirePublishable(property, property.coverPhotoId !== null)
      await setPropertyStatus(transaction, id, 'review')
    } else if (property.status === 'paused') {
      await setPropertyStatus(transaction, id, 'published')
    }
  })
}

export function pauseProperty(context: Context, userId: string, id: string): Promise<void> {
  return runOnManagedProperty(context, userId, id, async (transaction, { status }) => {
    if (!isApproved(status)) throw propertyErrors.property_not_published()
    await setPropertyStatus(transaction, id, 'paused')
  })
}
