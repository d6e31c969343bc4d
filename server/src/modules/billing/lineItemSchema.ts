import { z } from 'zod'

export const lineItemSchema = z
  .object({ label: z.string(), amountPhp: z.number() })
  .meta({ id: 'LineItem' })
