import { fileURLToPath } from 'node:url'

import { config as loadEnvironmentFiles } from 'dotenv'

import { parseConfig, type Config } from '../src/config.ts'
import { DEFAULT_DATABASE_URL } from './database.ts'

/** Loads `server/.env` and the repository's `.env`; the process environment wins over both. */
export function loadEnvironment(): void {
  const path = ['../.env', '../../.env'].map((file) =>
    fileURLToPath(new URL(file, import.meta.url))
  )
  loadEnvironmentFiles({ path, quiet: true })
}

/** Fills each required setting that `environment` lacks with a local default. */
export function createDevelopmentConfig(environment: Record<string, string | undefined>): Config {
  return parseConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 4000}`,
    SMTP_URL: 'smtp://127.0.0.1:1025',
    SMS_GATEWAY_DOMAIN: 'sms.pugad.test',
    OPERATOR_EMAIL: 'support@pugad.test',
    RATE_LIMIT_MULTIPLIER: '1000',
    LOG_LEVEL: 'warn',
    ...environment
  })
}
