import { z } from 'zod'

const httpUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''))

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^mysql$/ }),
  PUBLIC_URL: httpUrl,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().optional(),
  SMS_GATEWAY_DOMAIN: z.hostname().optional(),
  OPERATOR_NAME: z.string().default('Pugad'),
  OPERATOR_EMAIL: z.email(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  MEDIA_DIRECTORY: z.string().default('data/media'),
  S3_ENDPOINT: httpUrl.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_PUBLIC_BUCKET: z.string().default('pugad-public'),
  S3_PRIVATE_BUCKET: z.string().default('pugad-private'),
  AI_BASE_URL: httpUrl.optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_TIMEOUT_MS: z.coerce.number().int().positive().default(15_000),
  PAYMENT_GATEWAY_URL: httpUrl.optional(),
  PAYMENT_GATEWAY_API_KEY: z.string().optional(),
  PAYMENT_WEBHOOK_SECRET: z.string().optional()
})

export type Config = z.output<typeof configSchema>

const COMPANION_SETTINGS: [keyof Config, (keyof Config)[]][] = [
  ['S3_ENDPOINT', ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']],
  ['AI_BASE_URL', ['AI_MODEL']],
  ['PAYMENT_GATEWAY_URL', ['PAYMENT_GATEWAY_API_KEY', 'PAYMENT_WEBHOOK_SECRET']]
]

/** An error that the operator fixes by changing a setting; printed without a stack trace. */
export class ConfigError extends Error {}

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const result = configSchema.safeParse(settings)
  if (!result.success) {
    const names = result.error.issues.map((issue) => issue.path[0])
    throw new ConfigError(`Missing or invalid setting: ${[...new Set(names)].join(', ')}`)
  }
  const config = result.data
  for (const [name, companions] of COMPANION_SETTINGS) {
    const missingNames = companions.filter((companion) => !config[companion])
    if (config[name] && missingNames.length > 0) {
      throw new ConfigError(`${name} also requires ${missingNames.join(', ')}`)
    }
  }
  return config
}
