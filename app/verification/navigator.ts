import type { Flow } from '@/lib/navigation/flow'

import { IdQueueScreen } from './IdQueueScreen'
import { IdReviewScreen } from './IdReviewScreen'
import { IdVerificationScreen } from './IdVerificationScreen'

export const verificationFlow: Flow = {
  screens: {
    IdVerification: { component: IdVerificationScreen, path: 'id-verification' },
    IdQueue: { component: IdQueueScreen, path: 'moderation/ids' },
    IdReview: { component: IdReviewScreen }
  }
}
