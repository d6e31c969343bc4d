import { z } from 'zod'

import type { Schema } from '@/lib/api/types'

/** The form rule for a `CityField` that must be filled in. */
export const requiredCity = z
  .custom<Schema<'City'> | null>()
  .pipe(z.custom<Schema<'City'>>((city) => city !== null, 'required'))
