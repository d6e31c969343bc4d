import type { Config } from '../config.ts'

export type MediaStorage = { config: Config }

export function createMediaStorage(config: Config): MediaStorage {
  return { config }
}
