import type { Config } from '../config.ts'

export type AiReplier = { config: Config }

export function createAiReplier(config: Config): AiReplier {
  return { config }
}
